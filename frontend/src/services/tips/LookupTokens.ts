import type { DeviceAdapters } from '../../adapters';
import type { AnonymousTipState } from '../../store/tipStore';
import { RefusalError } from '../api/errors';
import type { PersistentStore } from '../storage/PersistentStore';
import type { UserScope } from '../user/UserScope';

function getStorageKey(tipId: string): string {
  return `tipLookupToken.${tipId}`;
}

/**
 * The secrets that prove authorship of anonymous tips. Each has its own secure storage key, because
 * a value there may be limited to 2 KB. That storage cannot list its keys, so `store` is the index.
 */
export class LookupTokens {
  readonly store: PersistentStore<AnonymousTipState>;
  private readonly adapters: DeviceAdapters;

  constructor(scope: UserScope) {
    this.adapters = scope.device.adapters;
    this.store = scope.createStore<AnonymousTipState>('anonymousTips', { checkedAtByTipId: {} });
  }

  /** Resolves to whether the token was stored. */
  async createToken(tipId: string): Promise<boolean> {
    const { secureStorage, random } = this.adapters;
    // The index is written first, so that sign-out finds every token.
    if (!(await this.saveCheckTime(tipId, null))) return false;
    try {
      await secureStorage.setItem(getStorageKey(tipId), random.createUuid());
      return true;
    } catch {
      return false;
    }
  }

  async requireToken(tipId: string): Promise<string> {
    const token = await this.adapters.secureStorage.getItem(getStorageKey(tipId));
    if (token !== null) return token;
    throw new RefusalError('lookup_token_missing', `No lookupToken is stored for tipId ${tipId}.`);
  }

  /** Resolves to undefined for a named tip. */
  async findToken(tipId: string): Promise<string | undefined> {
    return this.hasToken(tipId) ? this.requireToken(tipId) : undefined;
  }

  hasToken(tipId: string): boolean {
    return tipId in this.store.getState().checkedAtByTipId;
  }

  listDeliveredTips(): { tipId: string; checkedAt: number }[] {
    return Object.entries(this.store.getState().checkedAtByTipId).flatMap(([tipId, checkedAt]) =>
      checkedAt === null ? [] : { tipId, checkedAt },
    );
  }

  /** Records that the server has just returned this tip. Does nothing for a named tip. */
  async markChecked(tipId: string): Promise<void> {
    if (this.hasToken(tipId)) await this.saveCheckTime(tipId, Date.now());
  }

  /** Never rejects: a token that cannot be removed stays in the index until sign-out. */
  async removeToken(tipId: string): Promise<void> {
    if (!this.hasToken(tipId)) return;
    try {
      await this.adapters.secureStorage.removeItem(getStorageKey(tipId));
    } catch {
      return;
    }
    const { [tipId]: _removed, ...checkedAtByTipId } = this.store.getState().checkedAtByTipId;
    await this.store.saveState({ checkedAtByTipId });
  }

  async removeAllTokens(): Promise<void> {
    const tipIds = Object.keys(this.store.getState().checkedAtByTipId);
    await Promise.all(tipIds.map((tipId) => this.removeToken(tipId)));
  }

  private saveCheckTime(tipId: string, checkedAt: number | null): Promise<boolean> {
    const { checkedAtByTipId } = this.store.getState();
    return this.store.saveState({ checkedAtByTipId: { ...checkedAtByTipId, [tipId]: checkedAt } });
  }
}
