import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAlertTitle, getStatusLabel, SEVERITY_LABELS } from './alertLabels';
import { spacing } from '../../theme';
import type { InboxEntry } from '../../types/notifications';
import { formatDayAndTime } from '../../utils/time';
import { AppText, StatusPill, SurfaceCard } from '../common';

interface AlertSummaryCardProps {
  entry: InboxEntry;
  now: number;
}

const MIN_REPORTED_DELAY_MS = 60_000;

/** The header card of an alert's detail screen. */
export function AlertSummaryCard({ entry, now }: AlertSummaryCardProps): ReactElement {
  const { notification } = entry;
  const sentTime = formatDayAndTime(notification.sentAt, now);
  const receivedTime = formatDayAndTime(entry.receivedAt, now);
  const isLate =
    Date.parse(entry.receivedAt) - Date.parse(notification.sentAt) >= MIN_REPORTED_DELAY_MS;
  return (
    <SurfaceCard>
      <View style={styles.pills}>
        <StatusPill {...SEVERITY_LABELS[notification.severity]} />
        <StatusPill {...getStatusLabel(notification, now)} />
      </View>
      <AppText variant="title">{formatAlertTitle(notification)}</AppText>
      <AppText variant="bodySmall" tone="secondary">
        Site Security · {sentTime}
        {isLate && `\nReceived · ${receivedTime}`}
      </AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.xs },
});
