import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  /** Scales to 0.98 instead of 0.95, for wide cards and rows. */
  subtle?: boolean;
  style?: StyleProp<ViewStyle>;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.95;
const SUBTLE_PRESSED_SCALE = 0.98;
const PRESSED_OPACITY = 0.8;
const SPRING_CONFIG = { mass: 1, stiffness: 700, damping: 45, overshootClamping: true };

/** A pressable (role `button` by default) that shrinks and dims; with reduced motion it only dims. */
export function PressableScale({
  subtle = false,
  style,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const pressedScale = subtle ? SUBTLE_PRESSED_SCALE : PRESSED_SCALE;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [
      { scale: isMotionReduced ? 1 : interpolate(progress.get(), [0, 1], [1, pressedScale]) },
    ],
  }));
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => progress.set(withSpring(1, SPRING_CONFIG))}
      onPressOut={() => progress.set(withSpring(0, SPRING_CONFIG))}
      style={[style, animatedStyle]}
    />
  );
}
