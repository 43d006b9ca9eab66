export type QueuedMessageStatus = 'sending' | 'failed' | 'retrying';

/** A row of the chat: a message that the server has stored, or one that is still on the phone. */
export type ChatItem = { id: string; text: string } & (
  | { status: 'received' | 'sent' | 'read'; sentAt: number; isThreadEnd: boolean }
  | { status: QueuedMessageStatus | 'refused' }
);
