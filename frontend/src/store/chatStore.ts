import type { ChatMessage } from '../types/generated';

export interface HistoryMessage extends Omit<ChatMessage, 'sentAt' | 'readAt'> {
  /** Epoch milliseconds on the server's clock; unique within one history. */
  sentAt: number;
}

/** Each `...Through` value is the `sentAt` of a message, and only ever increases. */
export interface ChatHistory {
  /** Oldest first. */
  messages: HistoryMessage[];
  /** The newest fetched message. Later ones came over the socket and may have gaps between them. */
  syncedThrough: number;
  userReadThrough: number;
  /** By thread id, since dispatch can close a thread without reading it. */
  dispatchReadThrough: Record<string, number>;
  /** Unread replies that are older than `messages`. */
  unloadedUnreadCount: number;
  /** The open thread as of `syncedThrough`. */
  openThreadId: string | null;
  /** Requests the page before `messages`. Null at the start of the history; absent when unknown. */
  olderCursor?: string | null;
}

export const EMPTY_CHAT_HISTORY: ChatHistory = {
  messages: [],
  syncedThrough: 0,
  userReadThrough: 0,
  dispatchReadThrough: {},
  unloadedUnreadCount: 0,
  openThreadId: null,
};

export type PageStatus = 'loading' | 'loaded' | 'failed';

export interface ChatState {
  history: ChatHistory;
  latestPageStatus: PageStatus;
  olderPageStatus: PageStatus;
}

export const INITIAL_CHAT_STATE: ChatState = {
  history: EMPTY_CHAT_HISTORY,
  latestPageStatus: 'loading',
  olderPageStatus: 'loaded',
};
