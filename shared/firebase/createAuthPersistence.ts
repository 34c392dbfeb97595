import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import { reportError } from '@/shared/errors/reportError';

const WRITE_RETRY_DELAY_MS = 10_000;

/**
 * The Auth SDK deletes the stored user after any storage error at start-up. That is an anonymous
 * account's only credential, so this retries a failed write and keeps a value whose read failed.
 */
export function createAuthPersistence(): Persistence {
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const unreadKeys = new Set<string>();

  async function getItem(key: string): Promise<string | null> {
    unreadKeys.add(key);
    const value = await AsyncStorage.getItem(key);
    unreadKeys.delete(key);
    return value;
  }

  async function setItem(key: string, value: string): Promise<void> {
    clearTimeout(retryTimers.get(key));
    unreadKeys.delete(key);
    try {
      await AsyncStorage.setItem(key, value);
    } catch (error) {
      if (!retryTimers.has(key)) reportError(error, 'authPersistence.write');
      retryTimers.set(
        key,
        setTimeout(() => void setItem(key, value), WRITE_RETRY_DELAY_MS),
      );
    }
  }

  async function removeItem(key: string): Promise<void> {
    clearTimeout(retryTimers.get(key));
    if (!unreadKeys.has(key)) await AsyncStorage.removeItem(key);
  }

  return getReactNativePersistence({ getItem, setItem, removeItem });
}
