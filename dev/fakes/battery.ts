import { createDurableValue, type Disk } from './disk';
import type { Fake } from './FakeProcess';
import type { BatteryAdapter } from '../../frontend/src/adapters/battery';

export interface BatteryControls {
  getLevel(): number | null;
  /** `level` is from 0 to 1, or null for a device that reports none. */
  setLevel(level: number | null): void;
}

export function createFakeBattery(disk: Disk): Fake<BatteryAdapter, BatteryControls> {
  const level = createDurableValue<number | null>(disk, 'batteryLevel', 0.8);
  return {
    adapter: { getLevel: async () => level.get() },
    controls: { getLevel: level.get, setLevel: level.set },
  };
}
