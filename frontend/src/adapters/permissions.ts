export type PermissionKind = 'location' | 'backgroundLocation' | 'notifications' | 'camera';

/** `requestable` shows a system dialog on request; `blocked` changes only in system settings. */
export type PermissionState = 'granted' | 'requestable' | 'blocked';

export interface PermissionAdapter {
  getPermission(kind: PermissionKind): Promise<PermissionState>;
  requestPermission(kind: PermissionKind): Promise<PermissionState>;
  openSystemSettings(): Promise<void>;
}
