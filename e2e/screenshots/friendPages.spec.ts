import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import type {
  FriendWalk,
  LocationShare,
  PanicEvent,
  PingParentType,
} from '../../frontend/src/types/generated';
import type { Coordinates } from '../../frontend/src/types/geo';
import { expect, test } from '../fixtures';
import type { ApiClient } from '../support/ApiClient';
import { answerInvitation, SOUTH_GATE } from '../support/friendFlows';

const FRIEND_PHONE = '+447700900123';
const DESKTOP = { width: 1280, height: 800 };
const ROUTE = [
  { lat: 52.2057, lng: 0.1211 },
  { lat: 52.2057, lng: 0.1218 },
  { lat: 52.2048, lng: 0.1218 },
];

let api: ApiClient;

test.beforeEach(async ({ signInOverHttp }) => {
  ({ api } = await signInOverHttp('sam'));
});

function createWalk(): Promise<FriendWalk> {
  return api.post('/walks', { id: randomUUID(), channel: 'sms', friendContact: FRIEND_PHONE });
}

async function sendPings(parentType: PingParentType, parentId: string, route: Coordinates[]) {
  const pings = route.map((position, index) => ({
    ...position,
    id: randomUUID(),
    accuracyM: 12,
    at: new Date(Date.now() - (route.length - 1 - index) * 10).toISOString(),
  }));
  await api.post('/pings', { parentType, parentId, pings, batteryLevel: 0.64 });
}

function waitForText(page: Page, text: string): Promise<void> {
  return expect(page.locator('#view').getByText(text)).toBeVisible();
}

async function startWalk(page: Page): Promise<string> {
  const { id, url } = await createWalk();
  await answerInvitation(page, url, 'Accept');
  await waitForText(page, 'to set off');
  await api.post(`/walks/${id}/start`, {
    destLabel: 'South Gate',
    destLat: SOUTH_GATE.lat,
    destLng: SOUTH_GATE.lng,
  });
  await waitForText(page, 'No position yet.');
  return id;
}

test('an invitation', async ({ page, stack, captureScreen }) => {
  await page.goto((await createWalk()).url);
  await captureScreen('friend-invited');
  await page.getByRole('button', { name: 'Decline' }).click();
  await waitForText(page, 'You declined');
  await captureScreen('friend-declined');

  const { id, url } = await createWalk();
  await answerInvitation(page, url, 'Accept');
  await waitForText(page, 'to set off');
  await captureScreen('friend-accepted');
  await api.post(`/walks/${id}/end`);
  await waitForText(page, 'cancelled this walk');
  await captureScreen('friend-cancelled');

  await page.goto((await createWalk()).url);
  await stack.advanceClock(15 * 60);
  await waitForText(page, 'has expired');
  await captureScreen('friend-expired');
});

test('a walk that arrives', async ({ page, context, stack, captureScreen }) => {
  const walkId = await startWalk(page);
  await captureScreen('friend-no-position');
  await sendPings('walk', walkId, ROUTE);
  await waitForText(page, '179 m');
  await captureScreen('friend-live');

  await context.setOffline(true);
  await waitForText(page, 'This page is offline.');
  await captureScreen('friend-viewer-offline');
  await context.setOffline(false);
  await stack.advanceClock(4 * 60);
  await waitForText(page, 'Signal lost.');
  await captureScreen('friend-signal-lost');
  await api.post(`/walks/${walkId}/arrive`);
  await waitForText(page, 'has arrived');
  await captureScreen('friend-arrived');
});

test('a walk on a desktop', async ({ page }) => {
  await page.setViewportSize(DESKTOP);
  await sendPings('walk', await startWalk(page), ROUTE);
  await waitForText(page, '179 m');
  await expect(page.locator('#map').getByText('Warehouse')).toBeVisible();
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots/friend-live.desktop.png') });
});

test('an alerted walk', async ({ page, dispatch, captureScreen }) => {
  const walkId = await startWalk(page);
  await sendPings('walk', walkId, ROUTE);
  await waitForText(page, '179 m');
  await page.getByRole('button', { name: 'Alert security' }).click();
  await captureScreen('friend-alert-dialog');
  await page.getByRole('button', { name: 'Yes, send alert' }).click();
  await waitForText(page, 'Security alerted.');
  await captureScreen('friend-alerted');

  const panic = await api.get<PanicEvent>('/panics/current');
  await dispatch.post(`/console/panics/${panic.id}/acknowledge`);
  await waitForText(page, 'Security has acknowledged.');
  await captureScreen('friend-acknowledged');
  await api.post(`/walks/${walkId}/end`);
  await waitForText(page, 'ended without arrival');
  await captureScreen('friend-ended');
});

test('a share', async ({ page, captureScreen }) => {
  const { id, url } = await api.post<LocationShare>('/shares', {
    id: randomUUID(),
    channel: 'sms',
    recipient: FRIEND_PHONE,
    durationMinutes: 60,
  });
  await page.goto(url);
  await sendPings('share', id, ROUTE);
  await waitForText(page, 'accurate to');
  await captureScreen('friend-share');
  await sendPings('share', id, [{ lat: 52.22, lng: 0.15 }]);
  await waitForText(page, 'Open in maps');
  await captureScreen('friend-off-site');
  await api.post(`/shares/${id}/revoke`);
  await waitForText(page, 'Link expired');
  await captureScreen('friend-link-expired');
});
