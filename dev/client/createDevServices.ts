import { FUNCTIONS_REGION } from '@/domain/api/contract';
import { WEB_FUNCTION_NAME } from '@/domain/web/webOrigin';
import { createLazyClients } from '@/shared/firebase/firebaseClients';
import type { AppServices, DeviceServices } from '@/shared/services/appServices';
import { createFirebaseMediaStore } from '@/shared/services/mediaStore/firebaseMediaStore';
import type { Persistence } from 'firebase/auth';
import { FAKE_BILLING } from '../billing/fakeBilling';
import { getEndpoints } from '../endpoints';
import { createFakePushService } from '../push/fakePushService';
import { connectEmulators } from './connectEmulators';
import { createDevDeviceCheck } from './createDevDeviceCheck';
import { redirectLoopback } from './redirectLoopback';

interface DevServiceOptions {
  appUrl: URL;
  createPersistence: () => Persistence;
  deviceServices: DeviceServices;
  /** Defaults to the project of the stack that serves `appUrl`. */
  projectId?: string;
}

/** Builds the app's services for a phone, the browser preview or a screen test. */
export function createDevServices({
  appUrl,
  createPersistence,
  deviceServices,
  projectId = getEndpoints(Number(appUrl.port)).projectId,
}: DevServiceOptions): AppServices {
  const firebase = createLazyClients(() =>
    connectEmulators(appUrl, createPersistence(), projectId),
  );
  const { ports } = getEndpoints(Number(appUrl.port));
  const functionsUrl = `http://${appUrl.hostname}:${ports.functions}/${projectId}/${FUNCTIONS_REGION}`;
  return {
    ...deviceServices,
    billing: FAKE_BILLING,
    browser: redirectLoopback(deviceServices.browser, appUrl.hostname),
    deviceCheck: createDevDeviceCheck(appUrl),
    firebase,
    mediaStore: createFirebaseMediaStore(firebase, deviceServices.fileStore, functionsUrl),
    operator: { name: 'Ichizen', email: 'support@example.com' },
    push: createFakePushService(
      firebase,
      appUrl.searchParams.has('denyPush') ? 'denied' : 'granted',
    ),
    webOrigin: `${functionsUrl}/${WEB_FUNCTION_NAME}`,
  };
}
