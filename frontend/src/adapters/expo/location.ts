import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { LocationFix } from '../../types/geo';
import type { LocationAdapter } from '../location';

const TRACKING_TASK_NAME = 'location-tracking';
const FIX_INTERVAL_MS = 1000;

/** The radius of Android's approximate location, so an unrated fix never passes as precise. */
const UNKNOWN_ACCURACY_M = 2000;

const MEASUREMENT_OPTIONS: Location.LocationOptions = {
  // At any lower accuracy Android can impose a minimum distance, and a stationary user sends nothing.
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: FIX_INTERVAL_MS,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

const TRACKING_OPTIONS: Location.LocationTaskOptions = {
  ...MEASUREMENT_OPTIONS,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    // The text is visible on the lock screen, so it does not reveal a panic.
    notificationTitle: 'Safety Alert',
    notificationBody: 'Your location is in use.',
    killServiceOnDestroy: false,
  },
};

function convertToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy ?? UNKNOWN_ACCURACY_M,
    at: new Date(timestamp).toISOString(),
  };
}

/** Core Location marks invalid coordinates with a negative accuracy. */
function isValidLocation({ coords }: Location.LocationObject): boolean {
  return coords.accuracy === null || coords.accuracy >= 0;
}

function isTrackingTaskRunning(): Promise<boolean> {
  return Location.hasStartedLocationUpdatesAsync(TRACKING_TASK_NAME);
}

export const locationAdapter: LocationAdapter = {
  async getAvailability() {
    // iOS reports the permission as denied while services are off, so services are checked first.
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
    const { granted, ios, android } = await Location.getForegroundPermissionsAsync();
    if (!granted) return 'denied';
    return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse'
      ? 'approximate'
      : 'precise';
  },
  defineTrackingTask(handleFixes) {
    TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
      TRACKING_TASK_NAME,
      // An error event has no locations, but it still lets the app evaluate its deadlines.
      ({ data }) => handleFixes((data?.locations ?? []).filter(isValidLocation).map(convertToFix)),
    );
  },
  startTrackingTask: () => Location.startLocationUpdatesAsync(TRACKING_TASK_NAME, TRACKING_OPTIONS),
  async stopTrackingTask() {
    // Stopping an unregistered task rejects.
    if (await isTrackingTaskRunning()) await Location.stopLocationUpdatesAsync(TRACKING_TASK_NAME);
  },
  isTrackingTaskRunning,
  async getCachedFix(maxAgeMs) {
    const { granted } = await Location.getForegroundPermissionsAsync();
    if (!granted) return null;
    const location = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return location && isValidLocation(location) ? convertToFix(location) : null;
  },
  async watchFixes(listener) {
    const subscription = await Location.watchPositionAsync(MEASUREMENT_OPTIONS, (location) => {
      if (isValidLocation(location)) listener(convertToFix(location));
    });
    return () => subscription.remove();
  },
};
