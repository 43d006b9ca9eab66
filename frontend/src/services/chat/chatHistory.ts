import type { ChatHistory, HistoryMessage } from '../../store/chatStore';
import type { ChatHistoryPage, ChatMessage, ChatReadReceipt } from '../../types/generated';

/** Merges by id, so the order and repetition of events and responses do not matter. */
export function mergeMessages(history: ChatHistory, records: ChatMessage[]): ChatHistory {
  const messagesById = new Map(history.messages.map((message) => [message.id, message]));
  let mergedHistory = history;
  for (const { readAt, ...record } of records) {
    messagesById.set(record.id, { ...record, sentAt: Date.parse(record.sentAt) });
    const readerRole = record.senderRole === 'user' ? 'dispatcher' : 'user';
    if (readAt !== null) mergedHistory = mergeReceipt(mergedHistory, { ...record, readerRole });
  }
  const messages = [...messagesById.values()].sort((left, right) => left.sentAt - right.sentAt);
  return { ...mergedHistory, messages };
}

export function mergeReceipt(
  history: ChatHistory,
  { threadId, readerRole, sentAt }: Pick<ChatReadReceipt, 'threadId' | 'readerRole' | 'sentAt'>,
): ChatHistory {
  const readThrough = Date.parse(sentAt);
  if (readerRole === 'user') return markReadByUser(history, readThrough);
  if (readThrough <= (history.dispatchReadThrough[threadId] ?? 0)) return history;
  return {
    ...history,
    dispatchReadThrough: { ...history.dispatchReadThrough, [threadId]: readThrough },
  };
}

export function markReadByUser(history: ChatHistory, readThrough: number): ChatHistory {
  if (readThrough <= history.userReadThrough) return history;
  return { ...history, userReadThrough: readThrough, unloadedUnreadCount: 0 };
}

/** When a gap may precede `page`, older messages are dropped, and paging fetches them again. */
export function mergeLatestPage(history: ChatHistory, page: ChatHistoryPage): ChatHistory {
  const sentTimes = page.items.map(({ sentAt }) => Date.parse(sentAt));
  const syncedHistory = {
    ...history,
    syncedThrough: Math.max(history.syncedThrough, ...sentTimes),
    openThreadId: page.openThreadId,
  };
  const isContiguous =
    history.olderCursor !== undefined && Math.min(...sentTimes) <= history.syncedThrough;
  if (isContiguous) return mergeMessages(syncedHistory, page.items);

  const messages = history.messages.filter(({ sentAt }) => sentAt > syncedHistory.syncedThrough);
  const unreadItems = page.items.filter(
    ({ senderRole, readAt }) => senderRole === 'dispatcher' && readAt === null,
  );
  return {
    ...mergeMessages({ ...syncedHistory, messages }, page.items),
    olderCursor: page.nextCursor,
    unloadedUnreadCount: page.unreadCount - unreadItems.length,
  };
}

export function mergeOlderPage(history: ChatHistory, page: ChatHistoryPage): ChatHistory {
  return { ...mergeMessages(history, page.items), olderCursor: page.nextCursor };
}

export function listUnreadReplies({ messages, userReadThrough }: ChatHistory): HistoryMessage[] {
  return messages.filter(
    ({ senderRole, sentAt }) => senderRole === 'dispatcher' && sentAt > userReadThrough,
  );
}

export function countUnreadReplies(history: ChatHistory): number {
  return history.unloadedUnreadCount + listUnreadReplies(history).length;
}
