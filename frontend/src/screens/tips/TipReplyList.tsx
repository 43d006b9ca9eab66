import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '../../components/common';
import { ReplyBubble } from '../../components/tips/ReplyBubble';
import { useNow } from '../../hooks/useNow';
import { useUserServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import type { TipReplyView } from '../../types/tips';

interface TipReplyListProps {
  replies: TipReplyView[];
  /** Called when the list appears, and whenever it moves or grows. */
  onLayout: () => void;
}

export function TipReplyList({ replies, onLayout }: TipReplyListProps): ReactElement | null {
  const { tips } = useUserServices();
  const now = useNow(60_000);
  if (replies.length === 0) return null;
  return (
    <View style={styles.list} onLayout={onLayout}>
      <SectionLabel>Messages</SectionLabel>
      {replies.map((reply) => (
        <ReplyBubble
          key={reply.id}
          reply={reply}
          now={now}
          onDelete={() => void tips.discardAnswer(reply.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, marginTop: spacing.sm },
});
