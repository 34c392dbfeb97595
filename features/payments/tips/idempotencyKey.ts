import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { SecureStore } from '@/shared/services/secureStore/secureStore';

const DEVICE_SECRET_KEY = 'idempotencySecret';

/** Returns the id of the tip that `nonce` stands for on this device. */
export async function buildIdempotencyKey(
  secureStore: SecureStore,
  nonce: string,
): Promise<string> {
  const secret = await loadDeviceSecret(secureStore);
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, `${secret}:${nonce}`);
}

async function loadDeviceSecret(secureStore: SecureStore): Promise<string> {
  const storedSecret = await secureStore.getItemAsync(DEVICE_SECRET_KEY);
  if (storedSecret) return storedSecret;
  const secret = randomUUID();
  await secureStore.setItemAsync(DEVICE_SECRET_KEY, secret);
  return secret;
}
