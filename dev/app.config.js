const productionConfig = require('../app.config');

// Apple registers a bundle identifier to one team, so each personal team needs its own.
const APPLICATION_ID = process.env.ICHIZEN_DEV_APPLICATION_ID ?? 'jp.ichizen.dev';

module.exports = {
  ...productionConfig,
  name: 'Ichizen Dev',
  platforms: ['ios', 'android', 'web'],
  ios: { ...productionConfig.ios, bundleIdentifier: APPLICATION_ID },
  android: { ...productionConfig.android, package: APPLICATION_ID },
  web: { output: 'single', favicon: productionConfig.icon },
  // Mods run in reverse order, so the first plugin writes last.
  plugins: [require.resolve('./removeEntitlements'), ...productionConfig.plugins],
};
