import { expect, test } from './support/friendFixtures';
import {
  alertSecurity,
  answerInvitation,
  inviteFriend,
  MIDWAY_POSITION,
  SOUTH_GATE,
  startWatchedWalk,
  submitInvitation,
} from './support/friendFlows';
import type { ConsoleWalkPage, PanicEvent } from '../frontend/src/types/generated';

test.beforeEach(async ({ phone }) => {
  await phone.launchSignedIn();
});

test('acceptance check 5: walk accepted', async ({ phone, page, friendPage }) => {
  await answerInvitation(friendPage, await inviteFriend(phone), 'Accept');
  await expect(phone.getText('Where to?')).toBeVisible();

  const searchResponse = page.waitForResponse(/\/places\?q=south/);
  await page.getByRole('searchbox').fill('south ga');
  expect((await searchResponse).ok()).toBe(true);
  await phone.pressButton(/^South Gate/);
  await phone.pressButton('Start walk');
  await expect(friendPage.locator('#distance-left')).toHaveText('235 m');
  await expect(phone.getText('Your friend can see your walk')).toBeVisible();

  await phone.setPosition(MIDWAY_POSITION);
  await expect(friendPage.locator('#distance-left')).toHaveText('135 m');
  await expect(friendPage.locator('path.trail')).toHaveAttribute('d', /L/);
});

test('acceptance check 6: walk expiry', async ({ phone, stack, dispatch }) => {
  const expiredLink = await inviteFriend(phone);

  await stack.advanceClock(15 * 60);

  await expect(phone.getText('Expired')).toBeVisible();
  const { items } = await dispatch.get<ConsoleWalkPage>('/console/walks');
  expect(items).toMatchObject([{ state: 'expired' }]);
  await phone.pressButton('Retry');
  expect(await submitInvitation(phone)).not.toBe(expiredLink);
});

test('acceptance check 7: walk auto-arrival', async ({ phone, page, friendPage }) => {
  await startWatchedWalk(phone, friendPage);

  await phone.setPosition({ ...SOUTH_GATE, lat: SOUTH_GATE.lat + 0.0004 });

  await expect(friendPage.getByRole('heading', { name: /has arrived/ })).toBeVisible();
  await expect(phone.getText('You’ve arrived')).toBeVisible();
  await expect.poll(() => page.evaluate(() => device.location.isTracking())).toBe(false);
});

test('a friend’s alert reaches dispatch and the phone', async ({ phone, friendPage, dispatch }) => {
  const socket = await dispatch.connectSocket();
  await startWatchedWalk(phone, friendPage);

  await alertSecurity(friendPage);

  const event = await socket.waitForEvent<PanicEvent>('panic:new');
  expect(event).toMatchObject({ triggers: [{ source: 'friend' }], lastLat: 52.2053 });
  await expect(phone.getButton('I’m safe')).toBeVisible();
});

test('Arrived pressed offline reaches the friend on reconnect', async ({ phone, friendPage }) => {
  await startWatchedWalk(phone, friendPage);
  await phone.setAirplaneMode(true);
  await phone.pressButton('Arrived');
  await expect(phone.getText('Your friend hasn’t been told yet')).toBeVisible();

  await phone.setAirplaneMode(false);

  await expect(friendPage.getByRole('heading', { name: /has arrived/ })).toBeVisible();
});

test('a friend page requests no other host', async ({ phone, friendPage, stack }) => {
  const origins = new Set<string>();
  friendPage.on('request', (request) => origins.add(new URL(request.url()).origin));

  await startWatchedWalk(phone, friendPage);
  await expect(friendPage.locator('#map').getByText('Warehouse')).toBeAttached();

  expect([...origins]).toEqual([stack.apiUrl]);
});
