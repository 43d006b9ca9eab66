import { randomUUID } from 'node:crypto';

import type { CheckIn, CheckInRequest, Notification } from '../../../frontend/src/types/generated';
import type { FakeApiContext } from '../context';
import { createDateHeaderSetter } from '../dateHeader';

const DEFAULT_LIFETIME_MS = 24 * 3_600_000;

export interface NotificationControls {
  /** The user's answers, by notification id. */
  checkIns: Map<string, CheckIn>;
  /** The server's time minus the device's time. */
  clockOffsetMs: number;
  /** Stores an alert, by default an audible emergency. Emits nothing. */
  addNotification(fields?: Partial<Notification>): Notification;
  /** Stores the next version of an alert and returns it. Emits nothing. */
  updateNotification(previous: Notification, changes: Partial<Notification>): Notification;
}

export function mountNotificationRoutes({ router }: FakeApiContext): NotificationControls {
  const notifications = new Map<string, Notification>();
  const getServerDate = (): Date => new Date(Date.now() + controls.clockOffsetMs);

  function storeNotification(notification: Notification): Notification {
    notifications.set(notification.id, notification);
    return notification;
  }

  const controls: NotificationControls = {
    checkIns: new Map(),
    clockOffsetMs: 0,
    addNotification: (fields) =>
      storeNotification({
        id: randomUUID(),
        version: 1,
        title: 'Fire in the Warehouse',
        body: 'Smoke has been seen in bay 2.',
        severity: 'emergency',
        instructions: null,
        silent: false,
        drill: false,
        checkInRequested: false,
        planId: null,
        assemblyPointId: null,
        sentAt: getServerDate().toISOString(),
        expiresAt: new Date(getServerDate().getTime() + DEFAULT_LIFETIME_MS).toISOString(),
        endedAt: null,
        allClearMessage: null,
        updates: [],
        ...fields,
      }),
    updateNotification: (previous, changes) =>
      storeNotification({ ...previous, ...changes, version: previous.version + 1 }),
  };

  router.get(
    '/notifications',
    createDateHeaderSetter(() => getServerDate().getTime()),
    (_request, response) => {
      response.json({ items: [...notifications.values()].reverse() });
    },
  );
  router.put('/notifications/:id/check-in', ({ params, body }, response) => {
    const { status, answeredAt }: CheckInRequest = body;
    const checkIn: CheckIn = {
      notificationId: params.id,
      status,
      answeredAt: answeredAt ?? getServerDate().toISOString(),
      recordedBy: null,
    };
    controls.checkIns.set(params.id, checkIn);
    response.json(checkIn);
  });
  router.get('/me/check-ins', (_request, response) =>
    response.json({ items: [...controls.checkIns.values()] }),
  );
  return controls;
}
