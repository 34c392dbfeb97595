import type { FirebaseApp } from 'firebase/app';
import {
  CustomProvider,
  getToken,
  initializeAppCheck,
  type AppCheck,
  type AppCheckToken,
} from 'firebase/app-check';
import type { DeviceCheck } from './deviceCheck';

const RETRY_DELAY_MS = 15_000;

/**
 * Supplies Firebase with the tokens of `deviceCheck`. After a failure Firestore's stream keeps a
 * placeholder token until App Check announces a new one, so this requests tokens until one arrives.
 * App Check's own auto-refresh would spin, because `deviceCheck` returns the same token while valid.
 */
export function connectAppCheck(app: FirebaseApp, deviceCheck: DeviceCheck): AppCheck {
  const appCheck = initializeAppCheck(app, {
    provider: new CustomProvider({ getToken: provideToken }),
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function provideToken(): Promise<AppCheckToken> {
    clearTimeout(retryTimer);
    try {
      return await deviceCheck.getToken();
    } catch (error) {
      // Another failure passes through here, and schedules the next retry.
      retryTimer = setTimeout(() => void getToken(appCheck).catch(() => undefined), RETRY_DELAY_MS);
      throw error;
    }
  }

  return appCheck;
}
