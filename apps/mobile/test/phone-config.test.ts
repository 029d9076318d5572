import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';

const settings = {
  EXPO_PUBLIC_API_URL: 'https://guide.example.org',
  GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
};

const output = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  {
    env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
    encoding: 'utf8',
  },
);
const { ios, android } = JSON.parse(output)._internal.modResults;

if (Platform.OS === 'ios') {
  test('asks for the camera, photos and location in use, and nothing else', () => {
    const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    // The development client adds the local network, and a build phase of its own removes it from releases.
    expect(asked.filter((key) => key !== 'NSLocalNetworkUsageDescription').sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
    expect(ios.entitlements).toEqual({
      'com.apple.developer.associated-domains': ['applinks:guide.example.org'],
    });
  });

  test('can find the dialler, return from sign-in and show a map', () => {
    expect(ios.infoPlist.LSApplicationQueriesSchemes).toContain('tel');
    expect(ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('cityguide');
    expect(ios.infoPlist.GMSApiKey).toBe('ios-maps-key');
  });
} else {
  const { manifest } = android.manifest;

  test('asks only for the permissions that it uses', () => {
    const asked = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    // The camera needs the storage permission before Android 10.
    expect(asked.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('can find the dialler, return from sign-in, open shared ads and show a map', () => {
    const [application] = manifest.application;
    const links = application.activity[0]['intent-filter'].flatMap(({ data = [] }) => data.map(({ $ }) => $));
    expect(JSON.stringify(manifest.queries)).toContain('"android:scheme":"tel"');
    expect(links).toContainEqual({ 'android:scheme': 'cityguide' });
    expect(links).toContainEqual(expect.objectContaining({ 'android:host': 'guide.example.org' }));
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-maps-key' },
    });
  });
}
