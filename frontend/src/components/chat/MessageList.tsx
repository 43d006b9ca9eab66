import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { type ReactElement, useEffect, useRef } from 'react';

import { MessageRow } from './MessageRow';
import type { ChatItem } from '../../types/chat';
import { formatDayLabel } from '../../utils/time';
import { Announcement } from '../common';

interface MessageListProps {
  /** Oldest first. */
  items: ChatItem[];
  now: number;
  header: ReactElement | null;
  onStartReached: () => void;
  onRetry: () => void;
  onEdit: (item: ChatItem) => void;
}

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

function getItemTime(item: ChatItem, now: number): number {
  return 'sentAt' in item ? item.sentAt : now;
}

function getDayLabel(
  item: ChatItem,
  previousItem: ChatItem | undefined,
  now: number,
): string | null {
  const itemTime = getItemTime(item, now);
  if (previousItem && isSameDay(getItemTime(previousItem, now), itemTime)) return null;
  return formatDayLabel(itemTime, now);
}

export function MessageList({
  items,
  now,
  header,
  onStartReached,
  onRetry,
  onEdit,
}: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<ChatItem>>(null);
  const lastItem = items.at(-1);
  const lastId = lastItem?.id;
  const shownIdRef = useRef(lastId);

  // Dispatch is told that a reply was read, so it must come into view at any scroll position.
  useEffect(() => {
    if (shownIdRef.current !== lastId) listRef.current?.scrollToEnd({ animated: false });
    shownIdRef.current = lastId;
  }, [lastId]);

  return (
    <>
      {lastItem?.status === 'received' && <Announcement message={`Dispatch: ${lastItem.text}`} />}
      <FlashList
        ref={listRef}
        role="group"
        aria-label="Messages"
        tabIndex={0}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <MessageRow
            item={item}
            dayLabel={getDayLabel(item, items[index - 1], now)}
            onRetry={onRetry}
            onEdit={() => onEdit(item)}
          />
        )}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={onStartReached}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}
