import type { ShareCreateRequest } from './generated';
import type { Recipient } from './recipient';

export type ShareDuration = ShareCreateRequest['durationMinutes'];

export interface OpenShare {
  id: string;
  recipient: Recipient;
  url: string;
  /** By the server's clock. */
  expiresAt: string;
}

export interface ListedShare extends OpenShare {
  /** `expiresAt` in epoch milliseconds of the phone's clock. */
  deadline: number;
  /** The user stopped the share, and the server has not confirmed it. */
  isStopping: boolean;
}
