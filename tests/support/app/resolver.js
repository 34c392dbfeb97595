const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');

const FIREBASE_CLIENT_PACKAGE = /^(firebase|@firebase)\//;

// Screen tests arrange their data through the server's code, whose packages need their Node builds.
// The Firebase client SDK must keep its React Native build.
module.exports = (request, options) =>
  resolveForReactNative(request, {
    ...options,
    conditions: FIREBASE_CLIENT_PACKAGE.test(request)
      ? options.conditions
      : options.conditions && [...options.conditions, 'node'],
  });
