import type { PanicEvent } from '../../frontend/src/types/generated';
import { expect, test } from '../fixtures';

test('an answered panic', async ({ phone, page, dispatch, captureScreen }) => {
  const socket = await dispatch.connectSocket();
  await page.clock.install();
  await phone.launchSignedIn();
  await phone.pauseClock();
  await phone.pressButton('Panic');
  await page.clock.runFor(1500);
  // axe waits for zero-delay timers, which a paused clock never runs.
  const clockInterval = setInterval(() => page.clock.runFor(1), 200);
  await captureScreen('panic-countdown');
  clearInterval(clockInterval);

  await page.clock.resume();
  const { id } = await socket.waitForEvent<PanicEvent>('panic:new');
  await expect(phone.getText('updated')).toBeVisible();
  await captureScreen('panic-sent');

  await phone.pressButton(/Add details/);
  await page.getByRole('textbox', { name: 'Building' }).fill('Warehouse');
  await page.getByRole('switch').click();
  await captureScreen('panic-details');
  await phone.pressButton('Send to security');

  await dispatch.post(`/console/panics/${id}/acknowledge`);
  await expect(phone.getText('Security has answered')).toBeVisible();
  await captureScreen('panic-acknowledged');

  await phone.pressButton('Back');
  await captureScreen('home-open-panic');
  await phone.pressButton(/Your panic alert is active/);

  await dispatch.post(`/console/panics/${id}/resolve`);
  await expect(phone.getText('Security closed your alert')).toBeVisible();
  await captureScreen('panic-closed');
});

test('a panic without a connection', async ({ phone, captureScreen }) => {
  await phone.launchSignedIn();
  await phone.setAirplaneMode(true);
  await phone.pressButton('Panic');
  await expect(phone.getText('No connection')).toBeVisible();
  await captureScreen('panic-queued');

  await phone.setPosition({ lat: 51.5, lng: -0.12 });
  await expect(phone.getButton('Call 999')).toBeVisible();
  await captureScreen('panic-off-site');

  await phone.pressButton('I’m safe');
  await captureScreen('panic-ending');

  await phone.setAirplaneMode(false);
  await expect(phone.getText('Glad you’re safe')).toBeVisible();
  await captureScreen('panic-ended');
});

test('a panic without location', async ({ phone, captureScreen }) => {
  await phone.launchSignedIn({ permissions: { location: 'blocked' } });
  await phone.pressButton('Panic');
  await expect(phone.getText('Security notified')).toBeVisible();
  await captureScreen('panic-no-location');
});
