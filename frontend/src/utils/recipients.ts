import { formatDialableNumber } from './phoneNumbers';
import type { LinkMessage, Recipient, RecipientDraft } from '../types/recipient';

export const EMPTY_RECIPIENT_DRAFT: RecipientDraft = {
  channel: 'sms',
  sms: { address: '', name: null },
  email: { address: '', name: null },
};

export function buildRecipientDraft({ channel, address, name }: Recipient): RecipientDraft {
  return { ...EMPTY_RECIPIENT_DRAFT, channel, [channel]: { address, name } };
}

export function isSameRecipient(first: Recipient, second: Recipient): boolean {
  return first.channel === second.channel && first.address === second.address;
}

/** "Alex Morgan", or the number or address when there is no name. */
export function formatRecipient({ channel, address, name }: Recipient): string {
  return name ?? (channel === 'sms' ? formatDialableNumber(address) : address);
}

/** "Alex Morgan" or "Your friend", for the start of a sentence. */
export function formatFriendName({ name }: Recipient): string {
  return name ?? 'Your friend';
}

export function buildWalkMessage(recipient: Recipient, url: string): LinkMessage {
  return {
    recipient,
    subject: 'Will you watch my walk?',
    body: `Will you watch my walk until I arrive? You don’t need an app: ${url}`,
  };
}

export function buildShareMessage(recipient: Recipient, url: string): LinkMessage {
  return {
    recipient,
    subject: 'My live location',
    body: `I’m sharing my live location with you. You don’t need an app: ${url}`,
  };
}
