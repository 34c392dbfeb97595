import { openSettings } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { Appearance, Platform } from 'react-native';
import type { DeviceServices } from './appServices';
import { NATIVE_BROWSER } from './browser/nativeBrowser';
import { NATIVE_FILE_SHARER } from './fileSharer/nativeFileSharer';
import { NATIVE_FILE_STORE } from './fileStore/nativeFileStore';
import { canShowNativeMap, NativeMap } from './map/NativeMap';
import { AndroidDatePicker, AndroidTimePicker } from './pickers/AndroidPickers';
import { IosDatePicker, IosTimePicker } from './pickers/IosPickers';
import { createExpoReminderService } from './reminders/expoReminderService';

export const NATIVE_DEVICE_SERVICES: DeviceServices = {
  browser: NATIVE_BROWSER,
  DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
  fileSharer: NATIVE_FILE_SHARER,
  fileStore: NATIVE_FILE_STORE,
  openSystemSettings: openSettings,
  reminders: createExpoReminderService(),
  secureStore: SecureStore,
  StaticMap: canShowNativeMap() ? NativeMap : null,
  setNativeColorScheme: Appearance.setColorScheme,
  TimePicker: Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker,
};
