import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

import type { ContactChannel } from '../types/generated';
import type { Recipient, RecipientDraft } from '../types/recipient';

const MAX_EMAIL_LENGTH = 254;
/** Address books wrap numbers in invisible bidirectional marks. */
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;

const ERROR_MESSAGES: Record<ContactChannel, string> = {
  sms: 'Enter a full mobile number. For another country, start with + and its code.',
  email: 'Enter an e-mail address, like alex@example.com.',
};

const mailAddressSchema = z
  .email({ pattern: z.regexes.unicodeEmail })
  .regex(/@[^.]+(\.[^.]+)+$/)
  .max(MAX_EMAIL_LENGTH);
const entrySchema = z.object({ address: z.string(), name: z.string().nullable() });
const draftSchema = z.object({
  channel: z.enum(['sms', 'email']),
  sms: entrySchema,
  email: entrySchema,
});

function parsePhone(text: string, phoneRegion: string | null): string | undefined {
  const defaultCountry = phoneRegion && isSupportedCountry(phoneRegion) ? phoneRegion : undefined;
  const phone = parsePhoneNumberFromString(text, { defaultCountry, extract: false });
  return phone?.isPossible() ? phone.number : undefined;
}

/** Validates the selected channel's address. National numbers are read as `phoneRegion`'s. */
export function buildRecipientSchema(
  phoneRegion: string | null,
): z.ZodType<Recipient, RecipientDraft> {
  return draftSchema.transform((draft, context) => {
    const { channel } = draft;
    const text = draft[channel].address.replace(FORMAT_CHARACTER_PATTERN, '').trim();
    const address =
      channel === 'sms' ? parsePhone(text, phoneRegion) : mailAddressSchema.safeParse(text).data;
    if (address) return { channel, address, name: draft[channel].name };
    context.addIssue({
      code: 'custom',
      path: [channel, 'address'],
      message: ERROR_MESSAGES[channel],
    });
    return z.NEVER;
  });
}
