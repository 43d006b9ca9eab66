import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextLink } from './TextLink';
import { describeRefusal, STATUS_TEXTS } from './tipTexts';
import { spacing, type ThemeColors, useAppTheme } from '../../theme';
import type { TipReplyView } from '../../types/tips';
import { formatDayAndTime } from '../../utils/time';
import { AppText } from '../common';

interface ReplyBubbleProps {
  reply: TipReplyView;
  now: number;
  /** Offered for a refused reply. */
  onDelete: () => void;
}

function getBubbleColors(
  { tones, card, border, text, onFill }: ThemeColors,
  { senderRole, status }: TipReplyView,
): { backgroundColor: string; borderColor: string; color: string } {
  if (senderRole !== 'user') return { backgroundColor: card, borderColor: border, color: text };
  if (status === 'sent')
    return { backgroundColor: tones.primary.fill, borderColor: tones.primary.fill, color: onFill };
  const { tint, foreground } = tones[STATUS_TEXTS[status].tone];
  return { backgroundColor: tint, borderColor: foreground, color: text };
}

function formatCaption(reply: TipReplyView, now: number): string {
  if (reply.refusalCode) return `Not sent. ${describeRefusal(reply.refusalCode)}`;
  if (reply.status !== 'sent') return STATUS_TEXTS[reply.status].label;
  const sender = reply.senderRole === 'user' ? 'You' : 'Security';
  return `${sender} · ${formatDayAndTime(reply.sentAt, now)}`;
}

export function ReplyBubble({ reply, now, onDelete }: ReplyBubbleProps): ReactElement {
  const { color, ...surfaceColors } = getBubbleColors(useAppTheme().colors, reply);
  const isOwn = reply.senderRole === 'user';
  return (
    <View style={[styles.reply, isOwn && styles.ownReply]}>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.staffBubble, surfaceColors]}>
        <AppText selectable style={{ color }}>
          {reply.text}
        </AppText>
      </View>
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
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: 20,
  },
  ownBubble: { borderBottomRightRadius: 6 },
  staffBubble: { borderBottomLeftRadius: 6 },
});
