import type { DeviceServices } from './appServices';
import { NativeDatePicker } from './datePicker/NativeDatePicker';

export const NATIVE_DEVICE_SERVICES: DeviceServices = {
  DatePicker: NativeDatePicker,
};
