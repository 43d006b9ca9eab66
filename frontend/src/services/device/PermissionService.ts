import { createStore } from 'zustand/vanilla';

import type { DeviceAdapters } from '../../adapters';
import { canMeasurePosition } from '../../adapters/location';
import type { PermissionKind } from '../../adapters/permissions';
import type { DevicePermissionState } from '../../store/permissionStore';

export class PermissionService {
  readonly store = createStore<DevicePermissionState>(() => ({}));

  constructor(private readonly adapters: DeviceAdapters) {}

  async refreshPermissions(): Promise<void> {
    const { permissions, localNotifications } = this.adapters;
    const [location, backgroundLocation, notifications, camera, emergencySoundMode] =
      await Promise.all([
        permissions.getPermission('location'),
        permissions.getPermission('backgroundLocation'),
        permissions.getPermission('notifications'),
        permissions.getPermission('camera'),
        localNotifications.getEmergencySoundMode(),
        this.checkLocationAvailable(),
      ]);
    this.store.setState({
      location,
      backgroundLocation,
      notifications,
      camera,
      emergencySoundMode,
    });
  }

  /** Resolves to whether the device can measure a position now. */
  async checkLocationAvailable(): Promise<boolean> {
    const locationAvailability = await this.adapters.location.getAvailability();
    if (locationAvailability !== this.store.getState().locationAvailability)
      this.store.setState({ locationAvailability });
    return canMeasurePosition(locationAvailability);
  }

  /**
   * Shows the system dialog, or opens the system settings when the permission is blocked.
   * Resolves to whether the permission is granted.
   */
  async requestPermission(kind: PermissionKind): Promise<boolean> {
    const { permissions } = this.adapters;
    // Neither platform offers background location before foreground location is granted.
    if (kind === 'backgroundLocation' && !(await this.requestPermission('location'))) return false;
    if ((await permissions.getPermission(kind)) === 'blocked')
      await permissions.openSystemSettings();
    else await permissions.requestPermission(kind);
    await this.refreshPermissions();
    return this.store.getState()[kind] === 'granted';
  }

  /** Takes the user to where the current `locationAvailability` can be improved. */
  async enableLocation(): Promise<void> {
    if (this.store.getState().location === 'granted')
      await this.adapters.permissions.openSystemSettings();
    else await this.requestPermission('location');
  }
}
