import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { fontFamilies, radii, shadows, spacing, useAppTheme } from '../../theme';
import { AppText, Icon, PressableScale } from '../common';

interface FloatingPanicButtonProps {
  /** The height of the card that the button floats above. */
  bottomInset: number;
  onPress: () => void;
}

const BUTTON_SIZE = 72;

export function FloatingPanicButton({
  bottomInset,
  onPress,
}: FloatingPanicButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <PressableScale
      aria-label="Panic"
      accessibilityHint="Alerts site security after a short countdown"
      onPress={() => onPress()}
      style={[
        styles.button,
        {
          bottom: bottomInset + spacing.md,
          backgroundColor: colors.tones.danger.fill,
          borderColor: colors.onFill,
        },
      ]}
    >
      <Icon name="crisis-alert" size={26} tone="onFill" />
      <AppText variant="section" tone="onFill" allowFontScaling={false} style={styles.label}>
        Panic
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radii.pill,
    boxShadow: shadows.panic,
  },
  label: { fontFamily: fontFamilies.extraBold },
});
