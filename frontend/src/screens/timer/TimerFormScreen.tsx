import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { FAILURE_TEXTS } from './failureTexts';
import { ReminderNotice } from './ReminderNotice';
import {
  ActionButton,
  AppText,
  FieldError,
  NoticeBanner,
  ScreenLayout,
  TextField,
} from '../../components/common';
import { DurationPicker } from '../../components/timer/DurationPicker';
import { TimerExplanation } from '../../components/timer/TimerExplanation';
import { useDevicePermissions } from '../../hooks/useDevicePermissions';
import { useTimerState } from '../../hooks/useSafetyTimer';
import { useUserServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { MAX_TIMER_NOTE_LENGTH, timerFormSchema } from '../../validation/timerFormSchema';
import { AppHeader } from '../shared/AppHeader';

export function TimerFormScreen(): ReactElement {
  const { timer } = useUserServices();
  const { draft, failure } = useTimerState();
  const { notifications } = useDevicePermissions();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { data: values, error } = timerFormSchema.safeParse(draft);
  const fieldErrors = isSubmitted && error ? z.flattenError(error).fieldErrors : {};

  function submitForm(): void {
    setIsSubmitted(true);
    if (values) timer.startTimer(values.minutes, values.note);
  }

  return (
    <ScreenLayout
      header={<AppHeader title="Safety Timer" />}
      footer={
        <>
          {/* The invalid field can be scrolled out of view. */}
          {isSubmitted && error && (
            <FieldError
              message={`Not started. Check ${fieldErrors.minutes ? 'the minutes' : 'your note'}.`}
            />
          )}
          <ActionButton icon="timer" label="Start timer" onPress={submitForm} />
        </>
      }
    >
      {failure ? (
        <NoticeBanner tone="danger" {...FAILURE_TEXTS[failure]} />
      ) : (
        <AppText tone="secondary">
          Working alone? If you don’t stop the timer in time, security is alerted.
        </AppText>
      )}
      <ReminderNotice />
      <DurationPicker
        draft={draft}
        error={fieldErrors.minutes?.[0]}
        onChange={(changes) => timer.editDraft(changes)}
      />
      <TextField
        multiline
        label="Where will you be?"
        placeholder="For example, Plant room B"
        minLines={2}
        characterLimit={MAX_TIMER_NOTE_LENGTH}
        error={fieldErrors.note?.[0]}
        value={draft.note}
        onChangeText={(note) => timer.editDraft({ note })}
        style={styles.note}
      />
      <TimerExplanation hasReminder={notifications === 'granted'} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.sm },
});
