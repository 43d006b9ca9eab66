import type { FriendWalk } from '../types/generated';
import type { Recipient, RecipientDraft } from '../types/recipient';
import type { Destination, WalkFinish } from '../types/walk';
import { EMPTY_RECIPIENT_DRAFT } from '../utils/recipients';

export interface StoredWalkState {
  /** The latest walk that the server has confirmed, open or closed. */
  walk: FriendWalk | null;
  /** The latest create request. A retry reuses its `id`. */
  invitation: { id: string; friend: Recipient } | null;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  /** Whether `walk.expiresAt` has passed. A later deadline from the server resets it. */
  isOverdue: boolean;
  isSummaryDismissed: boolean;
}

export const INITIAL_WALK_STATE: StoredWalkState = {
  walk: null,
  invitation: null,
  clockOffsetMs: 0,
  isOverdue: false,
  isSummaryDismissed: false,
};

export interface WalkDraft {
  recipient: RecipientDraft;
  destination: Destination | null;
}

export const INITIAL_WALK_DRAFT: WalkDraft = {
  recipient: EMPTY_RECIPIENT_DRAFT,
  destination: null,
};

export interface FinishOperation {
  walkId: string;
  finish: WalkFinish;
}
