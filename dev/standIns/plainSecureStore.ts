import type { SecureStore } from '@/shared/services/secureStore/secureStore';
import AsyncStorage from '@react-native-async-storage/async-storage';

/** Stores values unencrypted, where there is no Keychain. */
export const PLAIN_SECURE_STORE: SecureStore = {
  getItemAsync: (key) => AsyncStorage.getItem(`dev/secure/${key}`),
  setItemAsync: (key, value) => AsyncStorage.setItem(`dev/secure/${key}`, value),
};
