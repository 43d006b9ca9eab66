import { useStore } from 'zustand';

import { useNow } from './useNow';
import { useUserServices } from './useServices';
import { derivePanicStage, isActiveStage, type PanicStage } from '../services/panic/panicStage';
import type { PanicOperation } from '../store/panicStore';
import type { DeliveryAttempt, QueueEntry } from '../store/queueStore';
import type { PanicDetails, PanicEvent } from '../types/generated';
import { toDeviceTime } from '../utils/clockOffset';

export type { PanicStage };

export function usePanicOperations(): QueueEntry<PanicOperation>[] {
  return useStore(useUserServices().panic.queue.store, ({ entries }) => entries);
}

export function usePanicStage(): PanicStage {
  return derivePanicStage(useStore(useUserServices().panic.store), usePanicOperations());
}

export function useIsPanicActive(): boolean {
  return isActiveStage(usePanicStage());
}

export function usePanicAttempt(entryId: string): DeliveryAttempt | undefined {
  return useStore(useUserServices().panic.queue.attempts, (attempts) => attempts[entryId]);
}

/** Returns the `onPress` of every Panic button. */
export function usePanicPress(): () => void {
  const { panic } = useUserServices();
  return () => panic.pressPanic();
}

/** Returns the latest details of `event`, which the server may not have yet. */
export function usePanicDetails(event: PanicEvent): { details: PanicDetails; isSent: boolean } {
  const entries = usePanicOperations();
  for (const { payload } of entries) {
    if (payload.kind === 'describe' && payload.panicId === event.id)
      return { details: payload.details, isSent: false };
  }
  return { details: event.details, isSent: true };
}

/** Returns the seconds since `serverTimestamp` by the server's clock, and re-renders each second. */
export function useElapsedSeconds(serverTimestamp: string): number {
  const clockOffsetMs = useStore(useUserServices().panic.store, (state) => state.clockOffsetMs);
  return (useNow(1000) - toDeviceTime(serverTimestamp, clockOffsetMs)) / 1000;
}

/** Whether the server has confirmed any position of `event`. */
export function useHasDeliveredPosition(event: PanicEvent): boolean {
  const hasReceipt = useStore(
    useUserServices().tracker.store,
    ({ receipts }) => event.id in receipts,
  );
  return hasReceipt || event.lastLat !== null;
}
