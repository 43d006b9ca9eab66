import { createDurableValue } from './disk';
import type { Fake, FakeProcess } from './FakeProcess';
import type { LifecycleControls } from './lifecycle';
import type { PermissionControls } from './permissions';
import type { LocationAdapter, LocationAvailability } from '../../frontend/src/adapters/location';
import type { Coordinates, LocationFix } from '../../frontend/src/types/geo';
import type { Unsubscribe } from '../../frontend/src/types/subscription';

/** The centre of the sample site. */
export const DEFAULT_POSITION: Coordinates = { lat: 52.2053, lng: 0.1218 };

const FIX_INTERVAL_MS = 1000;
const PRECISE_ACCURACY_M = 8;
const APPROXIMATE_ACCURACY_M = 3000;

export interface LocationControls {
  getPosition(): Coordinates;
  setPosition(position: Coordinates & { accuracyM?: number }): void;
  areServicesEnabled(): boolean;
  setServicesEnabled(isEnabled: boolean): void;
  isApproximate(): boolean;
  setApproximate(isApproximate: boolean): void;
  hasSignal(): boolean;
  /** Without a signal the position never settles, so no fix is measured. */
  setSignal(hasSignal: boolean): void;
  /** Withholds tracked fixes until `flushBatch`, as Android does in Doze. */
  startBatching(): void;
  flushBatch(): Promise<void>;
  /** Passes `fixes` to the tracking task unchanged, to script duplicates and reordering. */
  deliverFixes(fixes: LocationFix[]): Promise<void>;
  isTracking(): boolean;
  getWatcherCount(): number;
}

export function createFakeLocation(
  process: FakeProcess,
  permissions: PermissionControls,
  lifecycle: LifecycleControls,
): Fake<LocationAdapter, LocationControls> {
  const { disk, platform } = process;
  const position = createDurableValue<Coordinates & { accuracyM?: number }>(
    disk,
    'position',
    DEFAULT_POSITION,
  );
  const servicesEnabled = createDurableValue(disk, 'locationServicesEnabled', true);
  const approximate = createDurableValue(disk, 'locationApproximate', false);
  const signal = createDurableValue(disk, 'locationSignal', true);
  const taskRegistered = createDurableValue(disk, 'trackingTaskRegistered', false);
  const cachedFix = createDurableValue<LocationFix | null>(disk, 'cachedFix', null);
  const watchers = new Set<Unsubscribe>();
  let handleFixes: ((fixes: LocationFix[]) => Promise<void>) | null = null;
  let stopTaskInterval: Unsubscribe | null = null;
  let batch: LocationFix[] | null = null;

  function getAvailability(): LocationAvailability {
    if (!servicesEnabled.get()) return 'servicesOff';
    if (!hasPermission()) return 'denied';
    return approximate.get() ? 'approximate' : 'precise';
  }

  function hasPermission(): boolean {
    return permissions.getState('location') === 'granted';
  }

  function requirePermission(): void {
    if (!hasPermission()) throw new Error('The location permission is not granted.');
  }

  function measureFix(): LocationFix | null {
    if (!hasPermission() || !servicesEnabled.get() || !signal.get()) return null;
    const { lat, lng, accuracyM = PRECISE_ACCURACY_M } = position.get();
    const fix = {
      lat,
      lng,
      accuracyM: approximate.get() ? APPROXIMATE_ACCURACY_M : accuracyM,
      at: new Date().toISOString(),
    };
    cachedFix.set(fix);
    return fix;
  }

  async function deliverFixes(fixes: LocationFix[]): Promise<void> {
    if (handleFixes) await handleFixes(fixes);
    // expo-task-manager unregisters a task that receives an event while it is undefined.
    else setTaskRunning(false);
  }

  function trackFix(): void {
    const fix = measureFix();
    if (!fix) return;
    if (batch) batch.push(fix);
    else void deliverFixes([fix]);
  }

  function setTaskRunning(isRunning: boolean): void {
    taskRegistered.set(isRunning);
    if (isRunning) {
      stopTaskInterval ??= process.startInterval(trackFix, FIX_INTERVAL_MS);
    } else {
      stopTaskInterval?.();
      stopTaskInterval = null;
    }
  }

  setTaskRunning(taskRegistered.get());

  return {
    adapter: {
      getAvailability: async () => getAvailability(),
      defineTrackingTask(handler) {
        handleFixes = handler;
      },
      startTrackingTask: () =>
        process.runWhileAlive(() => {
          requirePermission();
          if (platform === 'android' && !lifecycle.isForeground()) {
            throw new Error(
              'A foreground service cannot start while the app is in the background.',
            );
          }
          if (platform === 'ios' && !servicesEnabled.get()) {
            throw new Error('Location services are disabled.');
          }
          setTaskRunning(true);
        }),
      stopTrackingTask: () => process.runWhileAlive(() => setTaskRunning(false)),
      isTrackingTaskRunning: async () => taskRegistered.get(),
      async getCachedFix(maxAgeMs) {
        const fix = cachedFix.get();
        if (!fix || !hasPermission() || !servicesEnabled.get()) return null;
        return Date.now() - Date.parse(fix.at) <= maxAgeMs ? fix : null;
      },
      async watchFixes(listener) {
        requirePermission();
        const stopInterval = process.startInterval(() => {
          const fix = lifecycle.isForeground() && measureFix();
          if (fix) listener(fix);
        }, FIX_INTERVAL_MS);
        watchers.add(stopInterval);
        return () => {
          stopInterval();
          watchers.delete(stopInterval);
        };
      },
    },
    controls: {
      getPosition: position.get,
      setPosition: position.set,
      areServicesEnabled: servicesEnabled.get,
      setServicesEnabled: servicesEnabled.set,
      isApproximate: approximate.get,
      setApproximate: approximate.set,
      hasSignal: signal.get,
      setSignal: signal.set,
      startBatching() {
        batch ??= [];
      },
      async flushBatch() {
        const fixes = batch ?? [];
        batch = null;
        if (fixes.length > 0) await deliverFixes(fixes);
      },
      deliverFixes,
      isTracking: taskRegistered.get,
      getWatcherCount: () => watchers.size,
    },
  };
}
