import type { EmergencySoundMode } from '../adapters/localNotifications';
import type { LocationAvailability } from '../adapters/location';
import type { PermissionKind, PermissionState } from '../adapters/permissions';

/** A value is absent until it has been read from the device. */
export interface DevicePermissionState extends Partial<Record<PermissionKind, PermissionState>> {
  locationAvailability?: LocationAvailability;
  emergencySoundMode?: EmergencySoundMode;
}
