import { createContext, use, type ComponentType } from 'react';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import type { Billing } from './billing/billing';
import type { Browser } from './browser/browser';
import type { DeviceCheck } from './deviceCheck/deviceCheck';
import type { FileSharer } from './fileSharer/fileSharer';
import type { FileStore } from './fileStore/fileStore';
import type { MapProps } from './map/mapProps';
import type { MediaStore } from './mediaStore/mediaStore';
import type { DatePickerProps, TimePickerProps } from './pickers/pickerProps';
import type { PushService } from './push/pushService';
import type { ReminderService } from './reminders/reminderService';
import type { SecureStore } from './secureStore/secureStore';

/** What only a phone provides. The browser preview and the tests hand in stand-ins. */
export interface DeviceServices {
  browser: Browser;
  DatePicker: ComponentType<DatePickerProps>;
  fileSharer: FileSharer;
  fileStore: FileStore;
  openSystemSettings: () => Promise<void>;
  reminders: ReminderService;
  secureStore: SecureStore;
  /** `null` in a build that cannot show a map. */
  StaticMap: ComponentType<MapProps> | null;
  /** Themes what the system draws, such as pickers and the share sheet. */
  setNativeColorScheme: (scheme: 'light' | 'dark' | 'unspecified') => void;
  TimePicker: ComponentType<TimePickerProps>;
}

/** Everything that an entry point hands to the app. */
export interface AppServices extends DeviceServices {
  /** `null` in a build without a store adapter, where Point Shop sells nothing. */
  billing: Billing | null;
  deviceCheck: DeviceCheck;
  firebase: FirebaseClients;
  mediaStore: MediaStore;
  operator: { name: string; email: string };
  push: PushService;
  /** The start of every shared link, without a trailing slash. */
  webOrigin: string;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
