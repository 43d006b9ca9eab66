import type { ComponentType } from 'react';

import type { AlarmAdapter } from './alarm';
import type { BatteryAdapter } from './battery';
import type { ContactPickerAdapter } from './contactPicker';
import type { FileAdapter } from './files';
import type { HapticAdapter } from './haptics';
import type { LifecycleAdapter } from './lifecycle';
import type { LinkAdapter } from './links';
import type { LocalNotificationAdapter } from './localNotifications';
import type { LocationAdapter } from './location';
import type { NetworkAdapter } from './network';
import type { PermissionAdapter } from './permissions';
import type { PhotoPickerAdapter } from './photoPicker';
import type { PushChannel } from './push';
import type { RandomAdapter } from './random';
import type { SsoAdapter } from './sso';
import type { KeyValueStorage } from './storage';
import type { TorchProps } from './torch';

/** Every device capability that the app uses. An entry point passes them to `registerApp`. */
export interface DeviceAdapters {
  alarm: AlarmAdapter;
  battery: BatteryAdapter;
  contactPicker: ContactPickerAdapter;
  files: FileAdapter;
  haptics: HapticAdapter;
  lifecycle: LifecycleAdapter;
  links: LinkAdapter;
  localNotifications: LocalNotificationAdapter;
  location: LocationAdapter;
  network: NetworkAdapter;
  permissions: PermissionAdapter;
  photoPicker: PhotoPickerAdapter;
  push: PushChannel;
  random: RandomAdapter;
  secureStorage: KeyValueStorage;
  sso: SsoAdapter;
  storage: KeyValueStorage;
  Torch: ComponentType<TorchProps>;
}
