import type { CheckIn, CheckInStatus } from '../types/generated';
import type { InboxEntry } from '../types/notifications';

export interface InboxState {
  /** Newest first. */
  entries: InboxEntry[];
  etag: string | null;
  /** Whether the feed has been downloaded since sign-in. */
  hasSynced: boolean;
}

export const INITIAL_INBOX_STATE: InboxState = { entries: [], etag: null, hasSynced: false };

export interface CheckInState {
  /** The answers that the server has confirmed, by notification id. */
  answers: Record<string, CheckIn>;
  /** Whether the answers have been downloaded since sign-in. */
  hasSynced: boolean;
}

export const INITIAL_CHECK_IN_STATE: CheckInState = { answers: {}, hasSynced: false };

export interface QueuedCheckIn {
  notificationId: string;
  status: CheckInStatus;
  /** The time of the tap. The server identifies a replay by it. */
  answeredAt: string;
}
