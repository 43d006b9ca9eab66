import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../../theme';
import type { ChatItem } from '../../types/chat';
import { formatClockTime } from '../../utils/time';
import { Announcement, AppText, PressableScale } from '../common';

export interface MessageStatusProps {
  item: ChatItem;
  onRetry: () => void;
  /** Offered for a refused message, which a retry cannot deliver. */
  onEdit: () => void;
}

function formatStatus(item: ChatItem): string {
  switch (item.status) {
    case 'received':
      return formatClockTime(item.sentAt);
    case 'sent':
      return `${formatClockTime(item.sentAt)} · Sent`;
    case 'read':
      return `${formatClockTime(item.sentAt)} · Read`;
    case 'sending':
      return 'Sending…';
    case 'failed':
    case 'retrying':
      return 'Not sent';
    case 'refused':
      return 'Can’t be sent as written';
  }
}

const ACTION_LABELS: Partial<Record<ChatItem['status'], string>> = {
  failed: 'Retry',
  retrying: 'Retrying…',
  refused: 'Edit',
};

/** The line below a bubble. It is a button when the message needs the user's attention. */
export function MessageStatus({ item, onRetry, onEdit }: MessageStatusProps): ReactElement {
  const statusText = formatStatus(item);
  const actionLabel = ACTION_LABELS[item.status];
  if (!actionLabel) {
    return (
      <AppText
        variant="detail"
        tone="secondary"
        style={item.status !== 'received' && styles.outgoing}
      >
        {statusText}
      </AppText>
    );
  }
  return (
    <PressableScale
      aria-label={`${statusText}. ${actionLabel}`}
      onPress={item.status === 'refused' ? onEdit : onRetry}
      style={[styles.outgoing, styles.button]}
    >
      <Announcement message={statusText} />
      <AppText variant="detail" tone="danger" align="right">
        {`${statusText} · `}
        <AppText variant="detailStrong" tone="danger">
          {actionLabel}
        </AppText>
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  outgoing: { alignSelf: 'flex-end' },
  // The touch target extends over the bubble, so that it adds little space below the text.
  button: {
    minHeight: sizes.touchTarget,
    marginTop: -sizes.touchTarget / 2,
    paddingTop: sizes.touchTarget / 2,
  },
});
