import {
  findPhoneNumbersInText,
  isSupportedCountry,
  parseDigits,
  parseIncompletePhoneNumber,
  type PhoneNumber,
} from 'libphonenumber-js/min';

import type { Site } from '../types/generated';

export type LinkTarget =
  { kind: 'web'; url: string } | { kind: 'phone'; phone: string; extension?: string };

export interface LinkedText {
  text: string;
  target?: LinkTarget;
}

export type PhoneSettings = Pick<Site, 'phoneRegion' | 'emergencyPhone' | 'securityPhone'>;

/** A whole number, possibly hyphenated as in "9-1-1", that is no part of a price, decimal or code. */
const SHORT_CODE_PATTERN = /(?<![\w£$€#-]|\d[.,:])(\d(?:-?\d){1,5})(?![\w%]|[.,:-]\d)/;

/** libphonenumber would read the digits after a comma or semicolon as an extension. */
const LIST_SEPARATOR_PATTERN = /([,;]\s)/;

/** Returns undefined for every scheme except HTTP, HTTPS and `tel`. */
export function parseLinkTarget(href: string): LinkTarget | undefined {
  if (/^https?:\/\//i.test(href)) return { kind: 'web', url: href };
  const [, number, extension] =
    /^tel:(\+?[\d ().-]+)(?:(?:;ext=|,)(\d+))?$/i.exec(href.replaceAll('%20', ' ')) ?? [];
  return number
    ? { kind: 'phone', phone: parseIncompletePhoneNumber(number), extension }
    : undefined;
}

export function getHostName(url: string): string {
  try {
    return new URL(url).hostname;
  } catch {
    return url;
  }
}

/** Splits `text` into consecutive parts, of which the phone numbers have a `target`. */
export function linkPhoneNumbers(text: string, settings: PhoneSettings | undefined): LinkedText[] {
  const shortCodes = [settings?.emergencyPhone, settings?.securityPhone].filter(
    (phone) => typeof phone === 'string',
  );
  return text
    .split(LIST_SEPARATOR_PATTERN)
    .flatMap((clause) => linkFullNumbers(clause, settings?.phoneRegion ?? ''))
    .flatMap((part) => (part.target ? part : linkShortCodes(part.text, shortCodes)));
}

function linkFullNumbers(text: string, region: string): LinkedText[] {
  const defaultCountry = isSupportedCountry(region) ? region : undefined;
  // `extended` includes number ranges that the bundled metadata does not list as allocated.
  const matches = findPhoneNumbersInText(text, { defaultCountry, extended: true });
  const parts: LinkedText[] = [];
  let offset = 0;
  for (const { number, startsAt, endsAt } of matches) {
    const numberText = text.slice(startsAt, endsAt);
    if (!isWrittenAsPhoneNumber(numberText, number)) continue;
    parts.push(
      { text: text.slice(offset, startsAt) },
      { text: numberText, target: { kind: 'phone', phone: number.number, extension: number.ext } },
    );
    offset = endsAt;
  }
  return [...parts, { text: text.slice(offset) }];
}

/** Rejects quantities and reference numbers that merely have the length of a phone number. */
function isWrittenAsPhoneNumber(text: string, number: PhoneNumber): boolean {
  const digits = parseDigits(text);
  if (text.includes('+')) return true;
  if (number.isValid() && digits.includes(parseDigits(number.number))) return true;
  const nationalFormat = number.formatNational();
  const hasKnownFormat = /\D/.test(nationalFormat);
  return hasKnownFormat && digits === parseDigits(nationalFormat);
}

function linkShortCodes(text: string, shortCodes: string[]): LinkedText[] {
  return text.split(SHORT_CODE_PATTERN).map((part, index) => {
    const phone = parseDigits(part);
    // `split` puts the captured matches at the odd indices.
    const isShortCode = index % 2 === 1 && shortCodes.includes(phone);
    return isShortCode ? { text: part, target: { kind: 'phone', phone } } : { text: part };
  });
}
