import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationChannels } from '../../src/adapters/expo/notificationChannels';

jest.mock('expo-notifications', () => jest.requireActual('./notificationsMock'));

async function getCreatedChannels(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const setChannel = jest.mocked(Notifications.setNotificationChannelAsync).mockClear();
  await createNotificationChannels();
  return Object.fromEntries(setChannel.mock.calls);
}

test('the emergency channel plays the bundled sound on the alarm stream', async () => {
  const channels = await getCreatedChannels('android');

  expect(channels['emergency-v1']).toMatchObject({
    importance: Notifications.AndroidImportance.MAX,
    sound: 'alarm.wav',
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  });
});

test('the general channel omits the sound key, which selects the default sound', async () => {
  const channels = await getCreatedChannels('android');

  expect(channels['general-v1']).not.toHaveProperty('sound');
});

test('the silent channel is prominent without sound or vibration', async () => {
  const channels = await getCreatedChannels('android');

  expect(channels['silent-v1']).toMatchObject({
    importance: Notifications.AndroidImportance.HIGH,
    sound: null,
    enableVibrate: false,
  });
});

test('iOS gets no channels', async () => {
  expect(await getCreatedChannels('ios')).toEqual({});
});
