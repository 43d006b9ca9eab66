import { randomUUID } from 'node:crypto';

import type {
  ChatHistoryPage,
  ChatMessage,
  ChatReadCommand,
  ChatSendCommand,
  SenderRole,
} from '../../../frontend/src/types/generated';
import { buildErrorBody, type FakeApiContext } from '../context';

/** `dropResponse` stores the message without echoing or acknowledging it; `discard` ignores it. */
type SendMode = 'acknowledge' | 'dropResponse' | 'discard' | 'refuse';

export interface ChatControls {
  /** Oldest first. */
  messages: ChatMessage[];
  /** Stores a message and emits nothing. */
  addMessage(senderRole: SenderRole, text: string): ChatMessage;
  sendReply(text: string): void;
  /** Marks the user's messages read, and emits the receipt. */
  markReadByDispatch(): void;
  closeThread(): void;
  setSendMode(mode: SendMode): void;
  getTypingCount(): number;
}

export function mountChatRoutes({
  router,
  sockets,
  emitEvent,
  getUser,
}: FakeApiContext): ChatControls {
  const messages: ChatMessage[] = [];
  let openThreadId: string | null = null;
  let sendMode: SendMode = 'acknowledge';
  let typingCount = 0;

  function addMessage(
    senderRole: SenderRole,
    text: string,
    id: string = randomUUID(),
  ): ChatMessage {
    openThreadId ??= randomUUID();
    // The offset keeps `sentAt` increasing under a frozen clock.
    const sentAt = new Date(Date.now() + messages.length).toISOString();
    const message = { id, threadId: openThreadId, senderRole, text, sentAt, readAt: null };
    messages.push(message);
    return message;
  }

  function markRead(readerRole: SenderRole, lastMessage: ChatMessage | undefined): void {
    if (!lastMessage) return;
    const { id: messageId, threadId, sentAt } = lastMessage;
    const readAt = new Date().toISOString();
    for (const message of messages) {
      if (message.senderRole !== readerRole && message.sentAt <= sentAt) message.readAt ??= readAt;
    }
    emitEvent('chat:read', { threadId, messageId, readerRole, sentAt, readAt });
  }

  function findMessage(id: string): ChatMessage | undefined {
    return messages.find((message) => message.id === id);
  }

  router.get('/chat/messages', ({ query }, response) => {
    const endIndex = Number(query.cursor ?? messages.length);
    const startIndex = Math.max(0, endIndex - Number(query.limit));
    response.json({
      items: messages.slice(startIndex, endIndex).reverse(),
      nextCursor: startIndex > 0 ? String(startIndex) : null,
      openThreadId,
      unreadCount: messages.filter(({ senderRole, readAt }) => senderRole !== 'user' && !readAt)
        .length,
    } satisfies ChatHistoryPage);
  });

  sockets.on('connection', (socket) => {
    socket.on('chat:send', ({ id, text }: ChatSendCommand, acknowledge) => {
      if (sendMode === 'discard') return;
      if (sendMode === 'refuse') return acknowledge(buildErrorBody('id_conflict', 'id is in use'));
      const message = findMessage(id) ?? addMessage('user', text, id);
      if (sendMode === 'dropResponse') return;
      emitEvent('chat:message', message);
      acknowledge(message);
    });
    socket.on('chat:read', ({ messageId }: ChatReadCommand, acknowledge) => {
      markRead('user', findMessage(messageId));
      acknowledge({});
    });
    socket.on('chat:typing', (_command, acknowledge) => {
      typingCount += 1;
      acknowledge({});
    });
  });

  return {
    messages,
    addMessage,
    sendReply: (text) => emitEvent('chat:message', addMessage('dispatcher', text)),
    markReadByDispatch: () => markRead('dispatcher', messages.at(-1)),
    closeThread() {
      if (openThreadId === null) throw new Error('The fake API has no open thread to close.');
      const id = openThreadId;
      const now = new Date().toISOString();
      openThreadId = null;
      emitEvent('chat:thread', {
        id,
        userId: getUser().id,
        state: 'closed',
        openedAt: now,
        closedAt: now,
      });
    },
    setSendMode: (mode) => void (sendMode = mode),
    getTypingCount: () => typingCount,
  };
}
