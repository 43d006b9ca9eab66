import type { ReactElement } from 'react';

import { AlertLinks } from './AlertLinks';
import { MissingAlertScreen } from './MissingAlertScreen';
import { useCheckInSlots } from './useCheckInSlots';
import { AlertContent } from '../../components/alerts/AlertContent';
import {
  type AlertLabel,
  DRILL_LABEL,
  formatAlertTitle,
  SEVERITY_LABELS,
  STATUS_LABELS,
} from '../../components/alerts/alertLabels';
import { AlertTopBar } from '../../components/alerts/AlertTopBar';
import {
  ActionButton,
  Announcement,
  AppText,
  EmergencyLayout,
  useIsCompactWindow,
} from '../../components/common';
import { useAlertAlarm, useAlertTime, useDisplayedEntry } from '../../hooks/useNotifications';
import { usePanicPress } from '../../hooks/usePanic';
import { useAppServices } from '../../hooks/useServices';
import type { EmergencyStage } from '../../theme';
import type { Notification } from '../../types/generated';
import type { ScreenProps } from '../../types/navigation';
import { getNotificationStatus } from '../../utils/notifications';
import { formatDayAndTime } from '../../utils/time';

/** A longer title uses smaller type, so that the instructions stay on screen. */
const MAX_DISPLAY_TITLE_LENGTH = 48;

function getAppearance(
  notification: Notification,
  now: number,
): AlertLabel & { stage: EmergencyStage } {
  const { severity, drill } = notification;
  switch (getNotificationStatus(notification, now)) {
    case 'ended':
      return { ...STATUS_LABELS.ended, stage: 'allClear' };
    case 'expired':
      return { ...STATUS_LABELS.expired, stage: 'expired' };
    case 'active':
      return {
        ...(drill ? DRILL_LABEL : SEVERITY_LABELS[severity]),
        stage: severity === 'emergency' ? 'live' : 'queued',
      };
  }
}

export function EmergencyAlertScreen({
  navigation,
  route,
}: ScreenProps<'EmergencyAlert'>): ReactElement {
  const { notificationId } = route.params;
  const { alarm } = useAppServices();
  const entry = useDisplayedEntry(notificationId);
  const isAlarmSounding = useAlertAlarm(notificationId);
  const checkInSlots = useCheckInSlots(entry);
  const isCompact = useIsCompactWindow();
  const now = useAlertTime();
  const pressPanic = usePanicPress();
  if (!entry) return <MissingAlertScreen />;

  const { notification } = entry;
  const { stage, label, icon } = getAppearance(notification, now);
  const title = formatAlertTitle(notification);

  const topBar = (
    <AlertTopBar label={label} icon={icon} onPanic={pressPanic} onClose={navigation.goBack} />
  );
  const head = (
    <>
      <Announcement message={`${label}. ${notification.title}`} />
      <AppText
        variant={isCompact || title.length > MAX_DISPLAY_TITLE_LENGTH ? 'header' : 'display'}
        tone="onFill"
      >
        {title}
      </AppText>
      <AppText variant={isCompact ? 'detail' : 'body'} tone="onFill">
        Site Security · {formatDayAndTime(notification.sentAt, now)}
      </AppText>
    </>
  );
  const footer = (isAlarmSounding || checkInSlots.footer) && (
    <>
      {isAlarmSounding && (
        <ActionButton
          tone="neutral"
          icon="volume-off"
          label="Stop alarm"
          onPress={() => alarm.stopAlarm()}
        />
      )}
      {checkInSlots.footer}
    </>
  );

  return (
    // The key resets the scroll position when another emergency replaces this one.
    <EmergencyLayout key={notificationId} stage={stage} topBar={topBar} head={head} footer={footer}>
      <AlertContent entry={entry} now={now}>
        {checkInSlots.inline}
        <AlertLinks notification={notification} />
      </AlertContent>
    </EmergencyLayout>
  );
}
