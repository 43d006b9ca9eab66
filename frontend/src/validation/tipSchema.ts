import { z } from 'zod';

import { MAX_ANSWER_LENGTH, MAX_TIP_LENGTH, MIN_TIP_LENGTH } from '../config/tips';
import type { TipCategory } from '../types/generated';
import { countCharacters } from '../utils/text';

export const TIP_CATEGORIES = [
  'suspicious',
  'hazard',
  'theft',
  'harassment',
  'other',
] as const satisfies TipCategory[];

const tipSchema = z.object({
  category: z
    .enum(TIP_CATEGORIES)
    .nullable()
    .pipe(z.enum(TIP_CATEGORIES, 'Choose what your tip is about.')),
  text: z
    .string()
    .trim()
    .refine((text) => countCharacters(text) >= MIN_TIP_LENGTH, 'Write at least 10 characters.')
    .refine(
      (text) => countCharacters(text) <= MAX_TIP_LENGTH,
      'Shorten your tip to 2,000 characters.',
    ),
  attachLocation: z.boolean(),
  anonymous: z.boolean(),
});

export type TipFormInput = z.input<typeof tipSchema>;
export type TipFormOutput = z.output<typeof tipSchema>;

export function buildTipSchema(hasPosition: boolean): typeof tipSchema {
  return tipSchema.extend({
    attachLocation: z
      .boolean()
      .refine(
        (attachLocation) => hasPosition || !attachLocation,
        'There’s no location to attach yet. Turn this off to submit without it.',
      ),
  });
}

export const tipAnswerSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Write your reply first.')
    .refine(
      (text) => countCharacters(text) <= MAX_ANSWER_LENGTH,
      'Shorten your reply to 1,000 characters.',
    ),
});
