// Expo compiles only this file. This lets it import TypeScript.
import 'tsx/cjs';

import { english, partForApp, shippedTexts } from '@city-guide/contract/texts/languages';
import type { Wording } from '@city-guide/contract/texts/translator';
import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

import { takenFrom } from './scripts/emergency-numbers.cjs';
import { hasMapsKey } from './scripts/maps-key.cjs';

const ACCENT = '#C8F763';
const CANVAS = '#F5F7F5';

const appId = process.env.APP_ID ?? 'org.cityguide.app';
const server = process.env.EXPO_PUBLIC_API_URL;
const mapsKey = { android: process.env.GOOGLE_MAPS_ANDROID_KEY, ios: process.env.GOOGLE_MAPS_IOS_KEY };

// The texts that were taken from the city's server, or else those that ship for its locale.
const locale = process.env.CITY_LOCALE;
const wording: Wording | undefined =
  takenFrom(server)?.wording ?? (locale ? { locale, texts: partForApp(shippedTexts(locale)) } : undefined);
const permissions = { ...english.permissions, ...wording?.texts.permissions };

// A shared ad opens in the app only from an https address.
const linkHost = server?.startsWith('https://') ? new URL(server).hostname : undefined;

/** Since Android 11 an app sees a dialler only if its manifest says that it looks for one. */
const withDiallerQuery: ConfigPlugin = (config) =>
  withAndroidManifest(config, (android) => {
    android.modResults.manifest.queries.push({
      intent: [
        {
          action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
          data: [{ $: { 'android:scheme': 'tel' } }],
        },
      ],
    });
    return android;
  });

/** Notifications are local, so the push entitlement that their plugin adds is not needed. */
const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (ios) => {
    delete ios.modResults['aps-environment'];
    return ios;
  });

const app: ExpoConfig = {
  name: process.env.APP_NAME ?? process.env.SITE_NAME ?? 'City Guide',
  slug: 'city-guide',
  scheme: 'cityguide',
  icon: './assets/icon.png',
  orientation: 'portrait',
  // On Android this takes effect only through expo-system-ui.
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    infoPlist: {
      // The system's own buttons, as in a permission prompt, follow this.
      CFBundleDevelopmentRegion: wording?.texts.common ? new Intl.Locale(wording.locale).language : 'en',
      LSApplicationQueriesSchemes: ['tel'],
      ITSAppUsesNonExemptEncryption: false,
    },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: ACCENT,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
    ],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/ads/' }],
          },
        ]
      : undefined,
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: CANVAS },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
    // Without scenes, a build with the iOS 27 SDK crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: ACCENT }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification.png' }],
    [
      'expo-image-picker',
      {
        photosPermission: permissions.photos,
        cameraPermission: permissions.camera,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissions.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The library always links CoreMotion, and the App Store refuses an upload that gives no purpose for it.
        motionUsagePermission: permissions.motion,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey.android, iosGoogleMapsApiKey: mapsKey.ios }],
  ],
  extra: {
    wording,
    hasMapsKey: { android: hasMapsKey('android', mapsKey.android), ios: hasMapsKey('ios', mapsKey.ios) },
  },
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default withoutRemotePush(withDiallerQuery(app));
