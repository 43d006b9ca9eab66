import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { useUserServices } from './useServices';
import { countUnreadReplies } from '../services/chat/chatHistory';
import { buildHistoryItems, buildQueueItems, getQueueStatus } from '../services/chat/chatItems';
import type { ChatState } from '../store/chatStore';
import type { ChatItem } from '../types/chat';

export function useUnreadChatCount(): number {
  return useStore(useUserServices().chat.store, ({ history }) => countUnreadReplies(history));
}

export function useChatState(): ChatState {
  return useStore(useUserServices().chat.store);
}

/** Returns the stored messages, oldest first, followed by the queued ones. */
export function useChatItems(): ChatItem[] {
  const { messageQueue } = useUserServices().chat;
  const { history } = useChatState();
  const { entries } = useStore(messageQueue.store);
  const queueStatus = useStore(messageQueue.attempts, getQueueStatus);
  const historyItems = useMemo(() => buildHistoryItems(history), [history]);
  return useMemo(
    () => [...historyItems, ...buildQueueItems(entries, queueStatus)],
    [entries, historyItems, queueStatus],
  );
}

export function useChatDraft(): string {
  return useStore(useUserServices().chat.draft).text;
}

export function useIsDispatcherTyping(): boolean {
  return useStore(useUserServices().chat.typing.store, (state) => state.isDispatcherTyping);
}

/** Marks replies read while the calling screen is focused and the app is in the foreground. */
export function useReadReceipts(): void {
  const { chat } = useUserServices();
  useFocusEffect(
    useCallback(() => {
      chat.setScreenFocused(true);
      return () => chat.setScreenFocused(false);
    }, [chat]),
  );
}
