import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { IconName } from './Icon';
import { InfoRow } from './InfoRow';
import { PressableScale } from './PressableScale';
import { radii, useAppTheme } from '../../theme';

interface ToggleRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

const TRACK_WIDTH = 48;
const TRACK_PADDING = 2;
const THUMB_SIZE = 24;
const THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** An `InfoRow` with a switch; the whole row is the control. */
export function ToggleRow({
  title,
  detail,
  icon,
  value,
  onValueChange,
  disabled = false,
}: ToggleRowProps): ReactElement {
  const { colors } = useAppTheme();
  const trackColor = value ? colors.tones.primary.fill : colors.control;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: 150 }) }],
  }));
  return (
    <PressableScale
      subtle
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={detail}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
    >
      <InfoRow
        icon={icon}
        title={title}
        detail={detail}
        trailing={
          <View
            style={[styles.track, { backgroundColor: trackColor }, disabled && styles.disabled]}
          >
            <Animated.View style={[styles.thumb, { backgroundColor: colors.onFill }, thumbStyle]} />
          </View>
        }
      />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radii.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
  disabled: { opacity: 0.4 },
});
