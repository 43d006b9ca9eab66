import type { StoredTimerState, TimerOperation } from '../../store/timerStore';
import type { SafetyTimer } from '../../types/generated';
import { toDeviceTime } from '../../utils/clockOffset';

/** `endsAt` is in epoch milliseconds on the phone's clock. */
export type TimerStage =
  | { name: 'idle' }
  /** A start has no answer yet, so the server may or may not be running the timer. */
  | { name: 'unconfirmed'; endsAt: number; operation: TimerOperation }
  | { name: 'running'; endsAt: number; timer: SafetyTimer; operation: TimerOperation | undefined }
  | { name: 'ended'; endsAt: number; timer: SafetyTimer };

export function deriveTimerStage(
  { timer, clockOffsetMs, dismissedTimerId }: StoredTimerState,
  operation: TimerOperation | undefined,
): TimerStage {
  if (operation && operation.timerId !== timer?.id && timer?.state !== 'running')
    return { name: 'unconfirmed', endsAt: operation.endsAt, operation };
  if (!timer) return { name: 'idle' };
  const endsAt = toDeviceTime(timer.expiresAt, clockOffsetMs);
  if (timer.state === 'running') return { name: 'running', endsAt, timer, operation };
  return timer.id === dismissedTimerId ? { name: 'idle' } : { name: 'ended', endsAt, timer };
}

/** An expiry is final once it has raised its panic, which takes the server about a second. */
export function isFinalTimer({ state, panicId }: SafetyTimer): boolean {
  return state === 'cancelled' || panicId !== null;
}

/** Responses and socket events can arrive in any order. */
export function isOutdatedTimer(timer: SafetyTimer, knownTimer: SafetyTimer): boolean {
  if (timer.id !== knownTimer.id)
    return Date.parse(timer.startedAt) < Date.parse(knownTimer.startedAt);
  if (isFinalTimer(knownTimer)) return true;
  const addedMs = Date.parse(timer.expiresAt) - Date.parse(knownTimer.expiresAt);
  return timer.state === 'running' && addedMs <= 0;
}
