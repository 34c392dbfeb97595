import { registerApp } from '@/registerApp';
import { NATIVE_DEVICE_SERVICES } from '@/shared/services/nativeDeviceServices';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { createDevServices } from './client/createDevServices';

registerApp(
  createDevServices({
    appUrl: new URL(`http://${Constants.expoConfig?.hostUri}`),
    persistence: getReactNativePersistence(AsyncStorage),
    deviceServices: NATIVE_DEVICE_SERVICES,
  }),
);
