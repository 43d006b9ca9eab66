import type { ReactElement } from 'react';

import { AlertLinks } from './AlertLinks';
import { MissingAlertScreen } from './MissingAlertScreen';
import { useCheckInSlots } from './useCheckInSlots';
import { AlertContent } from '../../components/alerts/AlertContent';
import { AlertSummaryCard } from '../../components/alerts/AlertSummaryCard';
import { ScreenLayout } from '../../components/common';
import { useAlertTime, useDisplayedEntry } from '../../hooks/useNotifications';
import type { ScreenProps } from '../../types/navigation';
import { AppHeader } from '../shared/AppHeader';

export function NotificationDetailScreen({
  route,
}: ScreenProps<'NotificationDetail'>): ReactElement {
  const entry = useDisplayedEntry(route.params.notificationId);
  const checkInSlots = useCheckInSlots(entry);
  const now = useAlertTime();
  if (!entry) return <MissingAlertScreen />;

  return (
    <ScreenLayout header={<AppHeader title="Alert" />} footer={checkInSlots.footer}>
      <AlertSummaryCard entry={entry} now={now} />
      <AlertContent entry={entry} now={now}>
        {checkInSlots.inline}
        <AlertLinks notification={entry.notification} />
      </AlertContent>
    </ScreenLayout>
  );
}
