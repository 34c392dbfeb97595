import type * as AppIntegrity from '@expo/app-integrity';
import { z } from 'zod';
import { ApiError } from '@/domain/api/errors';
import type { IssuedToken } from '@/domain/auth/attestation';
import type { DeviceStorage } from '@/shared/storage/deviceStorage';
import { requestAppCheckToken } from './requestAppCheckToken';

// Only an identifier: the private key stays in the Secure Enclave.
const SAVED_KEY_ID = { name: 'app-attest-key-id', version: 1, schema: z.string() };

interface IosAttestationOptions {
  integrity: typeof AppIntegrity;
  functionsUrl: string;
  storage: DeviceStorage;
}

/** Has Apple certify a key once per installation, and signs each later challenge with that key. */
export async function attestIosDevice({
  integrity,
  functionsUrl,
  storage,
}: IosAttestationOptions): Promise<IssuedToken> {
  if (!integrity.isSupported) throw new ApiError('device-rejected', 'App Attest is not supported');

  const savedKeyId = await storage.read(SAVED_KEY_ID);
  if (savedKeyId) {
    try {
      return await requestAppCheckToken(functionsUrl, async (challenge) => ({
        kind: 'app-attest-assertion',
        keyId: savedKeyId,
        assertion: await integrity.generateAssertionAsync(savedKeyId, challenge),
      }));
    } catch (error) {
      if (!isUnusableKeyError(error)) throw error;
    }
  }

  const keyId = await integrity.generateKeyAsync();
  const issuedToken = await requestAppCheckToken(functionsUrl, async (challenge) => ({
    kind: 'app-attest-key',
    keyId,
    attestation: await integrity.attestKeyAsync(keyId, challenge),
  }));
  storage.writeInBackground(SAVED_KEY_ID, keyId);
  return issuedToken;
}

/** A restored backup has the id without its key, and the server deletes an unused key. */
function isUnusableKeyError(error: unknown): boolean {
  return !(error instanceof ApiError) || error.code === 'device-rejected';
}
