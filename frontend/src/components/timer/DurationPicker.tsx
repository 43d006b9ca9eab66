import { minutesToSeconds } from 'date-fns/minutesToSeconds';
import type { ReactElement } from 'react';

import { formatDuration } from '../../utils/time';
import { MAX_TIMER_MINUTES, type TimerDraft } from '../../validation/timerFormSchema';
import { ChoiceChips, SectionLabel, TextField } from '../common';

const CUSTOM_OPTION = { value: 'custom', label: 'Custom' };
const PRESET_OPTIONS = [15, 30, 45, 60, 120, 240].map((minutes) => ({
  value: String(minutes),
  label: formatDuration(minutesToSeconds(minutes)),
}));

interface DurationPickerProps {
  draft: TimerDraft;
  error: string | undefined;
  onChange: (changes: Partial<TimerDraft>) => void;
}

export function DurationPicker({ draft, error, onChange }: DurationPickerProps): ReactElement {
  return (
    <>
      <SectionLabel>How long do you need?</SectionLabel>
      <ChoiceChips
        label="Duration"
        options={[...PRESET_OPTIONS, CUSTOM_OPTION]}
        value={draft.isCustom ? CUSTOM_OPTION.value : draft.minutes}
        onChange={(value) =>
          onChange(
            value === CUSTOM_OPTION.value
              ? { isCustom: true }
              : { isCustom: false, minutes: value },
          )
        }
      />
      {draft.isCustom && (
        <TextField
          selectTextOnFocus
          label="Minutes"
          inputMode="numeric"
          hint={`Up to ${MAX_TIMER_MINUTES} (${formatDuration(minutesToSeconds(MAX_TIMER_MINUTES))})`}
          error={error}
          value={draft.minutes}
          onChangeText={(minutes) => onChange({ minutes })}
        />
      )}
    </>
  );
}
