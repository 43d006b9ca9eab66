import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { getTextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { getSurfaceColors, type SurfaceColors, type SurfaceVariant } from './surfaceColors';
import { radii, shadows, sizes, type ThemeColors, type Tone, useAppTheme } from '../../theme';

type IconButtonVariant = SurfaceVariant | 'plain' | 'floating';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `floating` is a raised circle for use over a map. */
  variant?: IconButtonVariant;
  tone?: Tone;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  colors: ThemeColors,
  variant: IconButtonVariant,
  tone?: Tone,
): SurfaceColors {
  switch (variant) {
    case 'plain':
      return { background: 'transparent', foreground: getTextColor(colors, tone ?? 'default') };
    case 'floating':
      return { background: colors.card, foreground: getTextColor(colors, tone ?? 'default') };
    default:
      return getSurfaceColors(colors, variant, tone ?? 'primary');
  }
}

/** A round icon-only button, 48 across. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone,
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, foreground } = getButtonColors(colors, variant, tone);
  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'floating' && styles.floating,
        { backgroundColor: disabled && variant === 'filled' ? colors.border : background },
        style,
      ]}
    >
      <Icon name={icon} color={disabled ? colors.control : foreground} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  floating: { boxShadow: shadows.floating },
});
