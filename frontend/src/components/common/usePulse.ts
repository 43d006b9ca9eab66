import { useEffect } from 'react';
import {
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_PERIOD_MS = 1500;

/** Returns a value that oscillates between 1 and `minValue`, or stays at 1 with reduced motion. */
export function usePulse(minValue: number): SharedValue<number> {
  const isMotionReduced = useReducedMotion();
  const pulse = useSharedValue(1);

  useEffect(() => {
    if (isMotionReduced) return;
    pulse.set(withRepeat(withTiming(minValue, { duration: PULSE_PERIOD_MS / 2 }), -1, true));
  }, [isMotionReduced, minValue, pulse]);

  return pulse;
}
