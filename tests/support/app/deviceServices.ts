import { ListDatePicker } from '@/dev/standIns/ListDatePicker';

/** Builds one test's device. It outlives a restart of the app. */
export function createTestDeviceServices() {
  return {
    DatePicker: ListDatePicker,
  };
}
