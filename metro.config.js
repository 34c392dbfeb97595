const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// Without 'module', @hookform/resolvers is CommonJS and requires a second copy of react-hook-form.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
