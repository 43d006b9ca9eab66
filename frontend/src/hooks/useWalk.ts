import { useStore } from 'zustand';

import { useUserServices } from './useServices';
import { deriveWalkStage } from '../services/walk/walkStage';
import type { FriendWalk } from '../types/generated';
import type { Coordinates } from '../types/geo';
import type { Destination, WalkStage } from '../types/walk';
import { toDeviceTime } from '../utils/clockOffset';

export function useWalkStage(): WalkStage {
  const { store, queue } = useUserServices().walk;
  return deriveWalkStage(useStore(store), useStore(queue.store).entries);
}

/** Returns `expiresAt` in epoch milliseconds of the phone's clock. */
export function useWalkDeadline({ expiresAt }: FriendWalk): number {
  const { store } = useUserServices().walk;
  return useStore(store, ({ clockOffsetMs }) => toDeviceTime(expiresAt, clockOffsetMs));
}

export function useDraftDestination(): Destination | null {
  return useStore(useUserServices().walk.draft, ({ destination }) => destination);
}

export function useWalkTrail(): Coordinates[] {
  return useStore(useUserServices().walk.trail.store, ({ positions }) => positions);
}

export function useHasFinishFailed(walkId: string): boolean {
  const { attempts } = useUserServices().walk.queue;
  return useStore(attempts, (attemptsById) => Boolean(attemptsById[walkId]?.retryAt));
}
