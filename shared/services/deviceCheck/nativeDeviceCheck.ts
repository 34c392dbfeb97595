import * as integrity from '@expo/app-integrity';
import { Platform } from 'react-native';
import { createDeviceStorage } from '@/shared/storage/deviceStorage';
import { attestAndroidDevice } from './attestAndroidDevice';
import { attestIosDevice } from './attestIosDevice';
import { createDeviceCheck, type DeviceCheck } from './deviceCheck';

export function createNativeDeviceCheck(functionsUrl: string, projectNumber: string): DeviceCheck {
  const storage = createDeviceStorage('device-check');
  return createDeviceCheck(storage, () =>
    Platform.OS === 'ios'
      ? attestIosDevice({ integrity, functionsUrl, storage })
      : attestAndroidDevice({ integrity, functionsUrl, projectNumber }),
  );
}
