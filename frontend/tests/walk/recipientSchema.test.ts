import type { ContactChannel } from '../../src/types/generated';
import { buildRecipientDraft } from '../../src/utils/recipients';
import { buildRecipientSchema } from '../../src/validation/recipientSchema';

function parseAddress(channel: ContactChannel, address: string, phoneRegion: string | null = 'GB') {
  const draft = buildRecipientDraft({ channel, address, name: null });
  return buildRecipientSchema(phoneRegion).safeParse(draft).data?.address;
}

test.each([
  { text: '07700 900123', region: 'GB', expected: '+447700900123' },
  { text: '(202) 555-0143', region: 'US', expected: '+12025550143' },
  { text: '001 202 555 0143', region: 'GB', expected: '+12025550143' },
  { text: '+1 202 555 0143', region: null, expected: '+12025550143' },
  { text: '\u202a+44\u00a07700\u2011900123\u202c', region: 'GB', expected: '+447700900123' },
])('$text in region $region becomes $expected', ({ text, region, expected }) => {
  expect(parseAddress('sms', text, region)).toBe(expected);
});

test.each(['', '999', '07700', 'Alex', '07700 900123 456789'])('"%s" is not a number', (text) => {
  expect(parseAddress('sms', text)).toBeUndefined();
});

test('a national number is invalid when the site has no region', () => {
  expect(parseAddress('sms', '07700 900123', null)).toBeUndefined();
});

test.each(['alex@example.com', "o'neil+walk@example.co.uk", 'zoë@bücher.example'])(
  '%s is an e-mail address, and is trimmed',
  (text) => {
    expect(parseAddress('email', ` ${text} `)).toBe(text);
  },
);

test.each(['', 'alex', 'alex@example', 'alex@example..com', 'a b@example.com'])(
  '"%s" is not an e-mail address',
  (text) => {
    expect(parseAddress('email', text)).toBeUndefined();
  },
);
