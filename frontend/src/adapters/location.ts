import type { LocationFix } from '../types/geo';
import type { Unsubscribe } from '../types/subscription';

export type LocationAvailability = 'precise' | 'approximate' | 'denied' | 'servicesOff';

export function canMeasurePosition(availability: LocationAvailability | undefined): boolean {
  return availability === 'precise' || availability === 'approximate';
}

/** No method shows a permission dialog. */
export interface LocationAdapter {
  getAvailability(): Promise<LocationAvailability>;
  /**
   * Registers the receiver of tracked fixes, which can be batched, repeated and out of order.
   * Call it at module scope: a background launch mounts no component.
   */
  defineTrackingTask(handleFixes: (fixes: LocationFix[]) => Promise<void>): void;
  /** Rejects without permission, and on Android while the app is in the background. */
  startTrackingTask(): Promise<void>;
  stopTrackingTask(): Promise<void>;
  /** The registration outlives the process, so this can be true at launch. */
  isTrackingTaskRunning(): Promise<boolean>;
  /** Resolves to the operating system's cached fix without starting a measurement. */
  getCachedFix(maxAgeMs: number): Promise<LocationFix | null>;
  /** Reports fixes while the app is in the foreground. Rejects without permission. */
  watchFixes(listener: (fix: LocationFix) => void): Promise<Unsubscribe>;
}
