import type { ReactElement } from 'react';

import { DRILL_LABEL, STATUS_LABELS } from './alertLabels';
import type { Notification } from '../../types/generated';
import { getNotificationStatus, isActiveEmergency, isPushPreview } from '../../utils/notifications';
import { NoticeBanner } from '../common';

interface AlertNoticesProps {
  notification: Notification;
  now: number;
}

/** Says that an alert is a drill, is silent, is incomplete or has expired. */
export function AlertNotices({ notification, now }: AlertNoticesProps): ReactElement {
  const isPreview = isPushPreview(notification);
  const isExpired = !isPreview && getNotificationStatus(notification, now) === 'expired';
  return (
    <>
      {notification.drill && (
        <NoticeBanner
          tone="primary"
          icon={DRILL_LABEL.icon}
          title="This is a drill."
          message="It’s only a practice."
        />
      )}
      {notification.silent && isActiveEmergency(notification, now) && (
        <NoticeBanner
          tone="neutral"
          icon="volume-off"
          title="Silent alert."
          message="Mute your phone too."
        />
      )}
      {isPreview && (
        <NoticeBanner
          icon="cloud-download"
          title="The full alert hasn’t downloaded yet."
          message="It may have changed or ended."
        />
      )}
      {isExpired && notification.severity !== 'info' && (
        <NoticeBanner
          icon={STATUS_LABELS.expired.icon}
          title="This alert expired without an all-clear."
          message="If you’re not sure it’s safe, ask security."
        />
      )}
    </>
  );
}
