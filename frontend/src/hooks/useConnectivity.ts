import { useStore } from 'zustand';

import { useAppServices, useUserServices } from './useServices';

export function useIsOnline(): boolean {
  return useStore(useAppServices().connectivity, ({ isOnline }) => isOnline);
}

/** Null while the app cannot know, so that no screen shows an outdated status. */
export function useIsDispatchOnline(): boolean | null {
  const online = useStore(useUserServices().dispatchPresence.store, (state) => state.online);
  return useIsOnline() ? online : null;
}
