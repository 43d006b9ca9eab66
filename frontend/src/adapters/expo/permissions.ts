import { Camera } from 'expo-camera';
import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import type { PermissionAdapter, PermissionKind, PermissionState } from '../permissions';
import { createNotificationChannels } from './notificationChannels';

interface PermissionResponse {
  granted: boolean;
  canAskAgain: boolean;
}

interface PermissionMethods {
  get(): Promise<PermissionResponse>;
  request(): Promise<PermissionResponse>;
}

async function requestNotificationPermission(): Promise<PermissionResponse> {
  // Android 13 shows no dialog until a channel exists.
  await createNotificationChannels();
  const allowCriticalAlerts = Constants.expoConfig?.extra?.hasCriticalAlertsEntitlement === true;
  return Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true, allowCriticalAlerts },
  });
}

const METHODS: Record<PermissionKind, PermissionMethods> = {
  location: {
    get: Location.getForegroundPermissionsAsync,
    request: Location.requestForegroundPermissionsAsync,
  },
  backgroundLocation: {
    get: Location.getBackgroundPermissionsAsync,
    request: Location.requestBackgroundPermissionsAsync,
  },
  notifications: { get: Notifications.getPermissionsAsync, request: requestNotificationPermission },
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
};

function convertToState({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

export const permissionAdapter: PermissionAdapter = {
  getPermission: async (kind) => convertToState(await METHODS[kind].get()),
  requestPermission: async (kind) => convertToState(await METHODS[kind].request()),
  openSystemSettings: openSettings,
};
