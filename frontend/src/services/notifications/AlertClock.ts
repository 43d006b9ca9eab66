import { createStore } from 'zustand/vanilla';

import type { InboxEntry } from '../../types/notifications';
import { createClockOffsetClient } from '../api/clockOffsetClient';
import type { HttpClient } from '../api/httpClient';
import type { PersistentStore } from '../storage/PersistentStore';
import type { UserScope } from '../user/UserScope';

const MAX_TICK_INTERVAL_MS = 15_000;

/** The server's time. By a fast device clock, a new emergency would already have expired. */
export class AlertClock {
  /** Changes at each expiry and otherwise rarely, so that lists do not render every second. */
  readonly store = createStore(() => ({ now: Date.now() }));
  /** Measures the offset from each response. */
  readonly httpClient: HttpClient;
  private readonly offset: PersistentStore<{ clockOffsetMs: number }>;
  private nextTickAt = 0;

  constructor(scope: UserScope) {
    this.offset = scope.createStore('alertClock', { clockOffsetMs: 0 });
    this.httpClient = createClockOffsetClient(scope.httpClient, this.offset);
  }

  getServerTime(): number {
    return Date.now() + this.offset.getState().clockOffsetMs;
  }

  isTickDue(): boolean {
    return this.getServerTime() >= this.nextTickAt;
  }

  /** Publishes the time, and schedules the next tick no later than the next expiry in `entries`. */
  publishTime(entries: InboxEntry[]): void {
    const now = this.getServerTime();
    const futureExpiries = entries
      .map(({ notification }) => Date.parse(notification.expiresAt))
      .filter((expiresAt) => expiresAt > now);
    this.nextTickAt = Math.min(now + MAX_TICK_INTERVAL_MS, ...futureExpiries);
    this.store.setState({ now });
  }
}
