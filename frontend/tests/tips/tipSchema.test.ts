import { buildTipSchema, tipAnswerSchema } from '../../src/validation/tipSchema';

const VALID_FIELDS = { category: 'hazard', attachLocation: false, anonymous: false };

test.each([
  ['9 characters', false, 'a'.repeat(9)],
  ['9 characters between spaces', false, `  ${'a'.repeat(9)}\n`],
  ['9 astral code points', false, '🔥'.repeat(9)],
  ['10 characters', true, 'a'.repeat(10)],
  ['2,000 astral code points between spaces', true, ` ${'🔥'.repeat(2000)} `],
  ['2,001 characters', false, 'a'.repeat(2001)],
])('the validity of a tip with %s is %s', (_description, expected, text) => {
  expect(buildTipSchema(false).safeParse({ ...VALID_FIELDS, text }).success).toBe(expected);
});

test.each([
  ['only whitespace', false, ' \n'],
  ['1,000 astral code points', true, '🔥'.repeat(1000)],
  ['1,001 characters', false, 'a'.repeat(1001)],
])('the validity of an answer with %s is %s', (_description, expected, text) => {
  expect(tipAnswerSchema.safeParse({ text }).success).toBe(expected);
});
