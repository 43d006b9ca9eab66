import * as Notifications from 'expo-notifications';

import { createPushChannel } from '../../src/adapters/expo/push';

jest.mock('expo-notifications', () => jest.requireActual('./notificationsMock'));

const notifications = jest.mocked(Notifications);
const ALERT_DATA = {
  kind: 'alert',
  id: 'alert-1',
  severity: 'emergency',
  sentAt: '2027-01-09T22:39:00.123456+00:00',
  silent: false,
  drill: false,
};

function createNotification(data: unknown, date = 1) {
  const request = { identifier: 'push-1', content: { title: 'Fire', body: 'Leave now', data } };
  return { date, request } as Notifications.Notification;
}

function createTap(date = 1) {
  return { actionIdentifier: 'default', notification: createNotification(ALERT_DATA, date) };
}

function emitTap(tap: Notifications.NotificationResponse) {
  notifications.addNotificationResponseReceivedListener.mock.lastCall![0](tap);
}

function receiveMessage(data: unknown) {
  const listener = jest.fn();
  createPushChannel().onMessage(listener);
  notifications.addNotificationReceivedListener.mock.lastCall![0](createNotification(data));
  return listener.mock.lastCall?.[0];
}

beforeEach(() => jest.resetAllMocks());

test('registers with the native token', async () => {
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'native-token' });

  expect(await createPushChannel().register()).toBe('native-token');
});

test('a foreground push plays no system sound', async () => {
  createPushChannel();
  const handler = notifications.setNotificationHandler.mock.lastCall![0];

  const behaviour = await handler?.handleNotification(createNotification(ALERT_DATA));

  expect(behaviour).toMatchObject({ shouldPlaySound: false, shouldShowBanner: true });
});

test.each([true, false])('a foreground timer reminder follows silent: %s', async (silent) => {
  createPushChannel();
  const handler = notifications.setNotificationHandler.mock.lastCall![0];

  const behaviour = await handler?.handleNotification(
    createNotification({ kind: 'timer', id: 'timer-1', silent }),
  );

  expect(behaviour).toMatchObject({ shouldPlaySound: !silent });
});

test('reports a received message', () => {
  expect(receiveMessage(ALERT_DATA)).toEqual({
    title: 'Fire',
    body: 'Leave now',
    data: ALERT_DATA,
  });
});

test.each([null, {}, { kind: 'unknown', id: '1' }, { kind: 'alert' }])(
  'ignores data %j',
  (data) => {
    expect(receiveMessage(data)).toBeUndefined();
  },
);

test('keeps an alert that has an invalid optional field', () => {
  const message = receiveMessage({ ...ALERT_DATA, sentAt: null });

  expect(message.data).toEqual({ ...ALERT_DATA, sentAt: undefined });
});

test('reports the tap that launched the app', () => {
  notifications.getLastNotificationResponse.mockReturnValue(createTap());
  const listener = jest.fn();

  createPushChannel().onOpen(listener);

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ data: ALERT_DATA }));
});

test('reports the launching tap once when it also arrives as an event', () => {
  notifications.getLastNotificationResponse.mockReturnValue(createTap());
  const listener = jest.fn();
  createPushChannel().onOpen(listener);

  emitTap(createTap());

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports a later notification that reuses an identifier', () => {
  const listener = jest.fn();
  createPushChannel().onOpen(listener);

  emitTap(createTap(1));
  emitTap(createTap(2));

  expect(listener).toHaveBeenCalledTimes(2);
});
