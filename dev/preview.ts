import './preview.css';
import { browserLocalPersistence } from 'firebase/auth';
import { registerApp } from '@/registerApp';
import { createDevServices } from './client/createDevServices';
import { BROWSER_FILE_SHARER } from './standIns/browserFileSharer';
import { ListDatePicker } from './standIns/ListDatePicker';
import { createMemoryFileStore } from './standIns/memoryFileStore';

registerApp(
  createDevServices({
    appUrl: new URL(window.location.href),
    persistence: browserLocalPersistence,
    deviceServices: {
      DatePicker: ListDatePicker,
      fileSharer: BROWSER_FILE_SHARER,
      fileStore: createMemoryFileStore(localStorage),
      setNativeColorScheme: () => undefined,
    },
  }),
);
