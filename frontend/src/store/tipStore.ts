import type { Tip, TipCategory } from '../types/generated';
import type { Coordinates } from '../types/geo';
import type { TipDraft } from '../types/tips';

export interface TipContent {
  category: TipCategory;
  text: string;
  position: Coordinates | null;
  anonymous: boolean;
}

/** Holds no lookup token: that is read from secure storage for each request. */
export interface QueuedTip extends TipContent {
  id: string;
  photoPaths: string[];
  createdAt: string;
}

export interface QueuedAnswer {
  id: string;
  tipId: string;
  text: string;
  createdAt: string;
}

export interface TipRecordState {
  tipsById: Record<string, Tip>;
}

export interface AnonymousTipState {
  /** Has a key for each stored lookup token. The value is null until the tip is delivered. */
  checkedAtByTipId: Record<string, number | null>;
}

export interface TipDraftState {
  /** The key is `NEW_TIP_DRAFT_KEY` or the id of a refused tip. */
  draftsByKey: Record<string, TipDraft>;
  answersByTipId: Record<string, string>;
}

export interface TipSyncState {
  isSyncing: boolean;
  /** Null until the first fetch of the named tips ends. */
  lastOutcome: 'succeeded' | 'failed' | null;
}

export const NEW_TIP_DRAFT_KEY = 'new';

export const EMPTY_TIP_DRAFT: TipDraft = {
  category: null,
  text: '',
  photoPaths: [],
  attachLocation: false,
  originalPosition: null,
  anonymous: false,
};
