/* global jest */
const { Agent } = require('node:http');
const XMLHttpRequest = require('xhr2');

// Hermes lacks these, so code that needs them must fail here as it would on a phone.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;

global.navigator = { product: 'ReactNative' };

// Firestore's React Native build uses XMLHttpRequest. xhr2 rejects an empty string as a GET's body.
global.XMLHttpRequest = class extends XMLHttpRequest {
  send(body) {
    super.send(body || null);
  }
};
// A request on a socket that the emulator has closed fails, and Firestore waits 5 to 15 s to retry.
XMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

require('react-native-gesture-handler/jestSetup');
require('./mediaMocks');
require('./reducePresetOverhead');
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => {
  const FRAME_DURATION_MS = 16;
  const worklets = require('react-native-worklets/src/mock');
  // That mock installs a version that runs animations at 1,000 frames per second.
  global.requestAnimationFrame = (callback) =>
    setTimeout(() => callback(performance.now()), FRAME_DURATION_MS);
  return worklets;
});
jest.mock('react-native/Libraries/Modal/Modal', () => require('./modalMock'));
jest.mock('expo-crypto', () => require('./expoCryptoMock'));

// Jest computes no layout. These sizes let FlashList show about ten rows at a time.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));
