import './preview.css';
import { registerApp, registerConfigurationError } from '@/registerApp';
import { browserLocalPersistence } from 'firebase/auth';
import { BackHandler } from 'react-native';
import { createDevServices } from './client/createDevServices';
import { BROWSER_FILE_SHARER } from './standIns/browserFileSharer';
import { DrawnMap } from './standIns/DrawnMap';
import { FRAME_BROWSER } from './standIns/frameBrowser';
import { ListDatePicker } from './standIns/ListDatePicker';
import { ListTimePicker } from './standIns/ListTimePicker';
import { createMemoryFileStore } from './standIns/memoryFileStore';
import { createMemoryReminderService } from './standIns/memoryReminderService';
import { PLAIN_SECURE_STORE } from './standIns/plainSecureStore';

// A browser has no Android back button, and logs an error for each modal that listens for it.
BackHandler.addEventListener = () => ({ remove: () => undefined });

const appUrl = new URL(window.location.href);

if (appUrl.searchParams.has('missingConfiguration')) {
  registerConfigurationError(['EXPO_PUBLIC_FIREBASE_API_KEY', 'EXPO_PUBLIC_FIREBASE_PROJECT_ID']);
} else {
  registerApp(
    createDevServices({
      appUrl,
      createPersistence: () => browserLocalPersistence,
      deviceServices: {
        browser: FRAME_BROWSER,
        DatePicker: ListDatePicker,
        fileSharer: BROWSER_FILE_SHARER,
        fileStore: createMemoryFileStore(localStorage),
        openSystemSettings: () => Promise.resolve(window.alert('A phone opens its settings here.')),
        reminders: createMemoryReminderService(
          appUrl.searchParams.has('denyPush') ? 'denied' : 'granted',
        ),
        secureStore: PLAIN_SECURE_STORE,
        StaticMap: DrawnMap,
        setNativeColorScheme: () => undefined,
        TimePicker: ListTimePicker,
      },
    }),
  );
}
