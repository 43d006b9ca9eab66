/** A 4xx response. */
export interface Refusal {
  code: string;
  message: string;
}

export interface QueueEntry<Payload> {
  id: string;
  payload: Payload;
  /** A refused entry stays listed, is not retried and blocks no other entry. */
  refusal: Refusal | null;
}

/** The progress of one entry since the app started. */
export interface DeliveryAttempt {
  isSending: boolean;
  /** Epoch milliseconds of the next attempt; null until an attempt has failed. */
  retryAt: number | null;
}
