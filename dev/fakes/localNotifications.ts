import { createDurableValue } from './disk';
import type { Fake, FakeProcess } from './FakeProcess';
import type {
  EmergencySoundMode,
  LocalNotificationAdapter,
} from '../../frontend/src/adapters/localNotifications';
import type { PushMessage } from '../../frontend/src/adapters/push';

interface ScheduledNotification {
  identifier: string;
  message: PushMessage;
  /** ISO 8601 delivery time. */
  at: string;
}

export interface LocalNotificationControls {
  /** Nothing fires by itself: pass a `message` to the push controls to deliver or tap it. */
  getScheduledNotifications(): ScheduledNotification[];
  setEmergencySoundMode(mode: EmergencySoundMode): void;
}

export function createFakeLocalNotifications(
  process: FakeProcess,
): Fake<LocalNotificationAdapter, LocalNotificationControls> {
  const { disk } = process;
  const schedule = createDurableValue<ScheduledNotification[]>(disk, 'notificationSchedule', []);
  const soundMode = createDurableValue<EmergencySoundMode>(
    disk,
    'soundMode',
    'overridesSilentMode',
  );

  function getScheduleWithout(identifier: string): ScheduledNotification[] {
    return schedule.get().filter((notification) => notification.identifier !== identifier);
  }

  return {
    adapter: {
      scheduleNotification: (identifier, message, at) =>
        process.runWhileAlive(() => {
          const notification = { identifier, message, at: at.toISOString() };
          schedule.set([...getScheduleWithout(identifier), notification]);
        }),
      cancelNotification: (identifier) =>
        process.runWhileAlive(() => schedule.set(getScheduleWithout(identifier))),
      getEmergencySoundMode: async () => soundMode.get(),
    },
    controls: { getScheduledNotifications: schedule.get, setEmergencySoundMode: soundMode.set },
  };
}
