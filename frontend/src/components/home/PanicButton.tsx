import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, shadows, useAppTheme } from '../../theme';
import { AppText, Icon, PressableScale, PulsingHalo } from '../common';

interface PanicButtonProps {
  /** Diameter. */
  size: number;
  onPress: () => void;
}

export function PanicButton({ size, onPress }: PanicButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <PulsingHalo size={size} spread={size * 0.15} tone="danger">
      <PressableScale
        aria-label="Panic"
        accessibilityHint="Alerts site security after a 3-second countdown"
        onPress={onPress}
        style={[
          styles.button,
          { width: size, height: size, backgroundColor: colors.tones.danger.fill },
        ]}
      >
        <Icon name="crisis-alert" tone="onFill" size={size * 0.32} />
        <AppText
          variant="title"
          role="none"
          tone="onFill"
          maxFontSizeMultiplier={1.2}
          style={[styles.label, { fontSize: size * 0.155 }]}
        >
          PANIC
        </AppText>
      </PressableScale>
    </PulsingHalo>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: shadows.panic,
  },
  label: { letterSpacing: 1 },
});
