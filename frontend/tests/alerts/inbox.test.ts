import {
  buildPush,
  buildTimestamp,
  buildUpdatePush,
  emitUpdate,
  listEntries,
  listRequestedScreens,
  listStoredAlerts,
  publishAlert,
  requestSync,
  storeAllClear,
  storeUpdate,
} from './alertActions';
import {
  api,
  device,
  killApp,
  launchSignedIn,
  restartApp,
  runAction,
  setOnline,
} from '../support/testApp';

describe('while signed in', () => {
  beforeEach(() => launchSignedIn({ isHeadless: true }));

  test('five alerts sent while the app is closed are stored with the server’s times', async () => {
    await killApp();
    const sentTimes = [-1, -2, -3, -4, -5].map(buildTimestamp);
    for (const sentAt of sentTimes) api.notifications.addNotification({ sentAt });

    await restartApp({ isHeadless: true });

    expect(listStoredAlerts().map(({ sentAt }) => sentAt)).toEqual(sentTimes);
  });

  test('an alert that arrives by socket, push and sync gives one row and one alarm', async () => {
    const alert = await publishAlert();
    await runAction(() => device.push.deliverMessage(buildPush(alert)));
    await requestSync();

    expect(listStoredAlerts()).toEqual([alert]);
    expect(device.alarm.getStartCount()).toBe(1);
  });

  test('a late event with a lower version is ignored', async () => {
    const alert = api.notifications.addNotification();
    const endedAlert = storeAllClear(alert);
    await emitUpdate(endedAlert);

    await runAction(() => api.emitEvent('alert:new', alert));

    expect(listStoredAlerts()).toEqual([endedAlert]);
  });

  test('an update keeps the first receivedAt', async () => {
    const receivedAt = buildTimestamp(0);
    const alert = await publishAlert();
    jest.setSystemTime(Date.now() + 5000);

    await emitUpdate(storeUpdate(alert, 'Use the east stairs.'));

    expect(listEntries()).toMatchObject([{ receivedAt, notification: { version: 2 } }]);
  });

  test('the 501st alert removes the oldest', async () => {
    const olderAlerts = Array.from({ length: 500 }, (_, index) =>
      api.notifications.addNotification({ severity: 'info', sentAt: buildTimestamp(-1 - index) }),
    );
    await requestSync();

    const latestAlert = await publishAlert();

    expect(listStoredAlerts()).toEqual([latestAlert, ...olderAlerts.slice(0, 499)]);
  });

  test('an unchanged feed is not downloaded again after a restart', async () => {
    api.notifications.addNotification();
    await requestSync();

    await restartApp({ isHeadless: true });

    expect(api.listRequests('GET /notifications').at(-1)?.res?.statusCode).toBe(304);
    expect(listEntries()).toHaveLength(1);
  });

  test('a push received offline is still stored after a restart', async () => {
    await setOnline(false);
    const alert = api.notifications.addNotification({ drill: true });
    await runAction(() => device.push.deliverMessage(buildPush(alert)));

    await restartApp({ isHeadless: true });

    expect(listStoredAlerts()).toEqual([{ ...alert, version: 0 }]);
  });

  test('the server’s record replaces a push without a second alarm', async () => {
    await setOnline(false);
    const alert = api.notifications.addNotification({ instructions: 'Leave now.' });
    await runAction(() => device.push.deliverMessage(buildPush(alert)));

    await setOnline(true);

    expect(listStoredAlerts()).toEqual([alert]);
    expect(device.alarm.getStartCount()).toBe(1);
  });

  test('an update push is stored beside its alert, which keeps its text', async () => {
    const alert = await publishAlert();
    await setOnline(false);

    await runAction(() => device.push.deliverMessage(buildUpdatePush(alert, 'Avoid bay 3.')));

    expect(listEntries()).toMatchObject([
      { notification: alert, unsyncedPushes: [{ body: 'Avoid bay 3.' }] },
    ]);
  });

  test('a sync replaces an update push with the update itself', async () => {
    const alert = storeUpdate(await publishAlert(), 'Avoid bay 3.');

    await runAction(() => device.push.deliverMessage(buildUpdatePush(alert, 'Avoid bay 3.')));

    expect(listEntries()).toMatchObject([{ notification: alert, unsyncedPushes: [] }]);
  });

  test('an update push for an unknown alert is stored without an alarm', async () => {
    await setOnline(false);
    const alert = api.notifications.addNotification();

    await runAction(() => device.push.deliverMessage(buildUpdatePush(alert, 'Avoid bay 3.')));

    expect(listStoredAlerts()).toMatchObject([{ id: alert.id, body: 'Avoid bay 3.' }]);
    expect(device.alarm.getStartCount()).toBe(0);
  });

  test('a late emergency push does not undo a lowered severity', async () => {
    const alert = await publishAlert();
    await emitUpdate(storeUpdate(alert, 'The fire is out.', 'warning'));

    await runAction(() => device.push.deliverMessage(buildPush(alert)));

    expect(listStoredAlerts()).toMatchObject([{ severity: 'warning' }]);
  });
});

test('at sign-in, only an emergency that is still active opens a screen', async () => {
  const { id } = api.notifications.addNotification({ sentAt: buildTimestamp(-30) });
  storeAllClear(api.notifications.addNotification());
  api.notifications.addNotification({ expiresAt: buildTimestamp(-1) });
  api.notifications.addNotification({ severity: 'warning' });

  await launchSignedIn({ isHeadless: true });

  expect(listRequestedScreens()).toEqual([
    { name: 'EmergencyAlert', params: { notificationId: id } },
  ]);
});

test('an alert that ended before sign-in is not unread', async () => {
  storeAllClear(api.notifications.addNotification());

  await launchSignedIn({ isHeadless: true });

  expect(listEntries()).toMatchObject([{ isRead: true }]);
});
