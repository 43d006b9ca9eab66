import { createStore } from 'zustand/vanilla';

import { createSessionStores, type SessionStores } from './sessionStores';
import { SessionTokens } from './SessionTokens';
import type { QueueEntry } from '../../store/queueStore';
import type { AccountState } from '../../store/sessionStore';
import type { TokenPair, User } from '../../types/generated';
import type { SignInOutcome } from '../../types/session';
import { exchangeSsoGrant, revokeSession } from '../api/accountApi';
import { isRefusal, UnreachableError } from '../api/errors';
import type { DeviceServices } from '../deviceServices';
import { PersistentQueue } from '../queue/PersistentQueue';
import { PersistentStore } from '../storage/PersistentStore';
import { createUserServices, type UserServices } from '../userServices';

export type SessionState =
  | { status: 'restoring' | 'storageUnavailable' | 'signedOut'; userServices: null }
  | { status: 'signedIn'; userServices: UserServices };

/** Signs in and out. Each session has its own `UserServices`, which end with it. */
export class SessionService {
  readonly store = createStore<SessionState>(() => ({ status: 'restoring', userServices: null }));
  readonly account: SessionStores['account'];
  /** The refresh tokens of sign-outs that have not reached the server. */
  readonly signOutQueue: PersistentQueue<string>;
  private readonly credentials: SessionStores['credentials'];
  private restoration: Promise<void> | null = null;

  constructor(private readonly device: DeviceServices) {
    const { secureStorage } = device.adapters;
    const stores = createSessionStores(device.adapters);
    this.account = stores.account;
    this.credentials = stores.credentials;
    this.signOutQueue = new PersistentQueue(
      new PersistentStore<{ entries: QueueEntry<string>[] }>(secureStorage, 'signOutQueue', {
        entries: [],
      }),
      {
        sendPayload: (refreshToken) => revokeSession(device.publicClient, refreshToken),
        isOrdered: false,
      },
    );
  }

  /** Resumes the stored session without any network request. Runs again after a storage failure. */
  restoreSession(): Promise<void> {
    this.restoration ??= this.loadSession().catch(() => {
      this.restoration = null;
      this.store.setState({ status: 'storageUnavailable', userServices: null });
    });
    return this.restoration;
  }

  async signIn(): Promise<SignInOutcome> {
    try {
      const { sso } = await this.device.content.fetchSite();
      if (!sso) return 'unreachable';
      const forceLogin = this.account.getState().sessionEnd === 'signedOut';
      const result = await this.device.adapters.sso.requestGrant(sso, forceLogin);
      if (result.outcome !== 'granted') return result.outcome;
      // A sign-out that arrived later would revoke shares of the new session.
      await this.signOutQueue.sendAllEntries();
      const { user, ...tokens } = await exchangeSsoGrant(this.device.publicClient, result.grant);
      await this.credentials.saveState({ tokens });
      await this.account.saveState({ user, sessionEnd: null });
      await this.startSession(user, tokens);
      return 'signedIn';
    } catch (error) {
      if (isRefusal(error, 'account_deactivated')) return 'deactivated';
      return error instanceof UnreachableError ? 'unreachable' : 'failed';
    }
  }

  /** Erases the user's data from the phone. Does nothing while a feature blocks sign-out. */
  async signOut(): Promise<void> {
    const { userServices } = this.store.getState();
    const { tokens } = this.credentials.getState();
    if (!userServices || !tokens || userServices.scope.checkSignOut().blocker) return;
    void this.signOutQueue.putEntry(this.device.adapters.random.createUuid(), tokens.refreshToken);
    await this.endSession(userServices, { sessionEnd: 'signedOut', hasSeenPermissions: false });
    await userServices.scope.eraseData();
  }

  private async loadSession(): Promise<void> {
    await Promise.all([
      this.account.loadState(),
      this.credentials.loadState(),
      this.signOutQueue.store.loadState(),
    ]);
    const { user } = this.account.getState();
    const { tokens } = this.credentials.getState();
    if (user && tokens) return this.startSession(user, tokens);
    // Keychain items survive an uninstall.
    if (tokens) await this.credentials.saveState({ tokens: null });
    this.store.setState({ status: 'signedOut', userServices: null });
  }

  private async startSession(user: User, tokens: TokenPair): Promise<void> {
    const sessionTokens = new SessionTokens(tokens, this.device.publicClient, {
      onRotated: (rotatedTokens) => this.credentials.saveState({ tokens: rotatedTokens }),
      // The user's stored data stays, so their queued panic is sent when they sign in again.
      onExpired: () => {
        const sessionEnd = userServices.panic.isActive() ? 'expiredDuringPanic' : 'expired';
        void this.endSession(userServices, { sessionEnd });
      },
    });
    const userServices = await createUserServices(this.device, user, sessionTokens);
    this.store.setState({ status: 'signedIn', userServices });
  }

  private async endSession({ scope }: UserServices, changes: Partial<AccountState>): Promise<void> {
    this.store.setState({ status: 'signedOut', userServices: null });
    await Promise.all([
      scope.stopFeatures(),
      this.account.saveState({ ...changes, user: null }),
      this.credentials.saveState({ tokens: null }),
    ]);
  }
}
