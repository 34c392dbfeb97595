import AsyncStorage from '@react-native-async-storage/async-storage';
import { createMemoryFileStore } from '@/dev/standIns/memoryFileStore';
import { PLAIN_SECURE_STORE } from '@/dev/standIns/plainSecureStore';
import { asyncStorage, files, secureStore } from '../../fixtures/format1/device.json';

/** Stores the device values of tests/fixtures/format1. Resolves to the `services` for launchApp. */
export async function loadFormat1Device() {
  for (const [key, value] of Object.entries(asyncStorage)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  for (const [key, value] of Object.entries(secureStore)) {
    await PLAIN_SECURE_STORE.setItemAsync(key, value);
  }
  return { fileStore: createMemoryFileStore({ ...files }) };
}
