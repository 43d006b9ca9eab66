import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** Android fixes a channel's settings at creation, so changed settings need a new identifier. */
export const CHANNEL_IDS = {
  emergency: 'emergency-v1',
  general: 'general-v1',
  silent: 'silent-v1',
} as const;

const CHANNELS: Record<string, Notifications.NotificationChannelInput> = {
  [CHANNEL_IDS.emergency]: {
    name: 'Emergency alerts',
    description: 'Sounds an alarm when there is an emergency on site.',
    importance: Notifications.AndroidImportance.MAX,
    sound: 'alarm.wav',
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    vibrationPattern: [0, 800, 300, 800, 300, 800],
  },
  [CHANNEL_IDS.general]: {
    name: 'Updates and messages',
    description: 'Site notices, messages from dispatch and reminders.',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  },
  [CHANNEL_IDS.silent]: {
    name: 'Silent alerts',
    description: 'Used when a sound could put you in danger.',
    importance: Notifications.AndroidImportance.HIGH,
    sound: null,
    enableVibrate: false,
  },
};

/** Idempotent: Android keeps the user's changes to a channel that exists. */
export async function createNotificationChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    Object.entries(CHANNELS).map(([channelId, channel]) =>
      Notifications.setNotificationChannelAsync(channelId, channel),
    ),
  );
}
