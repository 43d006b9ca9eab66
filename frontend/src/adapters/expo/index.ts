import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceAdapters } from '..';
import { createAlarmAdapter } from './alarm';
import { batteryAdapter } from './battery';
import { CameraTorch } from './CameraTorch';
import { contactPickerAdapter } from './contactPicker';
import { fileAdapter } from './files';
import { hapticAdapter } from './haptics';
import { lifecycleAdapter } from './lifecycle';
import { linkAdapter } from './links';
import { localNotificationAdapter } from './localNotifications';
import { locationAdapter } from './location';
import { createNetworkAdapter } from './network';
import { permissionAdapter } from './permissions';
import { photoPickerAdapter } from './photoPicker';
import { createPushChannel } from './push';
import { randomAdapter } from './random';
import { secureStorageAdapter } from './secureStorage';
import { createSsoAdapter } from './sso';

/** Its scheme is the one in app.config.ts. */
const APP_REDIRECT_URI = 'com.corporatesafetyalert.app://auth/callback';

/** `apiUrl` is the server's address without a trailing slash. */
export function createExpoAdapters(apiUrl: string): DeviceAdapters {
  return {
    alarm: createAlarmAdapter(),
    battery: batteryAdapter,
    contactPicker: contactPickerAdapter,
    files: fileAdapter,
    haptics: hapticAdapter,
    lifecycle: lifecycleAdapter,
    links: linkAdapter,
    localNotifications: localNotificationAdapter,
    location: locationAdapter,
    network: createNetworkAdapter(apiUrl),
    permissions: permissionAdapter,
    photoPicker: photoPickerAdapter,
    push: createPushChannel(),
    random: randomAdapter,
    secureStorage: secureStorageAdapter,
    sso: createSsoAdapter(APP_REDIRECT_URI),
    storage: AsyncStorage,
    Torch: CameraTorch,
  };
}
