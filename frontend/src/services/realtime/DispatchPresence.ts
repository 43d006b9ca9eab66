import { createStore } from 'zustand/vanilla';

import { RETRY_INTERVAL_MS } from '../queue/PersistentQueue';
import type { UserFeature } from '../user/UserFeature';
import type { UserScope } from '../user/UserScope';

/** Whether a dispatcher is connected. `online` is null while the app cannot know. */
export class DispatchPresence implements UserFeature {
  readonly store = createStore<{ online: boolean | null }>(() => ({ online: null }));
  private probedAt = 0;

  constructor(private readonly scope: UserScope) {
    scope.realtime.onEvent('dispatch:status', this.store.setState);
    scope.realtime.store.subscribe(() => this.store.setState({ online: null }));
  }

  async syncState(): Promise<void> {
    this.probedAt = Date.now();
    const stateBeforeRequest = this.store.getState();
    const { dispatchStatus } = await this.scope.loadSummary();
    const isSuperseded = this.store.getState() !== stateBeforeRequest;
    if (!isSuperseded && this.scope.realtime.store.getState().isConnected)
      this.store.setState(dispatchStatus);
  }

  /** The summary request is also the probe that clears the offline badge. */
  async checkDeadlines(): Promise<void> {
    const { isOnline } = this.scope.device.connectivity.getState();
    if (!isOnline && Date.now() - this.probedAt >= RETRY_INTERVAL_MS)
      await this.scope.syncFeature(this);
  }
}
