import { createStore } from 'zustand/vanilla';

import type { RealtimeConnection } from '../realtime/RealtimeConnection';

const REPORT_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 6000;

/** Typing in both directions. The protocol has no stop event, so each side uses a timeout. */
export class TypingStatus {
  readonly store = createStore(() => ({ isDispatcherTyping: false }));
  private expiresAt = Infinity;
  private reportedAt = 0;

  constructor(private readonly realtime: RealtimeConnection) {
    realtime.onEvent('chat:typing', () => {
      this.expiresAt = Date.now() + TYPING_TIMEOUT_MS;
      this.store.setState({ isDispatcherTyping: true });
    });
    realtime.onEvent('chat:message', ({ senderRole }) => {
      if (senderRole === 'dispatcher') this.clearIndicator();
    });
    realtime.store.subscribe(({ isConnected }) => {
      if (!isConnected) this.clearIndicator();
    });
  }

  reportUserTyping(): void {
    if (Date.now() - this.reportedAt < REPORT_INTERVAL_MS) return;
    this.reportedAt = Date.now();
    // A late report would be false, so a failed one is not retried.
    void Promise.allSettled([this.realtime.sendCommand('chat:typing', {})]);
  }

  checkExpiry(): void {
    if (Date.now() >= this.expiresAt) this.clearIndicator();
  }

  private clearIndicator(): void {
    this.expiresAt = Infinity;
    this.store.setState({ isDispatcherTyping: false });
  }
}
