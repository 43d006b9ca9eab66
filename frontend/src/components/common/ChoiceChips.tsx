import type { ReactElement } from 'react';

import { ChipButton } from './ChipButton';
import { ChipRow } from './ChipRow';
import type { IconName } from './Icon';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoiceChipsProps<Value> {
  /** The accessible name of the group; not displayed. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Scrolls horizontally, extending over the parent's page margin, instead of wrapping. */
  scrollable?: boolean;
  disabled?: boolean;
}

/** A single choice among chips, with radio group semantics. */
export function ChoiceChips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  scrollable,
  disabled,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <ChipRow role="radiogroup" aria-label={label} scrollable={scrollable}>
      {options.map((option) => (
        <ChipButton
          key={option.value}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
