import { AppState, type AppStateStatus } from 'react-native';

import type { LifecycleAdapter } from '../lifecycle';

function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export const lifecycleAdapter: LifecycleAdapter = {
  isForeground: () => isForegroundState(AppState.currentState),
  onForegroundChange(listener) {
    let wasForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = isForegroundState(state);
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
