import { createContext, use, type ComponentType } from 'react';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import type { DatePickerProps } from './datePicker/datePickerProps';
import type { FileSharer } from './fileSharer/fileSharer';
import type { FileStore } from './fileStore/fileStore';
import type { MapProps } from './map/mapProps';
import type { MediaStore } from './mediaStore/mediaStore';

/** What only a phone provides. The browser preview and the tests hand in stand-ins. */
export interface DeviceServices {
  DatePicker: ComponentType<DatePickerProps>;
  fileSharer: FileSharer;
  fileStore: FileStore;
  openSystemSettings: () => Promise<void>;
  /** `null` in a build that cannot show a map. */
  StaticMap: ComponentType<MapProps> | null;
  /** Themes what the system draws, such as pickers and the share sheet. */
  setNativeColorScheme: (scheme: 'light' | 'dark' | 'unspecified') => void;
}

/** Everything that an entry point hands to the app. */
export interface AppServices extends DeviceServices {
  firebase: FirebaseClients;
  mediaStore: MediaStore;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
