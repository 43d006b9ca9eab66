import type { TipCategory, TipReply, TipState } from './generated';
import type { Coordinates } from './geo';

export interface TipDraft {
  category: TipCategory | null;
  text: string;
  /** Relative to the document directory. */
  photoPaths: string[];
  attachLocation: boolean;
  /** The position of the refused tip that this draft edits. A new tip measures its own. */
  originalPosition: Coordinates | null;
  anonymous: boolean;
}

export type PhotoFailure = 'cameraDenied' | 'tooLarge' | 'importFailed';

export type DeliveryStatus = 'queued' | 'sending' | 'refused';

export type TipStatus = DeliveryStatus | TipState;

export type AttentionReason = 'refusedTip' | 'refusedAnswer' | 'question';

/** A file on the phone until the tip is delivered, and a path on the server afterwards. */
export interface TipPhoto {
  origin: 'device' | 'server';
  path: string;
}

export interface TipReplyView extends TipReply {
  status: DeliveryStatus | 'sent';
  refusalCode: string | null;
}

/** A tip as the screens show it, whether it is in the queue or on the server. */
export interface TipView {
  id: string;
  status: TipStatus;
  refusalCode: string | null;
  attentionReason: AttentionReason | null;
  category: TipCategory;
  text: string;
  photos: TipPhoto[];
  hasLocation: boolean;
  anonymous: boolean;
  createdAt: string;
  /** Epoch milliseconds at which a delivered anonymous tip was last read from the server. */
  checkedAt: number | null;
  replies: TipReplyView[];
}
