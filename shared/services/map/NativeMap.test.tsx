import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { canShowNativeMap } from './NativeMap';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('react-native-maps', () => ({}));

test.each([
  ['ios', false, true],
  ['android', true, true],
  ['android', false, false],
])('canShowNativeMap on %s with hasAndroidMapKey %s is %s', (os, hasAndroidMapKey, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  Constants.expoConfig = { extra: { hasAndroidMapKey } };

  expect(canShowNativeMap()).toBe(expected);
});
