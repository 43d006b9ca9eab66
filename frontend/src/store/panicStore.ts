import type { PanicDetails, PanicEvent } from '../types/generated';
import type { LocationFix } from '../types/geo';

export interface PanicCountdown {
  /** Becomes the id of the request. */
  id: string;
  /** Epoch milliseconds. */
  deadline: number;
}

export interface StoredPanicState {
  countdown: PanicCountdown | null;
  /** The latest event that the server has confirmed, open or ended. */
  event: PanicEvent | null;
  isSummaryDismissed: boolean;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
}

export const INITIAL_PANIC_STATE: StoredPanicState = {
  countdown: null,
  event: null,
  isSummaryDismissed: false,
  clockOffsetMs: 0,
};

export interface RaiseOperation {
  kind: 'raise';
  triggerId: string;
  startedAt: string;
  /** Set when the user said "I'm safe" before delivery was confirmed. */
  endedAt: string | null;
  location: LocationFix | null;
}

interface ResolveOperation {
  kind: 'resolve';
  panicId: string;
  knownTriggerIds: string[];
  endedAt: string;
}

interface DescribeOperation {
  kind: 'describe';
  panicId: string;
  details: PanicDetails;
}

export type PanicOperation = RaiseOperation | ResolveOperation | DescribeOperation;
