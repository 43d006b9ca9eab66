import type { ReactElement } from 'react';

import { AlertBanner } from '../../components/alerts/AlertBanner';
import { useAlertOpener, useAlertTime, useInboxEntries } from '../../hooks/useNotifications';
import { selectBannerNotifications } from '../../utils/notifications';

/** The active alerts on Home. */
export function ActiveAlertBanners(): ReactElement[] {
  const now = useAlertTime();
  const openAlert = useAlertOpener();
  return selectBannerNotifications(useInboxEntries(), now).map((notification) => (
    <AlertBanner
      key={notification.id}
      notification={notification}
      now={now}
      onPress={() => openAlert(notification)}
    />
  ));
}
