import type { SafetyTimer } from '../types/generated';
import type { TimerDraft } from '../validation/timerFormSchema';

export type TimerFailure =
  'notStarted' | 'alreadyRunning' | 'notExtended' | 'notCancelled' | 'lost';

export interface StoredTimerState {
  draft: TimerDraft;
  /** The latest timer that the server has confirmed, running or ended. */
  timer: SafetyTimer | null;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  failure: TimerFailure | null;
  /** The ended timer whose summary the user has seen. */
  dismissedTimerId: string | null;
}

export const INITIAL_TIMER_STATE: StoredTimerState = {
  draft: { minutes: '30', isCustom: false, note: '' },
  timer: null,
  clockOffsetMs: 0,
  failure: null,
  dismissedTimerId: null,
};

/** Times are epoch milliseconds on the phone's clock. */
interface BaseOperation {
  timerId: string;
  requestedAt: number;
  /** The earliest time at which the server can raise a panic, whatever became of this request. */
  endsAt: number;
}

interface StartOperation extends BaseOperation {
  kind: 'start';
  durationMinutes: number;
  note: string;
  /** After this time the app only checks whether an earlier attempt arrived. */
  retryUntil: number;
}

interface ExtendOperation extends BaseOperation {
  kind: 'extend';
  requestId: string;
  durationMinutes: number;
}

interface CancelOperation extends BaseOperation {
  kind: 'cancel';
}

export type TimerOperation = StartOperation | ExtendOperation | CancelOperation;
