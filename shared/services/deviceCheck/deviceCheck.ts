import type { AppCheckToken } from 'firebase/app-check';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { ApiError } from '@/domain/api/errors';
import { APP_CHECK_TOKEN_TTL_MS, type IssuedToken } from '@/domain/auth/attestation';
import { assertOnline } from '@/shared/network/connectivity';
import type { DeviceStorage } from '@/shared/storage/deviceStorage';

const EXPIRY_MARGIN_MS = 5 * 60_000;
// Every Firebase request asks for a token, and both platforms throttle attestations.
const FIRST_COOLDOWN_MS = 15_000;
const MAX_COOLDOWN_MS = 2 * 60_000;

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
  let currentToken: AppCheckToken | null = null;
  let cooldownMs = FIRST_COOLDOWN_MS;
  let pendingAttempt: Promise<AppCheckToken> | null = null;
  let failure: { error: unknown; retryTimeMillis: number } | null = null;

  async function getToken(): Promise<AppCheckToken> {
    const token = currentToken ?? (await storage.read(SAVED_TOKEN));
    if (token && isTokenValid(token)) return token;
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
      currentToken = { token, expireTimeMillis: Date.now() + ttlMillis - EXPIRY_MARGIN_MS };
      storage.writeInBackground(SAVED_TOKEN, currentToken);
      failure = null;
      cooldownMs = FIRST_COOLDOWN_MS;
      store.setState({ isRejected: false });
      return currentToken;
    } catch (error) {
      const isRejected = error instanceof ApiError && error.code === 'device-rejected';
      failure = { error, retryTimeMillis: isRejected ? Infinity : Date.now() + cooldownMs };
      cooldownMs = Math.min(cooldownMs * 2, MAX_COOLDOWN_MS);
      if (isRejected) store.setState({ isRejected });
      throw error;
    }
  }

  return { store, getToken, renewToken };
}

/** A remaining time above the TTL means that the clock was ahead when the token was saved. */
function isTokenValid({ expireTimeMillis }: AppCheckToken): boolean {
  const remainingMs = expireTimeMillis - Date.now();
  return remainingMs > 0 && remainingMs <= APP_CHECK_TOKEN_TTL_MS;
}
