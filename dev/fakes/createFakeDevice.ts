import { createFakeAlarm, type AlarmControls } from './alarm';
import { createFakeBattery, type BatteryControls } from './battery';
import { createFakeContactPicker, type ContactPickerControls } from './contactPicker';
import { createMemoryDisk, type Disk } from './disk';
import { type FakePlatform, FakeProcess } from './FakeProcess';
import { createFakeFiles, type FileControls } from './files';
import { createFakeHaptics, type HapticControls } from './haptics';
import { createFakeLifecycle, type LifecycleControls } from './lifecycle';
import { createFakeLinks, type LinkControls } from './links';
import { createFakeLocalNotifications, type LocalNotificationControls } from './localNotifications';
import { createFakeLocation, type LocationControls } from './location';
import { createFakeNetwork, type NetworkControls } from './network';
import {
  createFakePermissions,
  type PermissionControls,
  type PermissionStates,
} from './permissions';
import { createFakePhotoPicker, type PhotoPickerControls } from './photoPicker';
import { createFakePush, type PushControls } from './push';
import { createFakeSso, type SsoControls } from './sso';
import { createFakeStorage, type StorageControls } from './storage';
import { createFakeTorch, type TorchControls } from './torch';
import type { DeviceAdapters } from '../../frontend/src/adapters';

export interface FakeDeviceOptions {
  platform?: FakePlatform;
  /** Pass an earlier device's `controls.disk` to restart the app on that device. */
  disk?: Disk;
  /** Overrides the states on `disk`. On a new disk every permission is `requestable`. */
  permissions?: PermissionStates;
}

export interface DeviceControls {
  alarm: AlarmControls;
  battery: BatteryControls;
  contactPicker: ContactPickerControls;
  files: FileControls;
  haptics: HapticControls;
  lifecycle: LifecycleControls;
  links: LinkControls;
  localNotifications: LocalNotificationControls;
  location: LocationControls;
  network: NetworkControls;
  permissions: PermissionControls;
  photoPicker: PhotoPickerControls;
  push: PushControls;
  secureStorage: StorageControls;
  sso: SsoControls;
  storage: StorageControls;
  torch: TorchControls;
  disk: Disk;
  /** Kills the app: timers and listeners stop, and its later writes never reach `disk`. */
  dispose(): void;
}

export interface FakeDevice {
  adapters: DeviceAdapters;
  controls: DeviceControls;
}

/** Creates a simulated phone. It imports no React Native, so it runs in Jest, Node and a browser. */
export function createFakeDevice(options: FakeDeviceOptions = {}): FakeDevice {
  const { platform = 'ios', disk = createMemoryDisk() } = options;
  const process = new FakeProcess(platform, disk);
  const lifecycle = createFakeLifecycle(process);
  const permissions = createFakePermissions(disk, options.permissions ?? {});

  const alarm = createFakeAlarm();
  const battery = createFakeBattery(disk);
  const contactPicker = createFakeContactPicker();
  const files = createFakeFiles(process);
  const haptics = createFakeHaptics();
  const links = createFakeLinks();
  const localNotifications = createFakeLocalNotifications(process);
  const location = createFakeLocation(process, permissions.controls, lifecycle.controls);
  const network = createFakeNetwork(process);
  const photoPicker = createFakePhotoPicker(permissions.controls);
  const push = createFakePush(process, lifecycle.controls);
  const secureStorage = createFakeStorage(process, 'secureStorage');
  const sso = createFakeSso();
  const storage = createFakeStorage(process, 'storage');
  const torch = createFakeTorch(permissions.controls);

  return {
    adapters: {
      alarm: alarm.adapter,
      battery: battery.adapter,
      contactPicker: contactPicker.adapter,
      files: files.adapter,
      haptics: haptics.adapter,
      lifecycle: lifecycle.adapter,
      links: links.adapter,
      localNotifications: localNotifications.adapter,
      location: location.adapter,
      network: network.adapter,
      permissions: permissions.adapter,
      photoPicker: photoPicker.adapter,
      push: push.adapter,
      random: { createUuid: () => crypto.randomUUID() },
      secureStorage: secureStorage.adapter,
      sso: sso.adapter,
      storage: storage.adapter,
      Torch: torch.adapter,
    },
    controls: {
      alarm: alarm.controls,
      battery: battery.controls,
      contactPicker: contactPicker.controls,
      files: files.controls,
      haptics: haptics.controls,
      lifecycle: lifecycle.controls,
      links: links.controls,
      localNotifications: localNotifications.controls,
      location: location.controls,
      network: network.controls,
      permissions: permissions.controls,
      photoPicker: photoPicker.controls,
      push: push.controls,
      secureStorage: secureStorage.controls,
      sso: sso.controls,
      storage: storage.controls,
      torch: torch.controls,
      disk,
      dispose: () => process.kill(),
    },
  };
}
