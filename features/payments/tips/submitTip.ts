import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { ApiError } from '@/domain/api/errors';
import { sendTipContract, type TipInput } from '@/domain/money/tip';
import type { Account } from '@/shared/account/account';
import { reportError } from '@/shared/errors/reportError';
import { callFunction } from '@/shared/firebase/callFunction';
import type { SecureStore } from '@/shared/services/secureStore/secureStore';

const DEVICE_SECRET_KEY = 'idempotencySecret';

/**
 * Sends a tip. Its idempotency key hashes the device secret with a nonce, which stays on the device
 * until the server confirms a tip. A retry after a lost response or a restart therefore reuses the key.
 */
export async function submitTip(
  { firebase, storage }: Account,
  secureStore: SecureStore,
  tip: Omit<TipInput, 'id'>,
): Promise<{ isReplay: boolean }> {
  const nonceEntry = {
    name: `tipNonce/${tip.toId}/${tip.postId}`,
    version: 1,
    schema: z.string(),
    recoverySchema: z.string(),
  };
  const nonce = (await storage.read(nonceEntry)) ?? randomUUID();
  await storage.write(nonceEntry, nonce);
  const secret = await loadDeviceSecret(secureStore);
  const id = await digestStringAsync(CryptoDigestAlgorithm.SHA256, `${secret}:${nonce}`);

  /** A failure here must not hide the server's response. */
  function removeNonce(): Promise<void> {
    return storage.remove(nonceEntry).catch((error: unknown) => reportError(error, 'submitTip'));
  }

  try {
    const result = await callFunction(firebase, sendTipContract, { ...tip, id });
    await removeNonce();
    return result;
  } catch (error) {
    if (error instanceof ApiError && error.code === 'tip-already-sent') await removeNonce();
    throw error;
  }
}

async function loadDeviceSecret(secureStore: SecureStore): Promise<string> {
  const storedSecret = await secureStore.getItemAsync(DEVICE_SECRET_KEY);
  if (storedSecret) return storedSecret;
  const secret = randomUUID();
  await secureStore.setItemAsync(DEVICE_SECRET_KEY, secret);
  return secret;
}
