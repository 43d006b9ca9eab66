import * as Haptics from 'expo-haptics';

import type { HapticAdapter } from '../haptics';

const PATTERN_PLAYERS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
} satisfies Record<string, () => Promise<void>>;

export const hapticAdapter: HapticAdapter = {
  playHaptic(pattern) {
    // A haptic only accompanies a visible change, so its failure needs no handling.
    PATTERN_PLAYERS[pattern]().catch(() => undefined);
  },
};
