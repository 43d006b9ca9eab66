import type { ChatHistory, HistoryMessage } from '../../store/chatStore';
import type { DeliveryAttempt, QueueEntry } from '../../store/queueStore';
import type { ChatItem, QueuedMessageStatus } from '../../types/chat';
import type { ChatSendCommand } from '../../types/generated';

export function buildHistoryItems(history: ChatHistory): ChatItem[] {
  return history.messages.map((message, index) => {
    const { id, text, sentAt, threadId } = message;
    const nextMessage = history.messages[index + 1];
    const isThreadEnd = nextMessage
      ? nextMessage.threadId !== threadId
      : sentAt <= history.syncedThrough && history.openThreadId !== threadId;
    return { id, text, sentAt, isThreadEnd, status: getStoredStatus(history, message) };
  });
}

export function buildQueueItems(
  entries: QueueEntry<ChatSendCommand>[],
  status: QueuedMessageStatus,
): ChatItem[] {
  return entries.map(({ payload, refusal }) => ({
    ...payload,
    status: refusal ? 'refused' : status,
  }));
}

/** The queue is ordered, so a failed attempt also delays every message after it. */
export function getQueueStatus(attempts: Record<string, DeliveryAttempt>): QueuedMessageStatus {
  const failedAttempt = Object.values(attempts).find(({ retryAt }) => retryAt !== null);
  if (!failedAttempt) return 'sending';
  return failedAttempt.isSending ? 'retrying' : 'failed';
}

function getStoredStatus(
  { dispatchReadThrough }: ChatHistory,
  { senderRole, threadId, sentAt }: HistoryMessage,
): 'received' | 'sent' | 'read' {
  if (senderRole === 'dispatcher') return 'received';
  return sentAt <= (dispatchReadThrough[threadId] ?? 0) ? 'read' : 'sent';
}
