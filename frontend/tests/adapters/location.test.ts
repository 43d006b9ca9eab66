import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { locationAdapter } from '../../src/adapters/expo/location';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const location = jest.mocked(Location);
const getPermission = Location.getForegroundPermissionsAsync as jest.Mock;
const FIX = { lat: 52.2, lng: 0.12, accuracyM: 8, at: '2027-01-09T22:41:00.000Z' };

function createLocation(accuracy: number | null = FIX.accuracyM) {
  const coords = { latitude: FIX.lat, longitude: FIX.lng, accuracy };
  return { coords, timestamp: Date.parse(FIX.at) } as Location.LocationObject;
}

async function runTask(data: unknown) {
  const handleFixes = jest.fn();
  locationAdapter.defineTrackingTask(handleFixes);
  await (defineTask as jest.Mock).mock.lastCall[1]({ data });
  return handleFixes.mock.lastCall[0];
}

beforeEach(() => jest.resetAllMocks());

test('starts the defined task with options that track a stationary, locked phone', async () => {
  locationAdapter.defineTrackingTask(jest.fn());

  await locationAdapter.startTrackingTask();

  expect(location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    jest.mocked(defineTask).mock.lastCall![0],
    expect.objectContaining({
      accuracy: Location.Accuracy.BestForNavigation,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: expect.objectContaining({ killServiceOnDestroy: false }),
    }),
  );
});

test.each([
  [true, 1],
  [false, 0],
])('with task registration %p, stopping makes %i native calls', async (isRegistered, callCount) => {
  location.hasStartedLocationUpdatesAsync.mockResolvedValue(isRegistered);

  await locationAdapter.stopTrackingTask();

  expect(location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(callCount);
});

test('passes tracked fixes on with their own timestamps', async () => {
  expect(await runTask({ locations: [createLocation()] })).toEqual([FIX]);
});

test('drops a fix that Core Location marks as invalid', async () => {
  expect(await runTask({ locations: [createLocation(-1)] })).toEqual([]);
});

test('gives a fix without accuracy a wide radius', async () => {
  expect(await runTask({ locations: [createLocation(null)] })).toEqual([
    { ...FIX, accuracyM: 2000 },
  ]);
});

test('passes a task error on as an empty batch', async () => {
  expect(await runTask(null)).toEqual([]);
});

test.each([
  [true, { granted: true, ios: { accuracy: 'full' } }, 'precise'],
  [true, { granted: true, android: { accuracy: 'fine' } }, 'precise'],
  [true, { granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [true, { granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [true, { granted: false }, 'denied'],
  [false, { granted: false }, 'servicesOff'],
])('services %p and permission %j give %s', async (areServicesEnabled, permission, expected) => {
  location.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);
  getPermission.mockResolvedValue(permission);

  expect(await locationAdapter.getAvailability()).toBe(expected);
});

test('limits the age of the cached fix', async () => {
  getPermission.mockResolvedValue({ granted: true });
  location.getLastKnownPositionAsync.mockResolvedValue(createLocation());

  expect(await locationAdapter.getCachedFix(60_000)).toEqual(FIX);
  expect(location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 60_000 });
});

test('has no cached fix without permission', async () => {
  getPermission.mockResolvedValue({ granted: false });
  location.getLastKnownPositionAsync.mockRejectedValue(new Error('Not authorized'));

  expect(await locationAdapter.getCachedFix(60_000)).toBeNull();
});

test('watches without a system settings dialog', async () => {
  await locationAdapter.watchFixes(jest.fn());

  expect(location.watchPositionAsync.mock.lastCall![0].mayShowUserSettingsDialog).toBe(false);
});
