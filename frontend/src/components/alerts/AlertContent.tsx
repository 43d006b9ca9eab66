import type { ReactElement, ReactNode } from 'react';

import { SEVERITY_LABELS } from './alertLabels';
import { AlertMessageCard } from './AlertMessageCard';
import { AlertNotices } from './AlertNotices';
import type { NotificationUpdate } from '../../types/generated';
import type { InboxEntry, NotificationStatus } from '../../types/notifications';
import { getNotificationStatus } from '../../utils/notifications';
import { formatDayAndTime } from '../../utils/time';
import { Announcement } from '../common';

interface AlertContentProps {
  entry: InboxEntry;
  now: number;
  /** Controls shown directly below the instructions. */
  children: ReactNode;
}

const INSTRUCTION_LABELS: Record<NotificationStatus, string> = {
  active: 'What to do',
  ended: 'Earlier instructions',
  expired: 'Last instructions',
};

/** The cards of an alert: the latest news, then what to do, then the earlier messages. */
export function AlertContent({ entry, now, children }: AlertContentProps): ReactElement {
  const { notification, unsyncedPushes } = entry;
  const { body, instructions, endedAt } = notification;
  const status = getNotificationStatus(notification, now);
  const isActive = status === 'active';
  const allClearMessage = notification.allClearMessage ?? 'This alert has ended.';
  const [latestUpdate, ...earlierUpdates] = [...notification.updates].reverse();

  function renderUpdate(update: NotificationUpdate): ReactElement {
    const isCurrent = isActive && update === latestUpdate;
    return (
      <AlertMessageCard
        key={update.id}
        label={update.severity ? `Changed to ${SEVERITY_LABELS[update.severity].label}` : 'Update'}
        message={update.body}
        time={formatDayAndTime(update.sentAt, now)}
        tone={isCurrent ? 'primary' : undefined}
        isProminent={isCurrent}
      />
    );
  }

  return (
    <>
      <Announcement message={endedAt ? `All clear. ${allClearMessage}` : latestUpdate?.body} />
      <AlertNotices notification={notification} now={now} />
      {[...unsyncedPushes].reverse().map((push) => (
        <AlertMessageCard
          key={push.body}
          label={push.title}
          message={push.body}
          time="From a notification"
          tone="primary"
        />
      ))}
      {endedAt !== null && (
        <AlertMessageCard
          label="All clear"
          message={allClearMessage}
          time={formatDayAndTime(endedAt, now)}
          tone="success"
          isProminent
        />
      )}
      {latestUpdate && renderUpdate(latestUpdate)}
      {instructions ? (
        <AlertMessageCard
          label={INSTRUCTION_LABELS[status]}
          message={instructions}
          isProminent={isActive}
        />
      ) : (
        <AlertMessageCard label="Message" message={body} isProminent={isActive} />
      )}
      {children}
      {earlierUpdates.map(renderUpdate)}
      {instructions ? <AlertMessageCard label="Message" message={body} /> : null}
    </>
  );
}
