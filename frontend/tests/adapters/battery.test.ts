import { getBatteryLevelAsync } from 'expo-battery';

import { batteryAdapter } from '../../src/adapters/expo/battery';

jest.mock('expo-battery', () => ({ getBatteryLevelAsync: jest.fn() }));

test.each([
  [0.14, 0.14],
  [0, 0],
  [-1, null],
])('reports native level %p as %p', async (nativeLevel, expected) => {
  jest.mocked(getBatteryLevelAsync).mockResolvedValue(nativeLevel);

  expect(await batteryAdapter.getLevel()).toBe(expected);
});
