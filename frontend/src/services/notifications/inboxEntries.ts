import type { PushMessage } from '../../adapters/push';
import type { InboxState } from '../../store/notificationStore';
import type { Notification } from '../../types/generated';
import type { InboxEntry } from '../../types/notifications';
import {
  isActiveNotification,
  isPushPreview,
  PUSH_PREVIEW_VERSION,
} from '../../utils/notifications';

const MAX_ENTRY_COUNT = 500;
/** The server's default. A push does not carry `expiresAt`. */
const DEFAULT_LIFETIME_MS = 24 * 3_600_000;

/** Merges `notifications` by id and `version`. Unchanged entries keep their identity. */
export function mergeNotifications(
  { entries, hasSynced }: InboxState,
  notifications: Notification[],
  now: number,
): InboxEntry[] {
  const entriesById = new Map(entries.map((entry) => [entry.notification.id, entry]));
  for (const notification of notifications) {
    const entry = entriesById.get(notification.id);
    entriesById.set(
      notification.id,
      entry ? updateEntry(entry, notification) : createEntry(notification, hasSynced, now),
    );
  }
  return [...entriesById.values()]
    .sort(
      (first, second) =>
        Date.parse(second.notification.sentAt) - Date.parse(first.notification.sentAt),
    )
    .slice(0, MAX_ENTRY_COUNT);
}

/** Returns the alert as far as `message` proves it. The text of `stored` is never replaced. */
export function applyPush(
  message: PushMessage,
  stored: Notification | undefined,
  now: number,
): Notification {
  if (!stored) return buildPushPreview(message, now);
  // A push has no version, so it may be older than a stored change of severity.
  const hasOriginalSeverity = stored.updates.every(({ severity }) => severity === null);
  const isRaised = hasOriginalSeverity && message.data.severity === 'emergency';
  return isRaised ? { ...stored, severity: 'emergency' } : stored;
}

/** Tells whether `message` says something that the entry does not already show. */
export function hasNewText(
  { notification, unsyncedPushes }: InboxEntry,
  message: PushMessage,
): boolean {
  if (notification.endedAt !== null) return false;
  const texts = [notification, ...notification.updates, ...unsyncedPushes];
  return texts.every(({ body }) => body !== message.body);
}

function createEntry(notification: Notification, hasSynced: boolean, now: number): InboxEntry {
  return {
    notification,
    receivedAt: new Date(now).toISOString(),
    // Alerts that were over before sign-in are not news.
    isRead: !hasSynced && !isActiveNotification(notification, now),
    pendingAnnouncement: notification.severity === 'emergency' ? 'alarm' : null,
    unsyncedPushes: [],
  };
}

function updateEntry(entry: InboxEntry, notification: Notification): InboxEntry {
  const stored = entry.notification;
  if (notification.version < stored.version) return entry;
  if (isRaisedToEmergency(stored, notification)) {
    return { ...entry, notification, isRead: false, pendingAnnouncement: 'alarm' };
  }
  if (notification.version === stored.version) return entry;
  return { ...entry, notification, isRead: false };
}

function isRaisedToEmergency(stored: Notification, current: Notification): boolean {
  if (current.severity !== 'emergency') return false;
  if (stored.severity !== 'emergency') return true;
  if (isPushPreview(stored)) return false;
  // The severity was lowered and raised again between two syncs.
  return current.updates
    .slice(stored.updates.length)
    .some(({ severity }) => severity === 'info' || severity === 'warning');
}

function buildPushPreview({ title, body, data }: PushMessage, now: number): Notification {
  const sentAt = data.sentAt ?? new Date(now).toISOString();
  return {
    id: data.id,
    version: PUSH_PREVIEW_VERSION,
    // The screens add their own drill label.
    title: data.drill ? title.replace(/^DRILL: /, '') : title,
    body,
    severity: data.severity ?? 'info',
    instructions: null,
    silent: data.silent ?? false,
    drill: data.drill ?? false,
    checkInRequested: false,
    planId: null,
    assemblyPointId: null,
    sentAt,
    expiresAt: new Date(Date.parse(sentAt) + DEFAULT_LIFETIME_MS).toISOString(),
    endedAt: null,
    allClearMessage: null,
    updates: [],
  };
}
