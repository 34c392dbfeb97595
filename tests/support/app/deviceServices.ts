import { DrawnMap } from '@/dev/standIns/DrawnMap';
import { ListDatePicker } from '@/dev/standIns/ListDatePicker';
import { ListTimePicker } from '@/dev/standIns/ListTimePicker';
import { createMemoryFileStore } from '@/dev/standIns/memoryFileStore';
import { createMemoryReminderService } from '@/dev/standIns/memoryReminderService';
import { PLAIN_SECURE_STORE } from '@/dev/standIns/plainSecureStore';
import { createRecordingFileSharer } from './recordingFileSharer';
import { createTestBrowser } from './testBrowser';

/** Builds one test's device. It outlives a restart of the app. */
export function createTestDeviceServices() {
  return {
    browser: createTestBrowser(),
    DatePicker: ListDatePicker,
    fileSharer: createRecordingFileSharer(),
    fileStore: createMemoryFileStore(),
    openSystemSettings: jest.fn(),
    reminders: createMemoryReminderService('granted'),
    secureStore: PLAIN_SECURE_STORE,
    StaticMap: DrawnMap,
    setNativeColorScheme: jest.fn(),
    TimePicker: ListTimePicker,
  };
}
