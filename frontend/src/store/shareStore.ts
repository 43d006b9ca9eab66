import type { Recipient, RecipientDraft } from '../types/recipient';
import type { OpenShare, ShareDuration } from '../types/share';
import { EMPTY_RECIPIENT_DRAFT } from '../utils/recipients';

interface PendingShare {
  id: string;
  recipient: Recipient;
  durationMinutes: ShareDuration;
}

export interface StoredShareState {
  /** Newest first. */
  shares: OpenShare[];
  /** A create request without a response. A retry reuses its `id`. */
  pendingShare: PendingShare | null;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
}

export const INITIAL_SHARE_STATE: StoredShareState = {
  shares: [],
  pendingShare: null,
  clockOffsetMs: 0,
};

export interface ShareDraft {
  recipient: RecipientDraft;
  durationMinutes: ShareDuration;
}

export const INITIAL_SHARE_DRAFT: ShareDraft = {
  recipient: EMPTY_RECIPIENT_DRAFT,
  durationMinutes: 15,
};
