const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const rootDirectory = path.dirname(__dirname);

module.exports = withNativeWind(
  { ...getDefaultConfig(__dirname), watchFolders: [rootDirectory] },
  {
    input: path.join(rootDirectory, 'global.css'),
    configPath: path.join(rootDirectory, 'tailwind.config.js'),
    inlineRem: 16,
  },
);
