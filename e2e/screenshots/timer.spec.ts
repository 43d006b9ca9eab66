import { expect, test } from '../fixtures';
import { startTimer } from '../support/timer';

const NOTE = 'Plant room B, checking the boilers';

test('a timer that is stopped', async ({ phone, captureScreen }) => {
  await phone.launchSignedIn();
  await startTimer(phone, NOTE);
  await expect(phone.getButton('I’m done')).toBeVisible();
  await captureScreen('timer-running');

  await phone.pressButton('Back');
  await captureScreen('timer-home-card');
  await phone.pressButton(/^Safety timer ·/);

  await phone.setAirplaneMode(true);
  await phone.pressButton('Extend by 15 min');
  await captureScreen('timer-not-extended');
  await phone.pressButton('I’m done');
  await captureScreen('timer-not-stopped');

  await phone.setAirplaneMode(false);
  await expect(phone.getText('Timer stopped')).toBeVisible();
  await captureScreen('timer-stopped');

  await phone.pressButton('New timer');
  await captureScreen('timer-form');
});

test('a timer that does not start', async ({ phone, page, captureScreen }) => {
  await phone.launchSignedIn({ permissions: { notifications: 'blocked' } });
  await phone.setAirplaneMode(true);
  await startTimer(phone, NOTE);
  await captureScreen('timer-not-protected');

  await phone.pressButton('Cancel');
  await captureScreen('timer-cancelling');

  await phone.setAirplaneMode(false);
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('textbox', { name: 'Minutes' }).fill('900');
  await phone.pressButton('Start timer');
  await captureScreen('timer-form-invalid');
});

test('a timer that gets no answer', async ({ phone, page, stack, captureScreen }) => {
  await page.clock.install();
  await phone.launchSignedIn();
  await page.route(`${stack.apiUrl}/safety-timers`, () => undefined);
  await startTimer(phone, NOTE);
  await expect(phone.getText('Starting your timer…')).toBeVisible();
  await captureScreen('timer-starting');

  await phone.setAirplaneMode(true);
  await page.clock.fastForward('10:00');
  await expect(phone.getText('couldn’t be reached')).toBeVisible();
  await captureScreen('timer-abandoned');
});

test('a timer that runs out', async ({ phone, page, stack, captureScreen }) => {
  await page.clock.install();
  await phone.launchSignedIn();
  await startTimer(phone, NOTE);
  await expect(phone.getButton('I’m done')).toBeVisible();
  await phone.setAirplaneMode(true);
  await page.clock.fastForward('26:00');
  await captureScreen('timer-ending-soon');

  await page.clock.fastForward('04:00');
  await captureScreen('timer-overdue');

  await stack.advanceClock(30 * 60);
  await phone.setAirplaneMode(false);
  await expect(phone.getText('Sent by your safety timer')).toBeVisible();
  await phone.pressButton('Back');
  await expect(phone.getText('Your timer ran out')).toBeVisible();
  await captureScreen('timer-expired');
});
