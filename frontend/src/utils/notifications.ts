import type { Notification } from '../types/generated';
import type { ScreenRequest } from '../types/navigation';
import type { InboxEntry, NotificationStatus } from '../types/notifications';

/** The `version` of an alert built from a push. The server's versions start at 1 and replace it. */
export const PUSH_PREVIEW_VERSION = 0;

export function isPushPreview({ version }: Notification): boolean {
  return version === PUSH_PREVIEW_VERSION;
}

export function getNotificationStatus(notification: Notification, now: number): NotificationStatus {
  if (notification.endedAt !== null) return 'ended';
  return now < Date.parse(notification.expiresAt) ? 'active' : 'expired';
}

export function isActiveNotification(notification: Notification, now: number): boolean {
  return getNotificationStatus(notification, now) === 'active';
}

export function isActiveEmergency(notification: Notification, now: number): boolean {
  return notification.severity === 'emergency' && isActiveNotification(notification, now);
}

export function findInboxEntry(entries: InboxEntry[], id: string): InboxEntry | undefined {
  return entries.find(({ notification }) => notification.id === id);
}

/** Returns every active emergency, then the latest active alert if it is not one of them. */
export function selectBannerNotifications(entries: InboxEntry[], now: number): Notification[] {
  const active = entries
    .map(({ notification }) => notification)
    .filter((notification) => isActiveNotification(notification, now));
  const emergencies = active.filter(({ severity }) => severity === 'emergency');
  return [...new Set([...emergencies, ...active.slice(0, 1)])];
}

export function buildAlertScreenRequest(notification: Notification, now: number): ScreenRequest {
  return {
    name: isActiveEmergency(notification, now) ? 'EmergencyAlert' : 'NotificationDetail',
    params: { notificationId: notification.id },
  };
}
