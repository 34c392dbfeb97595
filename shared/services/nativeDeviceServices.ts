import { openSettings } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { Appearance } from 'react-native';
import type { DeviceServices } from './appServices';
import { NATIVE_BROWSER } from './browser/nativeBrowser';
import { NativeDatePicker } from './datePicker/NativeDatePicker';
import { NATIVE_FILE_SHARER } from './fileSharer/nativeFileSharer';
import { NATIVE_FILE_STORE } from './fileStore/nativeFileStore';
import { canShowNativeMap, NativeMap } from './map/NativeMap';

export const NATIVE_DEVICE_SERVICES: DeviceServices = {
  browser: NATIVE_BROWSER,
  DatePicker: NativeDatePicker,
  fileSharer: NATIVE_FILE_SHARER,
  fileStore: NATIVE_FILE_STORE,
  openSystemSettings: openSettings,
  secureStore: SecureStore,
  StaticMap: canShowNativeMap() ? NativeMap : null,
  setNativeColorScheme: Appearance.setColorScheme,
};
