import { createStore } from 'zustand/vanilla';

import type { DeliveryAttempt, QueueEntry } from '../../store/queueStore';
import { RefusalError } from '../api/errors';
import type { PersistentStore } from '../storage/PersistentStore';

export const RETRY_INTERVAL_MS = 10_000;

export interface QueueOptions<Payload> {
  /** Must be idempotent: an entry is sent again when its response is lost. */
  sendPayload: (payload: Payload) => Promise<void>;
  /** Whether an entry waits for the entries before it. */
  isOrdered: boolean;
  /** An entry waits while this returns false. */
  isReady?: (payload: Payload) => boolean;
}

/** Stores requests on the phone and sends them until the server accepts or refuses each. */
export class PersistentQueue<Payload> {
  readonly attempts = createStore<Record<string, DeliveryAttempt>>(() => ({}));
  private readonly runningDeliveries = new Map<string, Promise<boolean>>();

  constructor(
    readonly store: PersistentStore<{ entries: QueueEntry<Payload>[] }>,
    private readonly options: QueueOptions<Payload>,
  ) {}

  getEntries(): QueueEntry<Payload>[] {
    return this.store.getState().entries;
  }

  findEntry(id: string): QueueEntry<Payload> | undefined {
    return this.getEntries().find((entry) => entry.id === id);
  }

  /**
   * Appends an entry, or replaces the one with this `id`, and starts sending without waiting for
   * the storage. Resolves to whether the entry was stored.
   */
  putEntry(id: string, payload: Payload): Promise<boolean> {
    const entry = { id, payload, refusal: null };
    const isStored = this.findEntry(id)
      ? this.replaceEntry(entry)
      : this.store.saveState({ entries: [...this.getEntries(), entry] });
    void this.sendDueEntries();
    return isStored;
  }

  async removeEntry(id: string): Promise<void> {
    const { [id]: _removed, ...attempts } = this.attempts.getState();
    this.attempts.setState(attempts, true);
    await this.store.saveState({ entries: this.getEntries().filter((entry) => entry.id !== id) });
  }

  /** Sends the entries whose retry time has come. Never rejects. */
  sendDueEntries(): Promise<void> {
    return this.sendEntries((id) => {
      const remainingMs = (this.attempts.getState()[id]?.retryAt ?? 0) - Date.now();
      // A wait above the interval means that the phone's clock was set back.
      return remainingMs <= 0 || remainingMs > RETRY_INTERVAL_MS;
    });
  }

  /** Sends without waiting for retry times, as after a reconnect. Never rejects. */
  sendAllEntries(): Promise<void> {
    return this.sendEntries(() => true);
  }

  private async sendEntries(isDue: (id: string) => boolean): Promise<void> {
    const { isOrdered, isReady = () => true } = this.options;
    const waitingEntries = this.getEntries().filter(
      (entry) => !entry.refusal && isReady(entry.payload),
    );
    const outcomes = await Promise.all(
      (isOrdered ? waitingEntries.slice(0, 1) : waitingEntries).map(
        (entry) =>
          this.runningDeliveries.get(entry.id) ?? (isDue(entry.id) && this.startDelivery(entry)),
      ),
    );
    if (outcomes.includes(true)) await this.sendDueEntries();
  }

  private startDelivery(entry: QueueEntry<Payload>): Promise<boolean> {
    const delivery = this.deliverEntry(entry).finally(() =>
      this.runningDeliveries.delete(entry.id),
    );
    this.runningDeliveries.set(entry.id, delivery);
    return delivery;
  }

  /** Resolves to whether the server answered. An entry replaced meanwhile stays in the queue. */
  private async deliverEntry(entry: QueueEntry<Payload>): Promise<boolean> {
    const { id } = entry;
    const retryAt = Date.now() + RETRY_INTERVAL_MS;
    this.setAttempt(id, {
      isSending: true,
      retryAt: this.attempts.getState()[id]?.retryAt ?? null,
    });
    try {
      await this.options.sendPayload(entry.payload);
      if (this.findEntry(id) === entry) await this.removeEntry(id);
    } catch (error) {
      if (!(error instanceof RefusalError)) {
        this.setAttempt(id, { isSending: false, retryAt });
        return false;
      }
      const refusal = { code: error.code, message: error.message };
      if (this.findEntry(id) === entry) await this.replaceEntry({ ...entry, refusal });
    }
    this.setAttempt(id, { isSending: false, retryAt: null });
    return true;
  }

  private replaceEntry(replacement: QueueEntry<Payload>): Promise<boolean> {
    const entries = this.getEntries().map((entry) =>
      entry.id === replacement.id ? replacement : entry,
    );
    return this.store.saveState({ entries });
  }

  private setAttempt(id: string, attempt: DeliveryAttempt): void {
    if (this.findEntry(id)) this.attempts.setState({ [id]: attempt });
  }
}
