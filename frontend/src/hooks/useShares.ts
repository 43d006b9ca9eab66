import { useStore } from 'zustand';

import { useUserServices } from './useServices';
import type { ListedShare, ShareDuration } from '../types/share';
import { toDeviceTime } from '../utils/clockOffset';

export function useShares(): ListedShare[] {
  const { store, stopQueue } = useUserServices().shares;
  const { shares, clockOffsetMs } = useStore(store);
  const { entries } = useStore(stopQueue.store);
  return shares.map((share) => ({
    ...share,
    deadline: toDeviceTime(share.expiresAt, clockOffsetMs),
    isStopping: entries.some(({ id }) => id === share.id),
  }));
}

export function useDraftDuration(): ShareDuration {
  return useStore(useUserServices().shares.draft, ({ durationMinutes }) => durationMinutes);
}
