import { Appearance } from 'react-native';
import type { DeviceServices } from './appServices';
import { NativeDatePicker } from './datePicker/NativeDatePicker';
import { NATIVE_FILE_SHARER } from './fileSharer/nativeFileSharer';
import { NATIVE_FILE_STORE } from './fileStore/nativeFileStore';

export const NATIVE_DEVICE_SERVICES: DeviceServices = {
  DatePicker: NativeDatePicker,
  fileSharer: NATIVE_FILE_SHARER,
  fileStore: NATIVE_FILE_STORE,
  setNativeColorScheme: Appearance.setColorScheme,
};
