import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withStringsXml } from 'expo/config-plugins';
import { z } from 'zod';

import { version } from './package.json';

const HOME_SCREEN_LABEL = 'Safety Alert';
const SCHEME = 'com.corporatesafetyalert.app';
const PRIMARY_COLOR = '#2D5AF0';

const PERMISSION_TEXTS = {
  location:
    'Your location shows where you are on the site map. It is shared only during a panic, Friend Walk or location share, or when you choose to send it.',
  backgroundLocation:
    'This keeps your location updating while your phone is locked, only during a panic, Friend Walk or other sharing that you start.',
  camera: 'The camera takes photos for your tips and powers the torch.',
  photos: 'Only the photos that you choose are attached to your tip.',
  contacts: 'Choose a friend to follow your walk or location. Your address book isn’t uploaded.',
};

const buildSettingsSchema = z.object({
  APP_BUNDLE_IDENTIFIER: z
    .string()
    .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'Expected a name such as com.example.safety')
    .default(SCHEME),
  APP_BUILD_NUMBER: z.coerce.number().int().positive().default(1),
  GOOGLE_MAPS_API_KEY: z.string().optional(),
  GOOGLE_SERVICES_FILE: z.string().optional(),
  IOS_CRITICAL_ALERTS: z.stringbool().default(false),
});

function createPlugins(assetDirectory: string, googleMapsKey?: string): ExpoConfig['plugins'] {
  const notificationIcon = `${assetDirectory}/notification-icon.png`;
  return [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_TEXTS.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-contacts', { contactsPermission: PERMISSION_TEXTS.contacts }],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.camera,
        photosPermission: PERMISSION_TEXTS.photos,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.location,
        locationAlwaysAndWhenInUsePermission: PERMISSION_TEXTS.backgroundLocation,
        locationAlwaysPermission: PERMISSION_TEXTS.backgroundLocation,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: notificationIcon,
      },
    ],
    [
      'expo-notifications',
      {
        icon: notificationIcon,
        color: PRIMARY_COLOR,
        defaultChannel: 'general-v1',
        sounds: [`${assetDirectory}/alarm.wav`],
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: `${assetDirectory}/splash-light.png`,
        imageWidth: 160,
        backgroundColor: '#F9FAFB',
        dark: { image: `${assetDirectory}/splash-dark.png`, backgroundColor: '#0B1120' },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
  ];
}

/** Android has no config field for a launcher label that differs from `name`. */
function withAndroidLabel(config: ExpoConfig): ExpoConfig {
  return withStringsXml(config, (stringsConfig) => {
    const label = AndroidConfig.Resources.buildResourceItem({
      name: 'app_name',
      value: HOME_SCREEN_LABEL,
    });
    stringsConfig.modResults = AndroidConfig.Strings.setStringItem(
      [label],
      stringsConfig.modResults,
    );
    return stringsConfig;
  });
}

/** `assetDirectory` is the path of frontend/assets relative to the Expo project being built. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  const { data: settings, error } = buildSettingsSchema.safeParse(process.env);
  if (error) throw new Error(`Invalid build settings:\n${z.prettifyError(error)}`);

  return withAndroidLabel({
    name: 'Corporate Safety Alert',
    slug: 'corporate-safety-alert',
    scheme: SCHEME,
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    primaryColor: PRIMARY_COLOR,
    ios: {
      bundleIdentifier: settings.APP_BUNDLE_IDENTIFIER,
      buildNumber: String(settings.APP_BUILD_NUMBER),
      infoPlist: {
        CFBundleDisplayName: HOME_SCREEN_LABEL,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
      entitlements: {
        'com.apple.developer.usernotifications.time-sensitive': true,
        ...(settings.IOS_CRITICAL_ALERTS && {
          'com.apple.developer.usernotifications.critical-alerts': true,
        }),
      },
    },
    android: {
      package: settings.APP_BUNDLE_IDENTIFIER,
      versionCode: settings.APP_BUILD_NUMBER,
      googleServicesFile: settings.GOOGLE_SERVICES_FILE,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        // The foreground is a one-colour silhouette, which is what themed icons need.
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: PRIMARY_COLOR,
      },
      // Without it, Android can postpone a scheduled reminder until after its deadline.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: [
        'android.permission.ACTIVITY_RECOGNITION',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'android.permission.WRITE_CONTACTS',
      ],
    },
    plugins: createPlugins(assetDirectory, settings.GOOGLE_MAPS_API_KEY),
    extra: {
      hasGoogleMapsKey: Boolean(settings.GOOGLE_MAPS_API_KEY),
      hasCriticalAlertsEntitlement: settings.IOS_CRITICAL_ALERTS,
    },
  });
}

export default (): ExpoConfig => createAppConfig('./assets');
