import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { localNotificationAdapter } from '../../src/adapters/expo/localNotifications';

jest.mock('expo-notifications', () => jest.requireActual('./notificationsMock'));

const NOW = Date.parse('2027-01-09T22:00:00Z');
const MESSAGE = {
  title: 'Timer',
  body: 'One minute left',
  data: { kind: 'timer', id: '1' },
} as const;
const getPermissions = Notifications.getPermissionsAsync as jest.Mock;

function getScheduledRequest() {
  return jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall?.[0];
}

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(NOW));
afterEach(() => jest.restoreAllMocks());

test('schedules a notification under its identifier', async () => {
  await localNotificationAdapter.scheduleNotification('timer', MESSAGE, new Date(NOW + 60_000));

  expect(getScheduledRequest()).toMatchObject({
    identifier: 'timer',
    content: { ...MESSAGE, sound: true },
    trigger: { type: 'date', date: NOW + 60_000, channelId: 'general-v1' },
  });
});

test('schedules a silent notification without sound', async () => {
  const message = { ...MESSAGE, data: { ...MESSAGE.data, silent: true } };

  await localNotificationAdapter.scheduleNotification('timer', message, new Date(NOW + 60_000));

  expect(getScheduledRequest()).toMatchObject({
    content: { sound: false },
    trigger: { channelId: 'silent-v1' },
  });
});

test('moves a past delivery time into the future', async () => {
  await localNotificationAdapter.scheduleNotification('timer', MESSAGE, new Date(NOW - 1));

  expect(getScheduledRequest()).toMatchObject({ trigger: { date: NOW + 2000 } });
});

test('emergencies are muted without the notification permission', async () => {
  getPermissions.mockResolvedValue({ granted: false });

  expect(await localNotificationAdapter.getEmergencySoundMode()).toBe('muted');
});

test.each([
  [{ allowsSound: true, allowsCriticalAlerts: true }, 'overridesSilentMode'],
  [{ allowsSound: true, allowsCriticalAlerts: null }, 'followsSilentMode'],
  [{ allowsSound: false, allowsCriticalAlerts: false }, 'muted'],
])('iOS settings %j give %s', async (ios, expected) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  getPermissions.mockResolvedValue({ granted: true, ios });

  expect(await localNotificationAdapter.getEmergencySoundMode()).toBe(expected);
});

test.each([
  [{}, 'overridesSilentMode'],
  [
    { audioAttributes: { usage: Notifications.AndroidAudioUsage.NOTIFICATION } },
    'followsSilentMode',
  ],
  [{ sound: null }, 'muted'],
  [{ importance: Notifications.AndroidImportance.LOW }, 'muted'],
])('Android channel changes %j give %s', async (changes, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  getPermissions.mockResolvedValue({ granted: true });
  (Notifications.getNotificationChannelAsync as jest.Mock).mockResolvedValue({
    importance: Notifications.AndroidImportance.MAX,
    sound: 'custom',
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    ...changes,
  });

  expect(await localNotificationAdapter.getEmergencySoundMode()).toBe(expected);
});
