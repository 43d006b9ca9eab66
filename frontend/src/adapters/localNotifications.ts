import type { PushMessage } from './push';

/** How the operating system presents an emergency push. */
export type EmergencySoundMode = 'overridesSilentMode' | 'followsSilentMode' | 'muted';

export interface LocalNotificationAdapter {
  /** Replaces a scheduled notification that has the same `identifier`. */
  scheduleNotification(identifier: string, message: PushMessage, at: Date): Promise<void>;
  cancelNotification(identifier: string): Promise<void>;
  getEmergencySoundMode(): Promise<EmergencySoundMode>;
}
