import type { DeviceAdapters } from '../../adapters';
import { type AccountState, INITIAL_ACCOUNT_STATE } from '../../store/sessionStore';
import type { TokenPair } from '../../types/generated';
import { PersistentStore } from '../storage/PersistentStore';

export interface SessionStores {
  account: PersistentStore<AccountState>;
  credentials: PersistentStore<{ tokens: TokenPair | null }>;
}

export function createSessionStores({ storage, secureStorage }: DeviceAdapters): SessionStores {
  return {
    account: new PersistentStore(storage, 'account', INITIAL_ACCOUNT_STATE),
    credentials: new PersistentStore<{ tokens: TokenPair | null }>(secureStorage, 'credentials', {
      tokens: null,
    }),
  };
}
