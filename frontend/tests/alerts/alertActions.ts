import { randomUUID } from 'node:crypto';

import type { PushMessage } from '../../src/adapters/push';
import type { Notification, Severity } from '../../src/types/generated';
import { advanceSeconds, api, getUserServices, runAction } from '../support/testApp';

export function buildTimestamp(minutesFromNow: number) {
  return new Date(Date.now() + minutesFromNow * 60_000).toISOString();
}

export async function advanceMinutes(minutes: number) {
  jest.setSystemTime(Date.now() + minutes * 60_000);
  await advanceSeconds(1);
}

export async function publishAlert(fields: Partial<Notification> = {}) {
  const alert = api.notifications.addNotification(fields);
  await runAction(() => api.emitEvent('alert:new', alert));
  return alert;
}

export async function emitUpdate(alert: Notification) {
  await runAction(() => api.emitEvent('alert:update', alert));
}

export function storeUpdate(alert: Notification, body: string, severity: Severity | null = null) {
  return api.notifications.updateNotification(alert, {
    severity: severity ?? alert.severity,
    updates: [...alert.updates, { id: randomUUID(), body, severity, sentAt: buildTimestamp(0) }],
  });
}

export function storeAllClear(alert: Notification, allClearMessage: string | null = null) {
  return api.notifications.updateNotification(alert, {
    endedAt: buildTimestamp(0),
    allClearMessage,
  });
}

export async function requestSync() {
  const { scope, notifications, checkIns } = getUserServices();
  await runAction(() => [notifications, checkIns].map((feature) => scope.syncFeature(feature)));
}

export function buildPush({
  id,
  title,
  body,
  severity,
  sentAt,
  silent,
  drill,
}: Notification): PushMessage {
  return {
    title: drill ? `DRILL: ${title}` : title,
    body,
    data: { kind: 'alert', id, severity, sentAt, silent, drill },
  };
}

export function buildUpdatePush(
  { id, title, silent, drill }: Notification,
  body: string,
): PushMessage {
  return { title: `Update: ${title}`, body, data: { kind: 'alert', id, silent, drill } };
}

export function listEntries() {
  return getUserServices().notifications.store.getState().entries;
}

export function listStoredAlerts() {
  return listEntries().map(({ notification }) => notification);
}

/** Requires a headless app, where no navigator consumes the requests. */
export function listRequestedScreens() {
  return getUserServices().scope.navigation.getState().requests;
}
