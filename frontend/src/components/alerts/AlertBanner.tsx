import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAlertTitle, SEVERITY_LABELS } from './alertLabels';
import { spacing } from '../../theme';
import type { Notification } from '../../types/generated';
import { formatAge } from '../../utils/time';
import { AppText, Icon, IconCircle, SurfaceCard, useIsNarrowWindow } from '../common';

interface AlertBannerProps {
  notification: Notification;
  now: number;
  onPress?: () => void;
}

/** An active alert in brief: its title, then its latest message and that one's age. */
export function AlertBanner({ notification, now, onPress }: AlertBannerProps): ReactElement {
  const { label, tone, icon } = SEVERITY_LABELS[notification.severity];
  const title = formatAlertTitle(notification);
  const latestUpdate = notification.updates.at(-1);
  const message = latestUpdate?.body ?? notification.instructions ?? notification.body;
  const age = formatAge((latestUpdate ?? notification).sentAt, now);
  const capitalizedAge = age.charAt(0).toUpperCase() + age.slice(1);
  const isNarrow = useIsNarrowWindow();
  return (
    <SurfaceCard
      tone={tone}
      onPress={onPress}
      aria-label={onPress && `${label}. ${title}. ${age}. ${message}`}
      style={styles.card}
    >
      {!isNarrow && <IconCircle icon={icon} tone={tone} variant="filled" />}
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="detail" tone="secondary" numberOfLines={isNarrow ? 2 : 1}>
          {capitalizedAge} · {message}
        </AppText>
      </View>
      {onPress && <Icon name="chevron-right" />}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
