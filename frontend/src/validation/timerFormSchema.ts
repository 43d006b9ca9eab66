import { z } from 'zod';

export const MAX_TIMER_MINUTES = 720;
export const MAX_TIMER_NOTE_LENGTH = 200;

const DURATION_ERROR = `Enter a whole number from 1 to ${MAX_TIMER_MINUTES}.`;

export const timerFormSchema = z.object({
  minutes: z
    .string()
    .trim()
    .regex(/^\d+$/, DURATION_ERROR)
    .transform(Number)
    .pipe(z.number().min(1, DURATION_ERROR).max(MAX_TIMER_MINUTES, DURATION_ERROR)),
  /** Whether `minutes` is typed instead of chosen from the presets. */
  isCustom: z.boolean(),
  note: z
    .string()
    .trim()
    .max(MAX_TIMER_NOTE_LENGTH, `Shorten the note to ${MAX_TIMER_NOTE_LENGTH} characters.`),
});

export type TimerDraft = z.input<typeof timerFormSchema>;
