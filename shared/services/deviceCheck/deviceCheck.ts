import type { AppCheckToken } from 'firebase/app-check';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { ApiError } from '@/domain/api/errors';
import type { IssuedToken } from '@/domain/auth/attestation';
import { assertOnline } from '@/shared/network/connectivity';
import type { DeviceStorage } from '@/shared/storage/deviceStorage';

const EXPIRY_MARGIN_MS = 5 * 60_000;
// Every Firebase request asks for a token, and both platforms throttle attestations.
const FAILURE_COOLDOWN_MS = 15_000;

const SAVED_TOKEN = {
  name: 'app-check-token',
  version: 1,
  schema: z.object({ token: z.string(), expireTimeMillis: z.number() }),
};

/** The app's side of the genuine-app check. */
export interface DeviceCheck {
  /** `isRejected` follows a definite rejection only, never a failed connection or an outage. */
  store: StoreApi<{ isRejected: boolean }>;
  /** Resolves to the saved token while it is valid, and otherwise attests the device. */
  getToken: () => Promise<AppCheckToken>;
  /** Attests the device now, even after a rejection. */
  renewToken: () => Promise<AppCheckToken>;
}

export function createDeviceCheck(
  storage: DeviceStorage,
  attestDevice: () => Promise<IssuedToken>,
): DeviceCheck {
  const store = createStore(() => ({ isRejected: false }));
  let pendingAttempt: Promise<AppCheckToken> | null = null;
  let failure: { error: unknown; retryTimeMillis: number } | null = null;

  async function getToken(): Promise<AppCheckToken> {
    const savedToken = await storage.read(SAVED_TOKEN);
    if (savedToken && savedToken.expireTimeMillis > Date.now()) return savedToken;
    if (failure && failure.retryTimeMillis > Date.now()) throw failure.error;
    return renewToken();
  }

  async function renewToken(): Promise<AppCheckToken> {
    assertOnline();
    pendingAttempt ??= runAttempt().finally(() => (pendingAttempt = null));
    return pendingAttempt;
  }

  async function runAttempt(): Promise<AppCheckToken> {
    try {
      const { token, ttlMillis } = await attestDevice();
      const newToken = { token, expireTimeMillis: Date.now() + ttlMillis - EXPIRY_MARGIN_MS };
      await storage.write(SAVED_TOKEN, newToken);
      failure = null;
      store.setState({ isRejected: false });
      return newToken;
    } catch (error) {
      const isRejected = error instanceof ApiError && error.code === 'device-rejected';
      failure = {
        error,
        retryTimeMillis: isRejected ? Infinity : Date.now() + FAILURE_COOLDOWN_MS,
      };
      if (isRejected) store.setState({ isRejected });
      throw error;
    }
  }

  return { store, getToken, renewToken };
}
