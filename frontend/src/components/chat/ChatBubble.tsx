import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing, useAppTheme } from '../../theme';

export type BubbleVariant = 'incoming' | 'outgoing' | 'pending' | 'failed';

interface MessageBubbleProps {
  variant: BubbleVariant;
  children: ReactNode;
}

export function ChatBubble({ variant, children }: MessageBubbleProps): ReactElement {
  const { card, border, tones } = useAppTheme().colors;
  const colorStyles: Record<BubbleVariant, ViewStyle> = {
    incoming: { backgroundColor: card, borderColor: border },
    outgoing: { backgroundColor: tones.primary.fill, borderColor: tones.primary.fill },
    pending: { backgroundColor: tones.primary.tint, borderColor: tones.primary.tint },
    failed: { backgroundColor: tones.danger.tint, borderColor: tones.danger.foreground },
  };
  const sideStyle = variant === 'incoming' ? styles.incoming : styles.outgoing;
  return <View style={[styles.bubble, sideStyle, colorStyles[variant]]}>{children}</View>;
}

const TAIL_RADIUS = 6;

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: 20,
  },
  incoming: { alignSelf: 'flex-start', borderBottomStartRadius: TAIL_RADIUS },
  outgoing: { alignSelf: 'flex-end', borderBottomEndRadius: TAIL_RADIUS },
});
