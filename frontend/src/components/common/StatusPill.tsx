import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { getSurfaceColors, type SurfaceVariant } from './surfaceColors';
import { useIsNarrowWindow } from './useWindowClass';
import { radii, spacing, type Tone, useAppTheme } from '../../theme';

interface StatusPillProps {
  label: string;
  tone?: Tone;
  variant?: SurfaceVariant;
  /** Replaces the dot. */
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A short status with a dot or an icon, as wide as its label; its parent aligns it. */
export function StatusPill({
  label,
  tone = 'neutral',
  variant = 'tinted',
  icon,
  style,
}: StatusPillProps): ReactElement {
  const { colors } = useAppTheme();
  const isNarrow = useIsNarrowWindow();
  const { background, foreground } = getSurfaceColors(colors, variant, tone);
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: background }]}>
        {icon && <Icon name={icon} size={16} color={foreground} />}
        {!icon && !isNarrow && <View style={[styles.dot, { backgroundColor: foreground }]} />}
        <AppText variant="detailStrong" style={[styles.label, { color: foreground }]}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: 28,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  // Tabular digits keep a pill with a ticking time at one width.
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
