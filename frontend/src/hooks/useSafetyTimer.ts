import { useStore } from 'zustand';

import { useNow } from './useNow';
import { useUserServices } from './useServices';
import { TIMER_ENTRY_ID } from '../services/timer/SafetyTimerService';
import { deriveTimerStage, type TimerStage } from '../services/timer/timerStage';
import type { StoredTimerState, TimerFailure } from '../store/timerStore';

export type { TimerFailure };

export interface TimerStageProps<Name extends TimerStage['name']> {
  stage: Extract<TimerStage, { name: Name }>;
}

export function useTimerState(): StoredTimerState {
  return useStore(useUserServices().timer.store);
}

export function useTimerStage(): TimerStage {
  const { entries } = useStore(useUserServices().timer.queue.store);
  return deriveTimerStage(useTimerState(), entries[0]?.payload);
}

/** Returns the progress of the pending start, extension or cancellation. */
export function useTimerDelivery(): { isSending: boolean; hasFailed: boolean } {
  const attempt = useStore(useUserServices().timer.queue.attempts)[TIMER_ENTRY_ID];
  return { isSending: attempt?.isSending ?? false, hasFailed: Boolean(attempt?.retryAt) };
}

export function useRemainingSeconds(endsAt: number): number {
  return Math.max(0, Math.floor((endsAt - useNow(1000)) / 1000));
}
