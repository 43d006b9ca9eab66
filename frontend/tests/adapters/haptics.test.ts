import * as Haptics from 'expo-haptics';

import { hapticAdapter } from '../../src/adapters/expo/haptics';

jest.mock('expo-haptics');

test.each([
  ['light', 'impactAsync'],
  ['success', 'notificationAsync'],
  ['warning', 'notificationAsync'],
] as const)('plays the %s pattern with %s', (pattern, method) => {
  jest.mocked(Haptics[method]).mockResolvedValue();

  hapticAdapter.playHaptic(pattern);

  expect(Haptics[method]).toHaveBeenLastCalledWith(pattern);
});
