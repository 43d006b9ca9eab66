import { createStore } from 'zustand/vanilla';

import {
  listUnreadReplies,
  markReadByUser,
  mergeLatestPage,
  mergeMessages,
  mergeOlderPage,
  mergeReceipt,
} from './chatHistory';
import { TypingStatus } from './TypingStatus';
import { type ChatHistory, EMPTY_CHAT_HISTORY, INITIAL_CHAT_STATE } from '../../store/chatStore';
import type {
  ChatHistoryPage,
  ChatMessage,
  ChatReadCommand,
  ChatSendCommand,
} from '../../types/generated';
import { CHAT_PAGE_SIZE, fetchChatPage } from '../api/chatApi';
import type { PersistentQueue } from '../queue/PersistentQueue';
import type { PersistentStore } from '../storage/PersistentStore';
import type { UserFeature } from '../user/UserFeature';
import type { UserScope } from '../user/UserScope';

const EMPTY_PAGE: ChatHistoryPage = {
  items: [],
  nextCursor: null,
  openThreadId: null,
  unreadCount: 0,
};

export class ChatService implements UserFeature {
  readonly pushKind = 'chat';
  readonly store = createStore(() => INITIAL_CHAT_STATE);
  /** Separate from `store`, so that a keystroke re-renders and rewrites no message. */
  readonly draft: PersistentStore<{ text: string }>;
  readonly messageQueue: PersistentQueue<ChatSendCommand>;
  readonly typing: TypingStatus;
  private readonly receiptQueue: PersistentQueue<ChatReadCommand>;
  /** The end of the history, for a launch without a connection. */
  private readonly cache: PersistentStore<ChatHistory>;
  private isScreenFocused = false;

  constructor(private readonly scope: UserScope) {
    const { realtime } = scope;
    this.draft = scope.createStore('chatDraft', { text: '' });
    this.cache = scope.createStore('chatCache', EMPTY_CHAT_HISTORY);
    this.typing = new TypingStatus(realtime);
    this.messageQueue = scope.createQueue('chatMessageQueue', {
      sendPayload: async (command) =>
        this.addMessage((await realtime.sendCommand('chat:send', command)) as ChatMessage),
      isOrdered: true,
    });
    this.receiptQueue = scope.createQueue('chatReceiptQueue', {
      sendPayload: async (command) => void (await realtime.sendCommand('chat:read', command)),
      isOrdered: true,
    });
    realtime.onEvent('chat:message', (message) => {
      this.addMessage(message);
      // A reply is marked read only once a fetch has shown that no earlier one was missed.
      if (message.senderRole === 'dispatcher') this.refreshHistory();
    });
    realtime.onEvent('chat:read', (receipt) =>
      this.setHistory(mergeReceipt(this.getHistory(), receipt)),
    );
    realtime.onEvent('chat:thread', () => this.refreshHistory());
  }

  startFeature(): void {
    this.setHistory(this.cache.getState());
    this.scope.addSubscription(
      this.scope.device.adapters.lifecycle.onForegroundChange(() => this.markRepliesRead()),
    );
  }

  editDraft(text: string): void {
    void this.draft.saveState({ text });
    if (text !== '') this.typing.reportUserTyping();
  }

  sendMessage(text: string): void {
    const id = this.scope.device.adapters.random.createUuid();
    void this.messageQueue.putEntry(id, { id, text });
  }

  retryMessages(): void {
    this.scope.realtime.openConnection();
    void this.messageQueue.sendAllEntries();
  }

  /** Moves a queued message to the end of the draft. */
  restoreToDraft({ id, text }: ChatSendCommand): void {
    void this.draft.saveState({ text: `${this.draft.getState().text}\n${text}`.trimStart() });
    void this.messageQueue.removeEntry(id);
  }

  setScreenFocused(isFocused: boolean): void {
    this.isScreenFocused = isFocused;
    this.markRepliesRead();
  }

  refreshHistory(): void {
    void this.scope.syncFeature(this);
  }

  /** Never rejects: a failure sets `olderPageStatus`. */
  async loadOlderMessages(): Promise<void> {
    const { olderCursor } = this.getHistory();
    if (!olderCursor || this.store.getState().olderPageStatus === 'loading') return;
    this.store.setState({ olderPageStatus: 'loading' });
    try {
      const page = await fetchChatPage(this.scope.httpClient, olderCursor);
      // If a sync has replaced the history meanwhile, `page` no longer adjoins it.
      if (this.getHistory().olderCursor === olderCursor)
        this.setHistory(mergeOlderPage(this.getHistory(), page));
      this.store.setState({ olderPageStatus: 'loaded' });
    } catch {
      this.store.setState({ olderPageStatus: 'failed' });
    }
  }

  async syncState(): Promise<void> {
    try {
      const isEmpty =
        this.getHistory().messages.length === 0 && !(await this.scope.loadSummary()).hasChatThreads;
      const page = isEmpty ? EMPTY_PAGE : await fetchChatPage(this.scope.httpClient);
      this.setHistory(mergeLatestPage(this.getHistory(), page));
      this.store.setState({ latestPageStatus: 'loaded' });
    } catch (error) {
      this.store.setState({ latestPageStatus: 'failed' });
      throw error;
    }
  }

  checkDeadlines(): void {
    this.typing.checkExpiry();
  }

  handlePush(_message: unknown, wasTapped: boolean): void {
    if (wasTapped) this.scope.openScreen({ name: 'Chat' });
  }

  getSignOutWarning(): string | null {
    const unsentCount = this.messageQueue.getEntries().length;
    if (unsentCount === 0) return null;
    return unsentCount === 1
      ? '1 chat message hasn’t been sent and will be deleted.'
      : `${unsentCount} chat messages haven’t been sent and will be deleted.`;
  }

  private getHistory(): ChatHistory {
    return this.store.getState().history;
  }

  private addMessage(message: ChatMessage): void {
    this.setHistory(mergeMessages(this.getHistory(), [message]));
  }

  private setHistory(history: ChatHistory): void {
    this.store.setState({ history });
    const messages = history.messages.slice(-CHAT_PAGE_SIZE);
    void this.cache.saveState({ ...history, messages, olderCursor: undefined });
    // A stored message proves delivery even when its acknowledgement was lost.
    for (const entry of this.messageQueue.getEntries()) {
      if (history.messages.some(({ id }) => id === entry.id))
        void this.messageQueue.removeEntry(entry.id);
    }
    this.markRepliesRead();
  }

  private markRepliesRead(): void {
    if (!this.isScreenFocused || !this.scope.device.adapters.lifecycle.isForeground()) return;
    const history = this.getHistory();
    const reply = listUnreadReplies(history).findLast(
      ({ sentAt }) => sentAt <= history.syncedThrough,
    );
    if (!reply) return;
    // A receipt covers every earlier reply, so the latest one replaces any that is waiting.
    void this.receiptQueue.putEntry('latest', { messageId: reply.id });
    this.setHistory(markReadByUser(history, reply.sentAt));
  }
}
