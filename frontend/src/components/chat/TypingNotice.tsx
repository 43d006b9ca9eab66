import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ChatBubble } from './ChatBubble';
import { radii, spacing, useAppTheme } from '../../theme';
import { AppText } from '../common';
import { usePulse } from '../common/usePulse';

const DOT_OPACITIES = [1, 0.7, 0.4];
const MIN_PULSE_OPACITY = 0.4;

export function TypingNotice(): ReactElement {
  const { colors } = useAppTheme();
  const pulse = usePulse(MIN_PULSE_OPACITY);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: pulse.get() }));
  return (
    <View style={styles.row}>
      <ChatBubble variant="incoming">
        <Animated.View style={[styles.dots, pulseStyle]}>
          {DOT_OPACITIES.map((opacity) => (
            <View
              key={opacity}
              style={[styles.dot, { opacity, backgroundColor: colors.textSecondary }]}
            />
          ))}
        </Animated.View>
      </ChatBubble>
      <AppText variant="detail" tone="secondary" numberOfLines={1} style={styles.label}>
        Dispatch is typing
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dots: { flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.xs },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
