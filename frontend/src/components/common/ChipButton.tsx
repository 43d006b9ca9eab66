import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { radii, sizes, spacing, useAppTheme } from '../../theme';

interface ChipButtonProps {
  label: string;
  onPress: () => void;
  /** When defined, the chip is a radio button; otherwise it is a plain button. */
  selected?: boolean;
  icon?: IconName;
  disabled?: boolean;
}

/** A chip, drawn 40 high inside a touch target of 48. */
export function ChipButton({
  label,
  onPress,
  selected,
  icon,
  disabled = false,
}: ChipButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const tone = selected ? 'onFill' : 'default';
  const chipColors = selected
    ? { backgroundColor: colors.tones.primary.fill, borderColor: colors.tones.primary.fill }
    : { backgroundColor: colors.card, borderColor: colors.borderStrong };
  return (
    <PressableScale
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, chipColors, disabled && styles.disabled]}>
        {icon && <Icon name={icon} size={18} tone={tone} />}
        <AppText variant="label" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, flexShrink: 1, paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
});
