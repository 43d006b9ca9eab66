import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAlertTitle, getStatusLabel, SEVERITY_LABELS } from './alertLabels';
import { fontFamilies, radii, spacing, useAppTheme } from '../../theme';
import type { Notification } from '../../types/generated';
import { isActiveNotification } from '../../utils/notifications';
import { formatDayAndTime } from '../../utils/time';
import { AppText, IconCircle, StatusPill, SurfaceCard } from '../common';

interface NotificationRowProps {
  notification: Notification;
  isRead: boolean;
  now: number;
  onPress: (notification: Notification) => void;
}

/** One alert in the history. */
export const NotificationRow = memo(function NotificationRow({
  notification,
  isRead,
  now,
  onPress,
}: NotificationRowProps): ReactElement {
  const { colors } = useAppTheme();
  const severity = SEVERITY_LABELS[notification.severity];
  const status = getStatusLabel(notification, now);
  const title = formatAlertTitle(notification);
  const time = formatDayAndTime(notification.sentAt, now);
  const summary = [title, severity.label, status.label, time, notification.body].join('. ');
  return (
    <SurfaceCard
      aria-label={isRead ? summary : `Unread. ${summary}`}
      onPress={() => onPress(notification)}
      style={styles.card}
    >
      <IconCircle
        icon={severity.icon}
        tone={severity.tone}
        variant={isActiveNotification(notification, now) ? 'filled' : 'tinted'}
      />
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText variant="section" tone={severity.tone}>
            {severity.label}
          </AppText>
          {!isRead && (
            <View
              style={[styles.unreadDot, { backgroundColor: colors.tones.primary.foreground }]}
            />
          )}
        </View>
        <AppText variant="rowTitle" numberOfLines={2} style={!isRead && styles.unreadTitle}>
          {title}
        </AppText>
        <AppText variant="bodySmall" tone="secondary" numberOfLines={2}>
          {notification.body}
        </AppText>
        <View style={[styles.line, styles.footer]}>
          <AppText variant="detail" tone="secondary">
            {time}
          </AppText>
          <StatusPill {...status} />
        </View>
      </View>
    </SurfaceCard>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.md },
  text: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  footer: { marginTop: spacing.xs },
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill },
  unreadTitle: { fontFamily: fontFamilies.extraBold },
});
