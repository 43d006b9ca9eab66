import type { Fake } from './FakeProcess';
import type { AlarmAdapter } from '../../frontend/src/adapters/alarm';

export interface AlarmControls {
  isPlaying(): boolean;
  getStartCount(): number;
}

export function createFakeAlarm(): Fake<AlarmAdapter, AlarmControls> {
  let isPlaying = false;
  let startCount = 0;
  return {
    adapter: {
      async startAlarm() {
        isPlaying = true;
        startCount += 1;
      },
      async stopAlarm() {
        isPlaying = false;
      },
    },
    controls: { isPlaying: () => isPlaying, getStartCount: () => startCount },
  };
}
