import { useStore } from 'zustand';

import { useAppServices } from './useServices';
import type { SessionState } from '../services/auth/SessionService';
import type { AccountState } from '../store/sessionStore';

export function useSessionStore(): SessionState {
  return useStore(useAppServices().session.store);
}

export function useAccount(): AccountState {
  return useStore(useAppServices().session.account);
}
