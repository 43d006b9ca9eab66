import type { LocationFix } from '../types/geo';

export interface PingReceipt {
  fix: LocationFix;
  /** Epoch milliseconds at which the server confirmed it. */
  deliveredAt: number;
}

export interface TrackingState {
  isTracking: boolean;
  latestFix: LocationFix | null;
  /** The newest ping that the server has confirmed, by the id of its panic, walk or share. */
  receipts: Record<string, PingReceipt>;
}

export const INITIAL_TRACKING_STATE: TrackingState = {
  isTracking: false,
  latestFix: null,
  receipts: {},
};
