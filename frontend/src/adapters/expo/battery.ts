import { getBatteryLevelAsync } from 'expo-battery';

import type { BatteryAdapter } from '../battery';

export const batteryAdapter: BatteryAdapter = {
  async getLevel() {
    // expo-battery reports an unknown level as -1.
    const level = await getBatteryLevelAsync();
    return level < 0 ? null : level;
  },
};
