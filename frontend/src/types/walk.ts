import type { FriendWalk } from './generated';
import type { Coordinates } from './geo';
import type { Recipient } from './recipient';

export interface Destination extends Coordinates {
  label: string;
  /** Null for a pin dropped on the map. */
  pointId: string | null;
}

/** How the user finishes a walk. */
export type WalkFinish = 'arrive' | 'end';

export type WalkOutcome = 'declined' | 'expired' | 'cancelled' | 'arrived' | 'ended' | 'timedOut';

export interface WalkDetails {
  walk: FriendWalk;
  friend: Recipient;
}

export type WalkStage =
  | { name: 'idle' }
  | ({ name: 'waiting' | 'destination' | 'active' } & WalkDetails)
  /** The user finished the walk, and the server has not confirmed it. */
  | ({ name: 'finishing'; finish: WalkFinish } & WalkDetails)
  | ({ name: 'closed'; outcome: WalkOutcome } & WalkDetails);
