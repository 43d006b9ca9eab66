import { useStore } from 'zustand';

import { useUserServices } from './useServices';
import type { PingReceipt } from '../store/trackingStore';
import type { LocationFix } from '../types/geo';

export function useIsTracking(): boolean {
  return useStore(useUserServices().tracker.store, ({ isTracking }) => isTracking);
}

/** Changes each second. Call it only in the component that shows the position. */
export function useTrackedFix(): LocationFix | null {
  return useStore(useUserServices().tracker.store, ({ latestFix }) => latestFix);
}

export function usePingReceipt(parentId: string): PingReceipt | undefined {
  return useStore(useUserServices().tracker.store, ({ receipts }) => receipts[parentId]);
}
