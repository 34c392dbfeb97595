const BRAND_COLOR = '#CE1A5E';
const APPLICATION_ID = 'jp.ichizen.app';
const ANDROID_MAP_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;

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
  ios: {
    bundleIdentifier: APPLICATION_ID,
    entitlements: { 'com.apple.developer.devicecheck.appattest-environment': 'production' },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/adaptive-icon.png'),
      monochromeImage: require.resolve('./assets/adaptive-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
  },
  extra: { hasAndroidMapKey: Boolean(ANDROID_MAP_KEY) },
  plugins: [
    'expo-router',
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
