import { createStore } from 'zustand/vanilla';

import { registerDevice } from '../api/accountApi';
import type { UserFeature } from '../user/UserFeature';
import type { UserScope } from '../user/UserScope';

/** `unavailable` means that the phone gave no token, as in a build without push credentials. */
export type PushStatus = 'pending' | 'registered' | 'unavailable';

/** Sends the device's push token to the server at each launch, and again when it changes. */
export class PushRegistration implements UserFeature {
  readonly store = createStore<{ status: PushStatus }>(() => ({ status: 'pending' }));
  private registeredToken: string | null = null;

  constructor(private readonly scope: UserScope) {}

  async syncState(): Promise<void> {
    const { adapters, config } = this.scope.device;
    const token = await adapters.push.register().catch(() => null);
    if (token === null) {
      this.store.setState({ status: 'unavailable' });
      return;
    }
    if (token !== this.registeredToken) {
      await registerDevice(this.scope.httpClient, { token, platform: config.platform });
      this.registeredToken = token;
    }
    this.store.setState({ status: 'registered' });
  }
}
