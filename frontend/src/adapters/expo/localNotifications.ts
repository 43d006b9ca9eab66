import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { EmergencySoundMode, LocalNotificationAdapter } from '../localNotifications';
import { CHANNEL_IDS, createNotificationChannels } from './notificationChannels';

/** iOS truncates a trigger to whole seconds and rejects one that is not in the future. */
const MIN_DELAY_MS = 2000;

async function getEmergencyChannelSoundMode(): Promise<EmergencySoundMode> {
  await createNotificationChannels();
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_IDS.emergency);
  if (!channel?.sound || channel.importance < Notifications.AndroidImportance.DEFAULT) {
    return 'muted';
  }
  const usesAlarmStream = channel.audioAttributes.usage === Notifications.AndroidAudioUsage.ALARM;
  return usesAlarmStream ? 'overridesSilentMode' : 'followsSilentMode';
}

export const localNotificationAdapter: LocalNotificationAdapter = {
  async scheduleNotification(identifier, { title, body, data }, at) {
    await createNotificationChannels();
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: {
        title,
        body,
        data: { ...data },
        sound: !data.silent,
        interruptionLevel: 'timeSensitive',
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Math.max(at.getTime(), Date.now() + MIN_DELAY_MS),
        channelId: data.silent ? CHANNEL_IDS.silent : CHANNEL_IDS.general,
      },
    });
  },
  cancelNotification: (identifier) => Notifications.cancelScheduledNotificationAsync(identifier),
  async getEmergencySoundMode() {
    const { granted, ios } = await Notifications.getPermissionsAsync();
    if (!granted) return 'muted';
    if (Platform.OS === 'android') return getEmergencyChannelSoundMode();
    if (ios?.allowsCriticalAlerts) return 'overridesSilentMode';
    return ios?.allowsSound ? 'followsSilentMode' : 'muted';
  },
};
