import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePulse } from './usePulse';
import { radii, type Tone, useAppTheme } from '../../theme';

interface PulsingHaloProps {
  /** Diameter of the round child. */
  size: number;
  /** Width of the halo around the child; included in the layout size. */
  spread?: number;
  tone?: Tone;
  children: ReactNode;
}

const CONTRACTED_SCALE = 0.93;

/** Two rings that pulse around a round child; static with reduced motion. */
export function PulsingHalo({
  size,
  spread = 26,
  tone = 'danger',
  children,
}: PulsingHaloProps): ReactElement {
  const backgroundColor = useAppTheme().colors.tones[tone].fill;
  const scale = usePulse(CONTRACTED_SCALE);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const outerSize = size + 2 * spread;

  return (
    <View style={[styles.container, { width: outerSize, height: outerSize }]}>
      <Animated.View style={[styles.halo, animatedStyle]}>
        <View style={[styles.ring, { backgroundColor }]} />
        <View style={[styles.ring, { backgroundColor, margin: spread / 2 }]} />
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  halo: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  ring: { ...StyleSheet.absoluteFill, borderRadius: radii.pill, opacity: 0.13 },
});
