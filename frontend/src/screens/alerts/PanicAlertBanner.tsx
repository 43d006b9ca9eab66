import type { ReactElement } from 'react';

import { AlertBanner } from '../../components/alerts/AlertBanner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAlertTime, useInboxEntries } from '../../hooks/useNotifications';
import { usePanicStage } from '../../hooks/usePanic';
import { selectBannerNotifications } from '../../utils/notifications';

/** The most urgent active alert. It is not a button during the countdown, so Cancel stays visible. */
export function PanicAlertBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const isCountdown = usePanicStage().name === 'countdown';
  const now = useAlertTime();
  const [notification] = selectBannerNotifications(useInboxEntries(), now);
  if (!notification) return null;

  const openDetail = (): void =>
    navigation.navigate('NotificationDetail', { notificationId: notification.id });
  return (
    <AlertBanner
      notification={notification}
      now={now}
      onPress={isCountdown ? undefined : openDetail}
    />
  );
}
