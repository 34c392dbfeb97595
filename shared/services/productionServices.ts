import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { CustomProvider, initializeAppCheck } from 'firebase/app-check';
import { getReactNativePersistence } from 'firebase/auth';
import { FUNCTIONS_REGION } from '@/domain/api/contract';
import { getProjectNumber, type Configuration } from '@/shared/config/configuration';
import { createFirebaseClients } from '@/shared/firebase/firebaseClients';
import type { AppServices } from './appServices';
import { createNativeDeviceCheck } from './deviceCheck/nativeDeviceCheck';
import { createFirebaseMediaStore } from './mediaStore/firebaseMediaStore';
import { NATIVE_DEVICE_SERVICES } from './nativeDeviceServices';
import { createExpoPushService } from './push/expoPushService';

export function createProductionServices(configuration: Configuration): AppServices {
  const app = initializeApp({
    apiKey: configuration.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: configuration.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: configuration.EXPO_PUBLIC_FIREBASE_APP_ID,
  });
  const functionsUrl = `https://${FUNCTIONS_REGION}-${app.options.projectId}.cloudfunctions.net`;
  const deviceCheck = createNativeDeviceCheck(functionsUrl, getProjectNumber(configuration));
  initializeAppCheck(app, { provider: new CustomProvider(deviceCheck) });
  const firebase = createFirebaseClients(app, getReactNativePersistence(AsyncStorage));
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
  };
}
