import type { TimerStage } from './timerStage';
import type { LocalNotificationAdapter } from '../../adapters/localNotifications';
import type { PushMessage } from '../../adapters/push';
import { getReminderLeadMs, getTimerDurationMs } from '../../utils/safetyTimers';
import { formatClockTime } from '../../utils/time';
import { SyncTask } from '../user/SyncTask';

const NOTIFICATION_ID = 'safety-timer';

/** Keeps one local notification in step with the timer. Runs never overlap, and a failure is retried. */
export function createReminderTask(
  notifications: LocalNotificationAdapter,
  getStage: () => TimerStage,
  isSilent: () => boolean,
): SyncTask {
  return new SyncTask(async () => {
    const reminder = buildReminder(getStage(), isSilent());
    if (!reminder) await notifications.cancelNotification(NOTIFICATION_ID);
    // A reminder in the past has been shown, and scheduling it would show it again.
    else if (reminder.at > Date.now())
      await notifications.scheduleNotification(
        NOTIFICATION_ID,
        reminder.message,
        new Date(reminder.at),
      );
  });
}

function buildReminder(
  stage: TimerStage,
  silent: boolean,
): { message: PushMessage; at: number } | null {
  switch (stage.name) {
    case 'running':
      return {
        at: stage.endsAt - getReminderLeadMs(getTimerDurationMs(stage.timer)),
        message: {
          title: 'Your safety timer is about to end',
          body: `Extend or stop it, or security will be alerted at ${formatClockTime(stage.endsAt)}.`,
          data: { kind: 'timer', id: stage.timer.id, silent },
        },
      };
    case 'unconfirmed':
      return {
        at: stage.endsAt - getReminderLeadMs(stage.endsAt - stage.operation.requestedAt),
        message: {
          title: 'Check your safety timer',
          body: 'The app couldn’t confirm whether it’s running. Find a signal and open the app.',
          data: { kind: 'timer', id: stage.operation.timerId, silent },
        },
      };
    default:
      return null;
  }
}
