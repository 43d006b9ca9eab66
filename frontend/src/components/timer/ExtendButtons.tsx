import { minutesToSeconds } from 'date-fns/minutesToSeconds';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatDuration } from '../../utils/time';
import { MAX_TIMER_MINUTES } from '../../validation/timerFormSchema';
import { ActionButton, SectionLabel } from '../common';

const EXTENSION_MINUTES = [15, 30, 60];

interface ExtendButtonsProps {
  remainingSeconds: number;
  disabled: boolean;
  onExtend: (minutes: number) => void;
}

export function ExtendButtons({
  remainingSeconds,
  disabled,
  onExtend,
}: ExtendButtonsProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel style={styles.label}>Extend</SectionLabel>
      <View style={styles.row}>
        {EXTENSION_MINUTES.map((minutes) => {
          const seconds = minutesToSeconds(minutes);
          return (
            <ActionButton
              key={minutes}
              compact
              variant="tinted"
              label={`+${formatDuration(seconds)}`}
              aria-label={`Extend by ${formatDuration(seconds)}`}
              disabled={
                disabled || remainingSeconds + seconds > minutesToSeconds(MAX_TIMER_MINUTES)
              }
              onPress={() => onExtend(minutes)}
              style={styles.button}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  label: { marginTop: 0 },
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
