// Reads the native project that `expo prebuild` writes. It works on a copy, so a developer's own project stays.
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Platform } from 'react-native';

const settings = {
  PATH: process.env.PATH,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_URL: 'https://guide.example.org:8443',
  GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
};

const project = mkdtempSync(join(tmpdir(), 'city-guide-native-'));
const read = (path) => readFileSync(join(project, Platform.OS, path), 'utf8');
const npm = (command, env) =>
  execFileSync('npm', command.split(' '), {
    cwd: project,
    env: { ...settings, ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'scripts'])
    cpSync(join(__dirname, '..', name), join(project, name), { recursive: true });
  symlinkSync(join(__dirname, '../../../node_modules'), join(project, 'node_modules'));
  // The step that npm runs before `npm run ios` and `npm run android`.
  npm(`run pre${Platform.OS}`);
});
afterAll(() => rmSync(project, { recursive: true }));

const configWith = (env) => JSON.parse(npm('exec -- expo config --json', env));

test('carries the city’s language for the first start and the permission prompts', () => {
  const { name, extra, plugins, ios } = configWith({ CITY_LOCALE: 'de-DE', SITE_NAME: 'Kiezblatt' });
  expect(name).toBe('Kiezblatt');
  expect(extra.wording).toMatchObject({ locale: 'de-DE', texts: { post: { title: 'Anzeige aufgeben' } } });
  expect(new Map(plugins).get('expo-image-picker').cameraPermission).toContain('aufnehmen');
  expect(ios.infoPlist.CFBundleDevelopmentRegion).toBe('de');
});

test("uses Google's map only with the key that the native project was made with", () => {
  const hasKey = (env) => configWith(env).extra.hasMapsKey[Platform.OS];
  expect(hasKey()).toBe(true);
  expect(hasKey({ GOOGLE_MAPS_ANDROID_KEY: 'added-later', GOOGLE_MAPS_IOS_KEY: 'added-later' })).toBe(false);
});

if (Platform.OS === 'ios') {
  const info = () => plist.parse(read('CityGuide/Info.plist'));

  test('gives a purpose for each protected service that it links, and no other', () => {
    const asked = Object.keys(info()).filter((key) => key.endsWith('UsageDescription'));
    // The development client adds the local network, and a build phase of its own removes it from releases.
    expect(asked.filter((key) => key !== 'NSLocalNetworkUsageDescription').sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(info().NSMotionUsageDescription).toContain('does not read');
    expect(info().UIBackgroundModes).toBeUndefined();
    expect(plist.parse(read('CityGuide/CityGuide.entitlements'))).toEqual({
      'com.apple.developer.associated-domains': ['applinks:guide.example.org'],
    });
  });

  test('starts through a scene, in portrait and light', () => {
    expect(JSON.stringify(info().UIApplicationSceneManifest)).toContain('ExpoAppSceneDelegate');
    expect(read('CityGuide/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
    expect(read('CityGuide/AppDelegate.swift')).not.toContain('startReactNative');
    expect(info().UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
    expect(info().UIUserInterfaceStyle).toBe('Light');
  });

  test('can find the dialler, return from sign-in and show a map', () => {
    expect(info().LSApplicationQueriesSchemes).toContain('tel');
    expect(info().CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('cityguide');
    expect(read('CityGuide/AppDelegate.swift')).toContain('GMSServices.provideAPIKey("ios-maps-key")');
  });
} else {
  let manifest;
  beforeAll(async () => {
    const path = join(project, 'android/app/src/main/AndroidManifest.xml');
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(path));
  });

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

  test('stays in portrait and light', () => {
    expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('portrait');
    expect(read('app/src/main/res/values/strings.xml')).toMatch(
      /expo_system_ui_user_interface_style[^>]*>light</,
    );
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
