import { registerApp } from '@/registerApp';
import { createAuthPersistence } from '@/shared/firebase/createAuthPersistence';
import { NATIVE_DEVICE_SERVICES } from '@/shared/services/nativeDeviceServices';
import Constants from 'expo-constants';
import { createDevServices } from './client/createDevServices';

registerApp(
  createDevServices({
    appUrl: new URL(`http://${Constants.expoConfig?.hostUri}`),
    createPersistence: createAuthPersistence,
    deviceServices: NATIVE_DEVICE_SERVICES,
  }),
);
