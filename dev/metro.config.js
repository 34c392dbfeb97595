const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const rootDirectory = path.dirname(__dirname);

const config = getDefaultConfig(__dirname);
config.watchFolders = [rootDirectory];
// As in the root's metro.config.js, so that a phone runs the same modules as in a release.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

module.exports = withNativeWind(config, {
  input: path.join(rootDirectory, 'global.css'),
  configPath: path.join(rootDirectory, 'tailwind.config.js'),
  inlineRem: 16,
});
