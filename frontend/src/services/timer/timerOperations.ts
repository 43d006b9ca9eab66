import type { TimerFailure, TimerOperation } from '../../store/timerStore';
import type { SafetyTimer } from '../../types/generated';
import type { HttpClient } from '../api/httpClient';
import { cancelTimer, createTimer, extendTimer, fetchTimer } from '../api/timerApi';

export function sendTimerOperation(
  httpClient: HttpClient,
  operation: TimerOperation,
): Promise<SafetyTimer> {
  const { timerId } = operation;
  switch (operation.kind) {
    case 'start': {
      const { durationMinutes, note, retryUntil } = operation;
      // A late start would run after the user has finished, and raise a false panic.
      if (Date.now() >= retryUntil) return fetchTimer(httpClient, timerId);
      return createTimer(httpClient, { id: timerId, durationMinutes, note });
    }
    case 'extend': {
      const { requestId, durationMinutes } = operation;
      return extendTimer(httpClient, timerId, { id: requestId, durationMinutes });
    }
    case 'cancel':
      return cancelTimer(httpClient, timerId);
  }
}

/** Returns what to tell the user about a refusal with `code`, or null when nothing went wrong. */
export function classifyRefusal({ kind }: TimerOperation, code: string): TimerFailure | null {
  switch (kind) {
    case 'start':
      return code === 'timer_already_running' ? 'alreadyRunning' : 'notStarted';
    case 'extend':
      return 'notExtended';
    case 'cancel':
      return code === 'not_found' ? null : 'notCancelled';
  }
}
