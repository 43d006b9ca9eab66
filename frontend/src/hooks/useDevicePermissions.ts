import { useStore } from 'zustand';

import { useAppServices, useUserServices } from './useServices';
import type { PushStatus } from '../services/notifications/PushRegistration';
import type { DevicePermissionState } from '../store/permissionStore';

export function useDevicePermissions(): DevicePermissionState {
  return useStore(useAppServices().permissions.store);
}

export function usePushStatus(): PushStatus {
  return useStore(useUserServices().pushRegistration.store, ({ status }) => status);
}
