import { Camera } from 'expo-camera';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import { permissionAdapter } from '../../src/adapters/expo/permissions';

jest.mock('expo-camera');
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-location');
jest.mock('expo-notifications', () => jest.requireActual('./notificationsMock'));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('reports response %j as %s', async (response, expected) => {
  (Location.getForegroundPermissionsAsync as jest.Mock).mockResolvedValueOnce(response);

  expect(await permissionAdapter.getPermission('location')).toBe(expected);
});

test.each([
  ['location', Location.requestForegroundPermissionsAsync],
  ['backgroundLocation', Location.requestBackgroundPermissionsAsync],
  ['notifications', Notifications.requestPermissionsAsync],
  ['camera', Camera.requestCameraPermissionsAsync],
] as const)('requests %s from its own module', async (kind, requestPermission) => {
  (requestPermission as jest.Mock).mockResolvedValueOnce({ granted: true });

  expect(await permissionAdapter.requestPermission(kind)).toBe('granted');
});

test.each([true, false])(
  'the critical alerts request follows entitlement %p',
  async (isEntitled) => {
    Constants.expoConfig!.extra = { hasCriticalAlertsEntitlement: isEntitled };
    const requestPermission = Notifications.requestPermissionsAsync as jest.Mock;
    requestPermission.mockResolvedValueOnce({ granted: true });

    await permissionAdapter.requestPermission('notifications');

    expect(requestPermission.mock.lastCall[0].ios.allowCriticalAlerts).toBe(isEntitled);
  },
);
