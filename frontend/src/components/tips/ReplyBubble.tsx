import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextLink } from './TextLink';
import { describeRefusal, STATUS_TEXTS } from './tipTexts';
import { spacing } from '../../theme';
import type { TipReplyView } from '../../types/tips';
import { formatDayAndTime } from '../../utils/time';
import { type BubbleVariant, ChatBubble } from '../chat/ChatBubble';
import { AppText } from '../common';

interface ReplyBubbleProps {
  reply: TipReplyView;
  now: number;
  /** Offered for a refused reply. */
  onDelete: () => void;
}

function getBubbleVariant({ senderRole, status }: TipReplyView): BubbleVariant {
  if (senderRole !== 'user') return 'incoming';
  if (status === 'sent') return 'outgoing';
  return status === 'refused' ? 'failed' : 'pending';
}

function formatCaption(reply: TipReplyView, now: number): string {
  if (reply.refusalCode) return `Not sent. ${describeRefusal(reply.refusalCode)}`;
  if (reply.status !== 'sent') return STATUS_TEXTS[reply.status].label;
  const sender = reply.senderRole === 'user' ? 'You' : 'Security';
  return `${sender} · ${formatDayAndTime(reply.sentAt, now)}`;
}

export function ReplyBubble({ reply, now, onDelete }: ReplyBubbleProps): ReactElement {
  const variant = getBubbleVariant(reply);
  const isOwn = reply.senderRole === 'user';
  return (
    <View style={[styles.reply, isOwn && styles.ownReply]}>
      <ChatBubble variant={variant}>
        <AppText selectable tone={variant === 'outgoing' ? 'onFill' : 'default'}>
          {reply.text}
        </AppText>
      </ChatBubble>
      <AppText
        variant="detail"
        tone={reply.status === 'sent' ? 'secondary' : STATUS_TEXTS[reply.status].tone}
        align={isOwn ? 'right' : 'left'}
      >
        {formatCaption(reply, now)}
      </AppText>
      {reply.status === 'refused' && <TextLink label="Delete reply" onPress={onDelete} />}
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { alignItems: 'flex-start', gap: spacing.xs },
  ownReply: { alignItems: 'flex-end' },
});
