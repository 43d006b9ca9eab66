import { expect, test } from './fixtures';
import {
  endAlert,
  fetchFireContentIds,
  FIRE_ALERT,
  publishAlert,
  updateAlert,
} from './support/alerts';
import type { ConsoleCheckIn } from '../frontend/src/types/generated';

test('acceptance check 10: history entry', async ({ phone, page, dispatch }) => {
  await phone.launchSignedIn();
  // A suspended app has no socket, and a visible push runs none of its code.
  await page.evaluate(() => device.lifecycle.setForeground(false));
  await phone.setAirplaneMode(true);

  const { sentAt } = await publishAlert(dispatch);
  await phone.setAirplaneMode(false);
  await page.evaluate(() => device.lifecycle.setForeground(true));
  await phone.pressButton('Close');
  await phone.openTab('Alerts');

  const expectedTime = new Date(sentAt).toLocaleTimeString('en-GB', {
    timeZone: 'Europe/London',
    hour: 'numeric',
    minute: '2-digit',
  });
  const row = phone.getButton(/^Fire in the Warehouse/);
  await expect(row).toContainText(FIRE_ALERT.body);
  await expect(row).toContainText(`Today, ${expectedTime}`);
});

test('an emergency shows its update, then turns into the all-clear', async ({
  phone,
  page,
  dispatch,
}) => {
  await phone.launchSignedIn();
  const { id } = await publishAlert(dispatch);
  await expect(phone.getButton('Stop alarm')).toBeVisible();

  await updateAlert(dispatch, id, 'Keep the South Gate clear.');
  await expect(phone.getText('Keep the South Gate clear.')).toBeVisible();

  await endAlert(dispatch, id, 'You can go back inside.');
  await expect(phone.getText('You can go back inside.')).toBeVisible();
  expect(await page.evaluate(() => device.alarm.isPlaying())).toBe(false);
  expect(await page.evaluate(() => device.alarm.getStartCount())).toBe(1);
});

test('a silent lockdown opens without a sound', async ({ phone, page, dispatch }) => {
  await phone.launchSignedIn();

  await publishAlert(dispatch, { title: 'Lockdown', silent: true });

  await expect(page.getByRole('heading', { name: 'Lockdown' })).toBeVisible();
  expect(await page.evaluate(() => device.alarm.getStartCount())).toBe(0);
});

test('a drill is labelled on its screen, on Home and in the history', async ({
  phone,
  dispatch,
}) => {
  await phone.launchSignedIn();

  await publishAlert(dispatch, { drill: true });

  await expect(phone.getText('This is a drill.')).toBeVisible();
  await phone.pressButton('Close');
  await expect(phone.getButton(/^Emergency. DRILL: Fire/)).toBeVisible();
  await phone.openTab('Alerts');
  await expect(phone.getButton(/^DRILL: Fire/)).toBeVisible();
});

test.describe('with a plan and an assembly point, offline after a restart', () => {
  test.beforeEach(async ({ phone, dispatch }) => {
    const { api } = await phone.launchSignedIn();
    await publishAlert(dispatch, await fetchFireContentIds(api));
    await expect(phone.getText('Saved on this phone')).toBeVisible();
    await expect(phone.getButton(/^Assembly Point B \d+ m east/)).toBeVisible();

    await phone.setAirplaneMode(true);
    await phone.restartApp();
    await phone.pressButton(/Fire in the Warehouse/);
  });

  test('an alert’s plan opens', async ({ phone }) => {
    await phone.pressButton(/^Fire evacuation plan/);

    await expect(phone.getText(/When the alarm sounds, leave at once/)).toBeVisible();
  });

  test('an alert’s assembly point opens on the map', async ({ phone, page }) => {
    await phone.pressButton(/^Assembly Point B/);

    await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
    await expect(phone.getText(/The Green. For the Laboratory/)).toBeVisible();
  });
});

test('a request for help reaches dispatch and offers Panic', async ({ phone, dispatch }) => {
  const socket = await dispatch.connectSocket();
  await phone.launchSignedIn();
  await publishAlert(dispatch, { checkInRequested: true });

  await phone.pressButton('I need help');

  expect(await socket.waitForEvent('checkin:new')).toMatchObject({
    displayName: 'Sam Carter',
    status: 'needHelp',
  });
  await expect(phone.getButton('Start Panic')).toBeVisible();
});

test('an offline answer joins the roll call with the time of the tap', async ({
  phone,
  dispatch,
}) => {
  const socket = await dispatch.connectSocket();
  await phone.launchSignedIn();
  const { id } = await publishAlert(dispatch, { checkInRequested: true });
  await phone.pressButton('Stop alarm');
  await phone.setAirplaneMode(true);
  await phone.pressButton('I’m safe');
  await expect(phone.getText('“I’m safe” not sent yet')).toBeVisible();
  const rollCallPath = `/console/notifications/${id}/check-ins`;
  expect(await dispatch.get(rollCallPath)).toMatchObject({ counts: { safe: 0 } });

  const reconnectedAt = Date.now();
  await phone.setAirplaneMode(false);

  await expect(phone.getText('You’re marked safe')).toBeVisible();
  expect(await dispatch.get(rollCallPath)).toMatchObject({ counts: { safe: 1 } });
  const { answeredAt } = await socket.waitForEvent<ConsoleCheckIn>('checkin:new');
  expect(Date.parse(answeredAt)).toBeLessThan(reconnectedAt);
});
