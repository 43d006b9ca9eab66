import type { ContactChannel } from './generated';

/** The person who receives the link of a walk or share. */
export interface Recipient {
  channel: ContactChannel;
  /** An E.164 number or an e-mail address, by `channel`. */
  address: string;
  /** From the device's contacts. It is never sent to the server. */
  name: string | null;
}

/** The values of the recipient form. Each channel keeps its own text. */
export interface RecipientDraft extends Record<ContactChannel, Omit<Recipient, 'channel'>> {
  channel: ContactChannel;
}

/** A message that carries the link of a walk or share. */
export interface LinkMessage {
  recipient: Recipient;
  subject: string;
  body: string;
}
