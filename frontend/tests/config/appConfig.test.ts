import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

type ManifestElement = { $: Record<string, string> };

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const CRITICAL_ALERTS = 'com.apple.developer.usernotifications.critical-alerts';
const MAPS_KEY = 'com.google.android.geo.API_KEY';

function introspectProject(project: string, settings: Record<string, string> = {}) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(ROOT_DIRECTORY, project),
      env: {
        NODE_ENV: 'test',
        PATH: process.env.PATH,
        EXPO_OFFLINE: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        ...settings,
      },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  const { _internal, ...config } = JSON.parse(output);
  const { ios, android } = _internal.modResults;
  const { manifest } = android.manifest;
  return { config, ios, android, manifest, application: manifest.application[0] };
}

function findAttributes(elements: ManifestElement[], name: string) {
  return elements.find((element) => element.$['android:name'] === name)?.$;
}

describe('a build without settings', () => {
  const { config, ios, android, manifest, application } = introspectProject('frontend');

  function findPermission(name: string) {
    return findAttributes(manifest['uses-permission'], `android.permission.${name}`);
  }

  test('has the short home-screen label', () => {
    expect(ios.infoPlist.CFBundleDisplayName).toBe('Safety Alert');
    expect(android.strings.resources.string).toContainEqual({
      $: { name: 'app_name' },
      _: 'Safety Alert',
    });
  });

  test('can track and sound the alarm in the iOS background', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['location', 'audio']));
  });

  test.each(['Microphone', 'FaceID', 'Motion'])('does not declare iOS %s access', (name) => {
    expect(ios.infoPlist).not.toHaveProperty(`NS${name}UsageDescription`);
  });

  test('keeps no default permission text of a plugin', () => {
    expect(JSON.stringify(ios.infoPlist)).not.toContain('Allow $(PRODUCT_NAME)');
  });

  test('requires TLS outside the local network on iOS', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test.each([
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'FOREGROUND_SERVICE_LOCATION',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'CAMERA',
    'READ_CONTACTS',
  ])('declares Android permission %s', (name) => {
    expect(findPermission(name)).toEqual({ 'android:name': `android.permission.${name}` });
  });

  test.each(['RECORD_AUDIO', 'WRITE_CONTACTS', 'ACTIVITY_RECOGNITION'])(
    'removes Android permission %s',
    (name) => {
      expect(findPermission(name)).toMatchObject({ 'tools:node': 'remove' });
    },
  );

  test('is excluded from Android backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('has no Google Maps key', () => {
    expect(findAttributes(application['meta-data'], MAPS_KEY)).toBeUndefined();
    expect(config.extra.hasGoogleMapsKey).toBe(false);
  });

  test('has no critical alerts entitlement', () => {
    expect(ios.entitlements[CRITICAL_ALERTS]).toBeUndefined();
    expect(config.extra.hasCriticalAlertsEntitlement).toBe(false);
  });
});

describe('a development build with settings', () => {
  const { config, ios, application } = introspectProject('dev', {
    APP_BUNDLE_IDENTIFIER: 'com.example.safety',
    GOOGLE_MAPS_API_KEY: 'maps-key',
    IOS_CRITICAL_ALERTS: 'true',
  });

  test('uses the bundle identifier on both platforms', () => {
    expect(config.ios.bundleIdentifier).toBe('com.example.safety');
    expect(config.android.package).toBe('com.example.safety');
  });

  test('keeps the scheme of the sign-in redirect URI', () => {
    expect(config.scheme).toBe('com.corporatesafetyalert.app');
  });

  test('has the Google Maps key', () => {
    expect(findAttributes(application['meta-data'], MAPS_KEY)?.['android:value']).toBe('maps-key');
    expect(config.extra.hasGoogleMapsKey).toBe(true);
  });

  test('has the critical alerts entitlement', () => {
    expect(ios.entitlements[CRITICAL_ALERTS]).toBe(true);
    expect(config.extra.hasCriticalAlertsEntitlement).toBe(true);
  });

  test('names only assets that exist', () => {
    const assetPaths = JSON.stringify(config).match(/[^"]+\.(png|wav)/g)!;

    expect(
      assetPaths.filter((assetPath) => !existsSync(path.join(ROOT_DIRECTORY, 'dev', assetPath))),
    ).toEqual([]);
  });
});

test('an invalid setting fails the build and is named', () => {
  expect(() => introspectProject('frontend', { IOS_CRITICAL_ALERTS: 'maybe' })).toThrow(
    'IOS_CRITICAL_ALERTS',
  );
});
