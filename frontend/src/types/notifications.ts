import type { CheckIn, CheckInStatus, Notification } from './generated';

/** `expired` is not an all-clear: only `ended` means that dispatch gave one. */
export type NotificationStatus = 'active' | 'ended' | 'expired';

/** The text of a push about a stored alert. It is shown separately until the next sync. */
export interface UnsyncedPush {
  title: string;
  body: string;
  receivedAt: string;
}

/** An alert, and this phone's state for it. */
export interface InboxEntry {
  notification: Notification;
  receivedAt: string;
  isRead: boolean;
  /** What an unseen emergency still requires: the alarm with its screen, or the screen alone. */
  pendingAnnouncement: 'alarm' | 'screen' | null;
  unsyncedPushes: UnsyncedPush[];
}

/** The user's latest answer, and whether the server has it. */
export type CheckInProgress =
  | { delivery: 'sending' | 'queued' | 'refused'; status: CheckInStatus }
  | ({ delivery: 'delivered' } & CheckIn);
