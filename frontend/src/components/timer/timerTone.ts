import type { Tone } from '../../theme';
import type { SafetyTimer } from '../../types/generated';
import { getReminderLeadMs, getTimerDurationMs } from '../../utils/safetyTimers';

export function getTimerTone(timer: SafetyTimer, remainingSeconds: number): Tone {
  if (remainingSeconds === 0) return 'danger';
  const reminderLeadMs = getReminderLeadMs(getTimerDurationMs(timer));
  return remainingSeconds * 1000 <= reminderLeadMs ? 'warning' : 'primary';
}
