import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { getSurfaceColors, type SurfaceColors, type SurfaceVariant } from './surfaceColors';
import { useIsNarrowWindow } from './useWindowClass';
import {
  emergencyColors,
  radii,
  sizes,
  spacing,
  type ThemeColors,
  type Tone,
  useAppTheme,
} from '../../theme';

type ButtonVariant = SurfaceVariant | 'outline' | 'text' | 'inverse';

/** Describes a button that another component renders. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  /** Omitted when large text needs the width. */
  icon?: IconName;
  /** Shows a spinner instead of `icon` and ignores presses. */
  loading?: boolean;
}

interface ActionButtonProps extends ButtonAction {
  /** `inverse` is the white button on an emergency colour. */
  variant?: ButtonVariant;
  tone?: Tone;
  disabled?: boolean;
  /** 48 high instead of 56, for buttons inside cards and rows. */
  compact?: boolean;
  /** Defaults to `label`. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(colors: ThemeColors, variant: ButtonVariant, tone: Tone): SurfaceColors {
  switch (variant) {
    case 'outline':
      return { background: colors.card, foreground: colors.tones[tone].foreground };
    case 'text':
      return { background: 'transparent', foreground: colors.tones[tone].foreground };
    case 'inverse':
      return { background: colors.onFill, foreground: emergencyColors.countdown };
    default:
      return getSurfaceColors(colors, variant, tone);
  }
}

function getDisabledColors(colors: ThemeColors, variant: ButtonVariant): SurfaceColors {
  return {
    background: variant === 'text' ? 'transparent' : colors.border,
    foreground: colors.control,
  };
}

/** The standard button: fills its column's width, and grows in height with its label. */
export function ActionButton({
  label,
  onPress,
  icon,
  variant = 'filled',
  tone = 'primary',
  loading = false,
  disabled = false,
  compact = false,
  'aria-label': ariaLabel = label,
  style,
}: ActionButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const isNarrow = useIsNarrowWindow();
  const { background, foreground } = disabled
    ? getDisabledColors(colors, variant)
    : getButtonColors(colors, variant, tone);
  return (
    <PressableScale
      aria-label={ariaLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        variant === 'text' && styles.text,
        variant === 'outline' && !disabled && styles.outline,
        { backgroundColor: background, borderColor: foreground },
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={foreground} />}
      {icon && !loading && !isNarrow && <Icon name={icon} size={22} color={foreground} />}
      <AppText variant="button" align="center" style={[styles.label, { color: foreground }]}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  text: { minHeight: sizes.touchTarget },
  outline: { borderWidth: 1 },
  label: { flexShrink: 1 },
});
