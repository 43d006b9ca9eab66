import type { User } from '../types/generated';

export interface AccountState {
  /** Null while signed out. Unlike the keychain, it does not survive a reinstall. */
  user: User | null;
  hasSeenPermissions: boolean;
  /** How the previous session ended. */
  sessionEnd: 'signedOut' | 'expired' | 'expiredDuringPanic' | null;
}

export const INITIAL_ACCOUNT_STATE: AccountState = {
  user: null,
  hasSeenPermissions: false,
  sessionEnd: null,
};
