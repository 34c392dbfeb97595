import { DrawnMap } from '@/dev/standIns/DrawnMap';
import { ListDatePicker } from '@/dev/standIns/ListDatePicker';
import { createMemoryFileStore } from '@/dev/standIns/memoryFileStore';
import { createRecordingFileSharer } from './recordingFileSharer';

/** Builds one test's device. It outlives a restart of the app. */
export function createTestDeviceServices() {
  return {
    DatePicker: ListDatePicker,
    fileSharer: createRecordingFileSharer(),
    fileStore: createMemoryFileStore(),
    openSystemSettings: jest.fn(),
    StaticMap: DrawnMap,
    setNativeColorScheme: jest.fn(),
  };
}
