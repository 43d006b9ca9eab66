import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type BubbleVariant, ChatBubble } from './ChatBubble';
import { MessageStatus, type MessageStatusProps } from './MessageStatus';
import { spacing } from '../../theme';
import type { ChatItem } from '../../types/chat';
import { AppText, StatusPill } from '../common';

interface MessageRowProps extends MessageStatusProps {
  /** Set on the first message of a day. */
  dayLabel: string | null;
}

const BUBBLE_VARIANTS: Record<ChatItem['status'], BubbleVariant> = {
  received: 'incoming',
  sent: 'outgoing',
  read: 'outgoing',
  sending: 'pending',
  failed: 'failed',
  retrying: 'failed',
  refused: 'failed',
};

export function MessageRow({ item, dayLabel, onRetry, onEdit }: MessageRowProps): ReactElement {
  const variant = BUBBLE_VARIANTS[item.status];
  const senderName = variant === 'incoming' ? 'Dispatch' : 'You';
  return (
    <View style={styles.row}>
      {dayLabel !== null && (
        <AppText role="heading" variant="detail" tone="secondary" style={styles.separator}>
          {dayLabel}
        </AppText>
      )}
      <View accessible role="group" aria-label={`${senderName}: ${item.text}`}>
        <ChatBubble variant={variant}>
          <AppText selectable tone={variant === 'outgoing' ? 'onFill' : 'default'}>
            {item.text}
          </AppText>
        </ChatBubble>
      </View>
      <MessageStatus item={item} onRetry={onRetry} onEdit={onEdit} />
      {'isThreadEnd' in item && item.isThreadEnd && (
        <StatusPill
          icon="check"
          label="Chat closed. You can write again."
          style={styles.separator}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
  separator: { alignSelf: 'center', marginVertical: spacing.sm },
});
