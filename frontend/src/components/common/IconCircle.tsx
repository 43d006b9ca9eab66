import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { getSurfaceColors, type SurfaceVariant } from './surfaceColors';
import { radii, type Tone, useAppTheme } from '../../theme';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  variant?: SurfaceVariant;
  /** Diameter. */
  size?: number;
}

const GLYPH_RATIO = 0.54;

/** A decorative icon in a circle. */
export function IconCircle({
  icon,
  tone = 'primary',
  variant = 'tinted',
  size = 40,
}: IconCircleProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, foreground } = getSurfaceColors(colors, variant, tone);
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: background }]}>
      <Icon name={icon} size={Math.round(size * GLYPH_RATIO)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
