import type { Tone } from '../../theme';
import type { SafetyTimer } from '../../types/generated';
import { getReminderLeadMs } from '../../utils/safetyTimers';

export function getTimerTone(timer: SafetyTimer, remainingSeconds: number): Tone {
  if (remainingSeconds === 0) return 'danger';
  return remainingSeconds * 1000 <= getReminderLeadMs(timer) ? 'warning' : 'primary';
}
