import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useAppTheme } from '../../theme';
import { AppText } from '../common';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RING_RADIUS = 48;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = { cx: 50, cy: 50, r: RING_RADIUS, strokeWidth: 3, fill: 'none' };

interface CountdownDialProps {
  /** Diameter. */
  size: number;
  remainingSeconds: number;
  totalSeconds: number;
}

export function CountdownDial({
  size,
  remainingSeconds,
  totalSeconds,
}: CountdownDialProps): ReactElement {
  const { colors } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const ringOffset = useSharedValue(0);
  const ringProps = useAnimatedProps(() => ({ strokeDashoffset: ringOffset.get() }));

  useEffect(() => {
    const getOffset = (seconds: number): number => RING_LENGTH * (1 - seconds / totalSeconds);
    ringOffset.set(
      isMotionReduced
        ? getOffset(remainingSeconds)
        : withTiming(getOffset(remainingSeconds - 1), { duration: 1000, easing: Easing.linear }),
    );
  }, [isMotionReduced, remainingSeconds, ringOffset, totalSeconds]);

  return (
    <View role="timer" style={[styles.dial, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle cx={50} cy={50} r={40} fill={colors.tones.danger.fill} />
          <Circle {...RING_PROPS} stroke={colors.onFillTint} />
          <AnimatedCircle
            {...RING_PROPS}
            stroke={colors.onFill}
            strokeDasharray={RING_LENGTH}
            animatedProps={ringProps}
          />
        </Svg>
      </View>
      <AppText
        variant="display"
        role="none"
        tone="onFill"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.5 }}
      >
        {remainingSeconds}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
