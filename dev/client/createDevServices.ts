import type { Persistence } from 'firebase/auth';
import type { AppServices, DeviceServices } from '@/shared/services/appServices';
import { connectEmulators } from './connectEmulators';

interface DevServiceOptions {
  appUrl: URL;
  persistence: Persistence;
  deviceServices: DeviceServices;
}

/** Builds the app's services for a phone, the browser preview or a screen test. */
export function createDevServices({
  appUrl,
  persistence,
  deviceServices,
}: DevServiceOptions): AppServices {
  const firebase = connectEmulators(appUrl, persistence);
  return {
    ...deviceServices,
    firebase,
  };
}
