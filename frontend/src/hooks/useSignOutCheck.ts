import { useNow } from './useNow';
import { useUserServices } from './useServices';
import type { SignOutCheck } from '../services/user/UserScope';

/** Polled, because the result depends on the stores of every feature. */
export function useSignOutCheck(): SignOutCheck {
  useNow(1000);
  return useUserServices().scope.checkSignOut();
}
