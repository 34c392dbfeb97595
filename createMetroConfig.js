const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Expo Router otherwise bundles a 1 MB icon font for native tabs, which the app does not use.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

/** Configures the Expo project in `projectDirectory`: the release or dev/. */
function createMetroConfig(projectDirectory) {
  const config = { ...getDefaultConfig(projectDirectory), watchFolders: [__dirname] };
  // A module is evaluated on its first use instead of at start.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    inlineRem: 16,
  });
}

module.exports = { createMetroConfig };
