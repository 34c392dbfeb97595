import './preview.css';
import { browserLocalPersistence } from 'firebase/auth';
import { registerApp } from '@/registerApp';
import { createDevServices } from './client/createDevServices';
import { ListDatePicker } from './standIns/ListDatePicker';
import { createMemoryFileStore } from './standIns/memoryFileStore';

registerApp(
  createDevServices({
    appUrl: new URL(window.location.href),
    persistence: browserLocalPersistence,
    deviceServices: {
      DatePicker: ListDatePicker,
      fileStore: createMemoryFileStore(localStorage),
      setNativeColorScheme: () => undefined,
    },
  }),
);
