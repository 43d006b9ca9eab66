import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';
import { lightColors, maxFontScales, radii, sizes, spacing, useAppTheme } from '../../theme';

interface PanicPillProps {
  onPress: () => void;
  /** Keeps the light colours in both schemes, for use on an emergency colour. */
  inverse?: boolean;
}

/** The Panic button of a header, drawn 36 high inside a touch target of 48. */
export function PanicPill({ onPress, inverse = false }: PanicPillProps): ReactElement {
  const { colors } = useAppTheme();
  const { foreground, tint } = (inverse ? lightColors : colors).tones.danger;
  return (
    <PressableScale
      aria-label="Panic"
      accessibilityHint="Alerts site security after a short countdown"
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: tint }]}>
        <AppText
          variant="label"
          maxFontSizeMultiplier={maxFontScales.heading}
          style={{ color: foreground }}
        >
          Panic
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: radii.pill },
});
