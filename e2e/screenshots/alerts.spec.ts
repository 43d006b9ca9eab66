import { expect, test } from '../fixtures';
import { endAlert, fetchFireContentIds, publishAlert, updateAlert } from '../support/alerts';

const ICE_WARNING = {
  title: 'Ice on the north paths',
  body: 'The paths between Head Office and the North car park are icy. Gritting is under way.',
  severity: 'warning',
  instructions: 'Use the covered walkway past the Canteen.',
} as const;

const GATE_NOTICE = {
  title: 'South Gate closed to vehicles from 18:00 on Friday until Monday morning for resurfacing',
  body: 'Use the North Gate. The footpath stays open.',
  severity: 'info',
  instructions: null,
} as const;

const LOCKDOWN = {
  title: 'Lockdown',
  body: 'An intruder has been reported near Head Office.',
  instructions: 'Lock the door, keep away from windows and stay quiet.',
  silent: true,
};

test('an emergency with a roll call', async ({ phone, page, dispatch, captureScreen }) => {
  const { api } = await phone.launchSignedIn();
  const { id } = await publishAlert(dispatch, {
    ...(await fetchFireContentIds(api)),
    checkInRequested: true,
  });
  await expect(phone.getText(/\d+ m east/)).toBeVisible();
  await captureScreen('alerts-alarm');

  await phone.pressButton('Stop alarm');
  await captureScreen('alerts-emergency');

  await phone.setAirplaneMode(true);
  await phone.pressButton('I need help');
  await expect(phone.getText('not sent yet')).toBeVisible();
  await captureScreen('alerts-check-in-queued');

  await phone.setAirplaneMode(false);
  await expect(phone.getText('Delivered to security')).toBeVisible();
  await captureScreen('alerts-check-in-help');

  await page.route('**/check-in', (route) => route.continue({ postData: { status: 'invalid' } }), {
    times: 1,
  });
  await phone.pressButton('Change my answer');
  await phone.pressButton('I’m safe');
  await expect(phone.getText('wasn’t accepted')).toBeVisible();
  await captureScreen('alerts-check-in-refused');

  await phone.pressButton('Answer again');
  await phone.pressButton('I’m safe');
  await updateAlert(dispatch, id, 'The fire service is here. Keep the South Gate clear.');
  await expect(phone.getText('The fire service is here')).toBeVisible();
  await captureScreen('alerts-update');

  await endAlert(
    dispatch,
    id,
    'The fire is out. You can go back to every building except the Warehouse.',
  );
  await expect(phone.getText('The fire is out')).toBeVisible();
  await captureScreen('alerts-all-clear');
});

test('a drill, a lockdown, expiry and a push without a connection', async ({
  phone,
  page,
  dispatch,
  captureScreen,
}) => {
  await page.clock.install();
  await phone.launchSignedIn();
  await publishAlert(dispatch, { drill: true, checkInRequested: true });
  await phone.pressButton('Stop alarm');
  await captureScreen('alerts-drill');

  await publishAlert(dispatch, LOCKDOWN);
  await expect(phone.getText('Silent alert.')).toBeVisible();
  await captureScreen('alerts-lockdown');

  await phone.setAirplaneMode(true);
  await page.clock.fastForward('25:00:00');
  await expect(phone.getText('expired without an all-clear')).toBeVisible();
  await captureScreen('alerts-expired');

  await page.evaluate(() =>
    device.push.tapNotification({
      title: 'Gas leak in the Laboratory',
      body: 'Leave the building now.',
      data: { kind: 'alert', id: crypto.randomUUID(), severity: 'emergency' },
    }),
  );
  await captureScreen('alerts-push-preview');
});

test('Home, the history and a detail', async ({ phone, dispatch, captureScreen }) => {
  const drill = await publishAlert(dispatch, {
    title: 'Evacuate Head Office',
    body: 'This is the quarterly fire drill.',
    drill: true,
  });
  await endAlert(dispatch, drill.id, 'Thank you. Everyone was out in four minutes.');
  await publishAlert(dispatch, ICE_WARNING);
  await phone.launchSignedIn();
  await publishAlert(dispatch);
  await publishAlert(dispatch, GATE_NOTICE);
  await phone.pressButton('Close');
  await captureScreen('alerts-home');

  await phone.openTab('Alerts');
  await captureScreen('alerts-history');

  await phone.pressButton(/Ice on the north paths/);
  await captureScreen('alerts-detail');

  await phone.pressButton('Back');
  await phone.setAirplaneMode(true);
  await captureScreen('alerts-history-outdated');
});

test('a history without rows', async ({ phone, page, stack, captureScreen }) => {
  const feedUrl = `${stack.apiUrl}/notifications`;
  await page.route(feedUrl, () => undefined);
  await phone.launchSignedIn();
  await phone.openTab('Alerts');
  await captureScreen('alerts-history-loading');

  await page.route(feedUrl, (route) => route.continue({ url: `${feedUrl}/invalid` }));
  await phone.restartApp();
  await phone.openTab('Alerts');
  await expect(phone.getText('Couldn’t load alerts')).toBeVisible();
  await captureScreen('alerts-history-error');

  await phone.setAirplaneMode(true);
  await captureScreen('alerts-history-offline');

  await page.unroute(feedUrl);
  await phone.setAirplaneMode(false);
  await expect(phone.getText('No alerts yet')).toBeVisible();
  await captureScreen('alerts-history-empty');
});

test('an alert during a panic', async ({ phone, page, dispatch, captureScreen }) => {
  await dispatch.connectSocket();
  await page.clock.install();
  await phone.launchSignedIn();
  await publishAlert(dispatch, LOCKDOWN);
  await expect(phone.getButton('Close')).toBeVisible();
  await phone.pauseClock();
  await phone.pressButton('Panic');
  await page.clock.runFor(1500);
  // axe waits for zero-delay timers, which a paused clock never runs.
  const clockInterval = setInterval(() => page.clock.runFor(1), 200);
  await captureScreen('alerts-countdown');
  clearInterval(clockInterval);

  await page.clock.resume();
  await expect(phone.getText('Security notified')).toBeVisible();
  await captureScreen('alerts-panic');
});
