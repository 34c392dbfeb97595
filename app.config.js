const { ios: purposes } = require('./assets/locales/en.json');

const BRAND_COLOR = '#CE1A5E';
// Both stores need a higher number for each upload.
const BUILD_NUMBER = 2;
const APPLICATION_ID = 'jp.ichizen.app';
const ANDROID_MAP_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;
const WEB_HOST = process.env.EXPO_PUBLIC_WEB_ORIGIN?.trim().split('/')[2];
// Must equal APP_LINK_SEGMENTS in domain/web/appLinks.ts.
const APP_LINK_SEGMENTS = ['post', 'event', 'user'];

const APP_LINK_FILTER = {
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: APP_LINK_SEGMENTS.map((segment) => ({
    scheme: 'https',
    host: WEB_HOST,
    pathPrefix: `/${segment}/`,
  })),
};

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Ichizen',
  slug: 'ichizen',
  scheme: 'ichizen',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: require.resolve('./assets/icon.png'),
  locales: { en: require('./assets/locales/en.json'), ja: require('./assets/locales/ja.json') },
  ios: {
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...purposes, CFBundleAllowMixedLocalizations: true },
    associatedDomains: WEB_HOST ? [`applinks:${WEB_HOST}`] : undefined,
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    entitlements: { 'com.apple.developer.devicecheck.appattest-environment': 'production' },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    intentFilters: WEB_HOST ? [APP_LINK_FILTER] : undefined,
    // Expo's template and libraries request these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/adaptive-icon.png'),
      monochromeImage: require.resolve('./assets/adaptive-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
  },
  extra: { hasAndroidMapKey: Boolean(ANDROID_MAP_KEY) },
  plugins: [
    // An app built with Xcode 27 crashes at launch without the UIScene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-router', { sitemap: false }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      // It links Core Motion, so App Store Connect rejects a build without NSMotionUsageDescription.
      { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAP_KEY }],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    ['expo-notifications', { icon: require.resolve('./assets/splash.png'), color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      {
        image: require.resolve('./assets/splash.png'),
        imageWidth: 140,
        backgroundColor: BRAND_COLOR,
      },
    ],
  ],
};
