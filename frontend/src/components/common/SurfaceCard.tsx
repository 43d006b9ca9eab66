import type { ReactElement, ReactNode } from 'react';
import { type Role, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { PressableScale } from './PressableScale';
import { radii, shadows, spacing, type Tone, useAppTheme } from '../../theme';

interface SurfaceCardProps {
  children: ReactNode;
  /** Tints the background and colours the border. */
  tone?: Tone;
  /** Adds a deeper shadow, for use over a map. */
  floating?: boolean;
  /** Makes the whole card one button; `children` must then contain no other control. */
  onPress?: () => void;
  role?: Role;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** A rounded card with a padding of 16 and a gap of 8 between its children. */
export function SurfaceCard({
  tone,
  floating = false,
  onPress,
  style,
  ...viewProps
}: SurfaceCardProps): ReactElement {
  const { colors } = useAppTheme();
  const cardStyle = [
    styles.card,
    floating && styles.floating,
    tone
      ? { backgroundColor: colors.tones[tone].tint, borderColor: colors.tones[tone].foreground }
      : { backgroundColor: colors.card, borderColor: colors.border },
    style,
  ];
  if (!onPress) return <View style={cardStyle} {...viewProps} />;
  return <PressableScale subtle onPress={() => onPress()} style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  floating: { boxShadow: shadows.floating },
});
