const { isAbsolute } = require('node:path');
const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');

const FIREBASE_CLIENT_PACKAGE = /^(firebase|@firebase)\//;

const mappedPaths = new Map();

// Screen tests arrange their data through the server's code, whose packages need their Node builds.
// The Firebase client SDK must keep its React Native build.
function resolvePath(request, options) {
  return resolveForReactNative(request, {
    ...options,
    conditions: FIREBASE_CLIENT_PACKAGE.test(request)
      ? options.conditions
      : options.conditions && [...options.conditions, 'node'],
  });
}

// Jest does not cache a request that `moduleNameMapper` has made absolute, such as an `@/` import.
module.exports = (request, options) => {
  if (!isAbsolute(request)) return resolvePath(request, options);
  const key = `${request} ${options.extensions}`;
  if (!mappedPaths.has(key)) mappedPaths.set(key, resolvePath(request, options));
  return mappedPaths.get(key);
};
