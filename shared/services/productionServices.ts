import { initializeApp } from 'firebase/app';
import { FUNCTIONS_REGION } from '@/domain/api/contract';
import { getProjectNumber, type Configuration } from '@/shared/config/configuration';
import { createAuthPersistence } from '@/shared/firebase/createAuthPersistence';
import { createFirebaseClients, createLazyClients } from '@/shared/firebase/firebaseClients';
import type { AppServices } from './appServices';
import { connectAppCheck } from './deviceCheck/connectAppCheck';
import { createNativeDeviceCheck } from './deviceCheck/nativeDeviceCheck';
import { createFirebaseMediaStore } from './mediaStore/firebaseMediaStore';
import { NATIVE_DEVICE_SERVICES } from './nativeDeviceServices';
import { createExpoPushService } from './push/expoPushService';

export function createProductionServices(configuration: Configuration): AppServices {
  const projectId = configuration.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const functionsUrl = `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
  const deviceCheck = createNativeDeviceCheck(functionsUrl, getProjectNumber(configuration));
  const firebase = createLazyClients(() => {
    const app = initializeApp({
      apiKey: configuration.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId,
      appId: configuration.EXPO_PUBLIC_FIREBASE_APP_ID,
    });
    connectAppCheck(app, deviceCheck);
    return createFirebaseClients(app, createAuthPersistence());
  });
  return {
    ...NATIVE_DEVICE_SERVICES,
    billing: null,
    deviceCheck,
    firebase,
    mediaStore: createFirebaseMediaStore(firebase, NATIVE_DEVICE_SERVICES.fileStore, functionsUrl),
    operator: {
      name: configuration.EXPO_PUBLIC_OPERATOR_NAME,
      email: configuration.EXPO_PUBLIC_OPERATOR_EMAIL,
    },
    push: createExpoPushService(firebase),
    webOrigin: configuration.EXPO_PUBLIC_WEB_ORIGIN,
  };
}
