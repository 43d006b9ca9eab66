import {
  advanceMinutes,
  buildPush,
  buildTimestamp,
  emitUpdate,
  listRequestedScreens,
  publishAlert,
  requestSync,
  storeAllClear,
  storeUpdate,
} from './alertActions';
import {
  advanceSeconds,
  api,
  device,
  killApp,
  launchSignedIn,
  raisePanic,
  restartApp,
  runAction,
  setOnline,
} from '../support/testApp';

beforeEach(() => launchSignedIn({ isHeadless: true }));

test.each([
  ['a warning', { severity: 'warning' }],
  ['a silent emergency', { silent: true }],
  ['an ended emergency', { endedAt: '2030-03-04T19:59:00Z' }],
  ['an expired emergency', { expiresAt: '2030-03-04T19:59:00Z' }],
] as const)('%s sounds no alarm', async (_name, fields) => {
  await publishAlert(fields);

  expect(device.alarm.getStartCount()).toBe(0);
});

test('after a restart, an unseen emergency opens without a second alarm', async () => {
  await publishAlert();

  await restartApp({ isHeadless: true });

  expect(listRequestedScreens()).toMatchObject([{ name: 'EmergencyAlert' }]);
  expect(device.alarm.getStartCount()).toBe(0);
});

test('an ordinary update does not sound the alarm again', async () => {
  const alert = await publishAlert();

  await emitUpdate(storeUpdate(alert, 'Avoid bay 3.'));

  expect(device.alarm.getStartCount()).toBe(1);
});

test('an update that raises the severity sounds the alarm', async () => {
  const alert = await publishAlert({ severity: 'warning' });

  await emitUpdate(storeUpdate(alert, 'The fire has spread.', 'emergency'));

  expect(device.alarm.isPlaying()).toBe(true);
});

test('a raised severity that arrives by push and then by sync sounds once', async () => {
  const warning = await publishAlert({ severity: 'warning' });
  await setOnline(false);
  const emergency = storeUpdate(warning, 'The fire has spread.', 'emergency');
  await runAction(() => device.push.deliverMessage(buildPush(emergency)));
  expect(device.alarm.getStartCount()).toBe(1);

  await setOnline(true);

  expect(device.alarm.getStartCount()).toBe(1);
});

test('a severity lowered and raised between two syncs sounds again', async () => {
  const alert = await publishAlert();
  storeUpdate(storeUpdate(alert, 'Under control.', 'warning'), 'It has spread.', 'emergency');

  await requestSync();

  expect(device.alarm.getStartCount()).toBe(2);
});

test('the all-clear stops the alarm', async () => {
  const alert = await publishAlert();
  expect(device.alarm.isPlaying()).toBe(true);

  await emitUpdate(storeAllClear(alert));

  expect(device.alarm.isPlaying()).toBe(false);
});

test('expiry stops the alarm', async () => {
  await publishAlert({ expiresAt: buildTimestamp(10) });

  await advanceMinutes(10);

  expect(device.alarm.isPlaying()).toBe(false);
});

test('a silent lockdown stops an earlier alarm, also in the background', async () => {
  await publishAlert();
  await runAction(() => device.lifecycle.setForeground(false));

  await publishAlert({ silent: true });

  expect(device.alarm.isPlaying()).toBe(false);
});

test('a device clock that is two days fast does not suppress the alarm', async () => {
  api.notifications.clockOffsetMs = -48 * 3_600_000;
  await requestSync();

  await publishAlert();

  expect(device.alarm.isPlaying()).toBe(true);
});

test('an emergency received in the background sounds once the app is visible', async () => {
  await runAction(() => device.lifecycle.setForeground(false));
  await publishAlert();
  await advanceSeconds(3);
  expect(device.alarm.getStartCount()).toBe(0);

  await runAction(() => device.lifecycle.setForeground(true));

  expect(device.alarm.isPlaying()).toBe(true);
});

test('an emergency that ended while the app was suspended sounds no alarm', async () => {
  await runAction(() => device.lifecycle.setForeground(false));
  storeAllClear(await publishAlert());
  await advanceSeconds(3);

  await runAction(() => device.lifecycle.setForeground(true));

  expect(device.alarm.getStartCount()).toBe(0);
});

test('a cold start with a stored panic is silent before the panic has synced', async () => {
  await raisePanic();
  await killApp();
  api.setFault('GET /panics/current', { kind: 'stall' });
  api.notifications.addNotification();

  await restartApp({ isHeadless: true });
  await advanceSeconds(3);

  expect(device.alarm.getStartCount()).toBe(0);
  expect(listRequestedScreens()).toEqual([{ name: 'Panic' }]);
});

test('a cold start is silent when a timer raised a panic while the app was closed', async () => {
  await killApp();
  api.panics.addEvent('timer');
  api.setFault('GET /panics/current', { kind: 'delay', delayMs: 1000 });
  api.notifications.addNotification();

  await restartApp({ isHeadless: true });
  await advanceSeconds(3);

  expect(device.alarm.getStartCount()).toBe(0);
});

test('a stalled panic sync delays the alarm by two seconds only', async () => {
  api.setFault('GET /panics/current', { kind: 'stall' });
  api.notifications.addNotification();

  await requestSync();
  await advanceSeconds(2);

  expect(device.alarm.isPlaying()).toBe(true);
});
