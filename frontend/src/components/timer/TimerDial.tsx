import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { type Tone, useAppTheme } from '../../theme';
import { formatDuration, formatStopwatch } from '../../utils/time';
import { AppText, Icon } from '../common';

const TRACK_PROPS = { cx: 50, cy: 50, r: 47, strokeWidth: 5 };
const TRACK_LENGTH = 2 * Math.PI * TRACK_PROPS.r;

interface TimerDialProps {
  diameter: number;
  tone: Tone;
  remainingSeconds: number;
  totalSeconds: number;
}

export function TimerDial({
  diameter,
  tone,
  remainingSeconds,
  totalSeconds,
}: TimerDialProps): ReactElement {
  const { colors } = useAppTheme();
  const digits = formatStopwatch(remainingSeconds);
  const fontSize = diameter * (digits.length > '00:00'.length ? 0.16 : 0.21);
  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatDuration(remainingSeconds)} left`}
      style={[styles.dial, { width: diameter, height: diameter }]}
    >
      <View aria-hidden style={styles.track}>
        <Svg width={diameter} height={diameter} viewBox="0 0 100 100">
          <Circle {...TRACK_PROPS} fill={colors.card} stroke={colors.tones[tone].tint} />
          {remainingSeconds > 0 && (
            <Circle
              {...TRACK_PROPS}
              fill="none"
              stroke={colors.tones[tone].foreground}
              strokeLinecap="round"
              strokeDasharray={[(TRACK_LENGTH * remainingSeconds) / totalSeconds, TRACK_LENGTH]}
            />
          )}
        </Svg>
      </View>
      <Icon name="timer" tone={tone} size={diameter * 0.11} />
      <AppText
        variant="display"
        role="none"
        allowFontScaling={false}
        style={[styles.digits, { fontSize, lineHeight: fontSize * 1.25 }]}
      >
        {digits}
      </AppText>
      <AppText variant="label" tone="secondary" allowFontScaling={false}>
        left
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  track: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  digits: { fontVariant: ['tabular-nums'] },
});
