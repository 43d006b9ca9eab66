import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** "+44 1632 960100 ext. 12". A short code such as 999 stays unchanged. */
export function formatDialableNumber(phone: string, extension?: string | null): string {
  const formattedPhone = parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
  return extension ? `${formattedPhone} ext. ${extension}` : formattedPhone;
}
