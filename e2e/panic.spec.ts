import { expect, test } from './fixtures';
import { listAccessibilityViolations } from './support/accessibility';
import { SMALL_PHONE } from './support/captureScreen';
import type { Dispatch } from './support/Dispatch';
import { applyTextScale } from './support/textScale';
import type { LocationPingPage, PanicEvent } from '../frontend/src/types/generated';

async function listPanics(dispatch: Dispatch): Promise<PanicEvent[]> {
  return (await dispatch.get<{ items: PanicEvent[] }>('/console/panics')).items;
}

async function listPingTimes(dispatch: Dispatch, panicId: string): Promise<number[]> {
  const { items } = await dispatch.get<LocationPingPage>(`/console/panics/${panicId}/pings`);
  return items.map(({ at }) => Date.parse(at));
}

test('acceptance check 1: silent panic cancel', async ({ phone, page, stack }) => {
  await page.clock.install();
  await phone.launchSignedIn();
  await phone.pauseClock();

  await phone.pressButton('Panic');
  await page.clock.runFor(2500);
  await phone.pressButton('Cancel');
  await page.clock.runFor(15_000);

  await expect(phone.getText('Sends your location to site security')).toBeVisible();
  expect(await stack.queryDatabase('SELECT id FROM panics')).toEqual([]);
});

test('acceptance check 2: panic delivery', async ({ phone, dispatch }) => {
  const socket = await dispatch.connectSocket();
  await phone.launchSignedIn();

  await phone.pressButton('Panic');

  const event = await socket.waitForEvent<PanicEvent>('panic:new');
  expect(event).toMatchObject({ state: 'sent', user: { displayName: 'Sam Carter' } });
  await expect
    .poll(async () => (await listPingTimes(dispatch, event.id)).length)
    .toBeGreaterThan(2);
  const [latestTime = NaN, previousTime = NaN] = await listPingTimes(dispatch, event.id);
  expect(Math.abs(latestTime - previousTime - 5000)).toBeLessThanOrEqual(2000);
});

test('acceptance check 3: panic with no location', async ({ phone, dispatch }) => {
  await phone.launchSignedIn({ permissions: { location: 'blocked' } });

  await phone.pressButton('Panic');

  await expect(phone.getText('Security can’t see where you are')).toBeVisible();
  expect(await listPanics(dispatch)).toMatchObject([
    { state: 'sent', lastLat: null, lastLng: null },
  ]);
});

test('acceptance check 4: panic while offline', async ({ phone, dispatch }) => {
  await phone.launchSignedIn();
  await phone.setAirplaneMode(true);
  await phone.pressButton('Panic');
  await expect(phone.getText('No connection')).toBeVisible();
  await expect(phone.getButton('Call security now')).toBeVisible();
  expect(await listPanics(dispatch)).toEqual([]);

  await phone.setAirplaneMode(false);

  await expect(phone.getText('Security notified')).toBeVisible({ timeout: 10_000 });
  expect(await listPanics(dispatch)).toMatchObject([{ state: 'sent' }]);
});

test('the vital buttons need no scrolling on a small phone with doubled text', async ({
  phone,
  page,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await page.clock.install();
  await phone.launchSignedIn();
  await phone.pauseClock();

  await phone.pressButton('Panic');
  await applyTextScale(page, 2);
  await expect(phone.getButton('Cancel')).toBeInViewport({ ratio: 1 });

  await page.clock.resume();
  await expect(phone.getText('Security notified')).toBeVisible();
  await applyTextScale(page, 2);
  for (const name of [/Call security/, 'Open chat', 'I’m safe']) {
    await expect(phone.getButton(name)).toBeInViewport({ ratio: 1 });
  }
});

test.describe('a delivered panic', () => {
  let panicId: string;

  test.beforeEach(async ({ phone, dispatch }) => {
    const socket = await dispatch.connectSocket();
    await phone.launchSignedIn();
    await phone.pressButton('Panic');
    panicId = (await socket.waitForEvent<PanicEvent>('panic:new')).id;
    await expect(phone.getText('Security notified')).toBeVisible();
  });

  test('shows the acknowledgement', async ({ phone, dispatch }) => {
    await dispatch.post(`/console/panics/${panicId}/acknowledge`);

    await expect(phone.getText('Security has answered')).toBeVisible();
  });

  test('is resolved by “I’m safe”, also after a restart', async ({ phone, dispatch }) => {
    await phone.restartApp();

    await phone.pressButton('I’m safe');

    await expect(phone.getText('Glad you’re safe')).toBeVisible();
    expect(await dispatch.get(`/console/panics/${panicId}`)).toMatchObject({
      state: 'resolved',
      resolvedBy: 'user',
    });
  });

  test('escalates by mail and prompts a call when nobody answers', async ({ phone, stack }) => {
    await stack.startWorker();

    await stack.advanceClock(30);

    await expect(phone.getText('No one has answered yet')).toBeVisible();
    await expect
      .poll(() => stack.listMails())
      .toContainEqual(expect.objectContaining({ subject: expect.stringMatching(/unanswered/i) }));
  });

  test('says when the last dispatcher disconnects', async ({ phone, dispatch }) => {
    dispatch.disconnectSocket();

    await expect(phone.getText('No dispatcher is online')).toBeVisible();
  });

  test('passes the room and “I can’t talk” to dispatch', async ({ phone, page, dispatch }) => {
    await phone.pressButton(/Add details/);
    await page.getByRole('textbox', { name: 'Room' }).fill('B12');
    await page.getByRole('switch').click();
    await phone.pressButton('Send to security');

    await expect(phone.getText('Details sent')).toBeVisible();
    expect(await listPanics(dispatch)).toMatchObject([
      { details: { room: 'B12', cannotTalk: true } },
    ]);
  });

  test('has no accessibility violation', async ({ page }) => {
    expect(await listAccessibilityViolations(page)).toEqual([]);
  });
});
