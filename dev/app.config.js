const productionConfig = require('../app.config');

module.exports = {
  ...productionConfig,
  name: 'Ichizen Dev',
  platforms: ['ios', 'android', 'web'],
  ios: { ...productionConfig.ios, bundleIdentifier: 'jp.ichizen.dev', entitlements: {} },
  android: { ...productionConfig.android, package: 'jp.ichizen.dev' },
  web: { output: 'single', favicon: productionConfig.icon },
};
