import { ApiError } from '@/domain/api/errors';

export interface KeyAttestation {
  keyId: string;
  attestation: string;
}

/** Verifies Apple's attestation of a key, and resolves to the key and its environment. */
export async function verifyKeyAttestation(
  appId: string,
  challenge: string,
  { keyId, attestation }: KeyAttestation,
): Promise<{ publicKeyPem: string; isDevelopment: boolean }> {
  const { verifyAttestation } = await import('appattest-checker-node');

  // Development comes first: the library's production check compares only the AAGUID's first 9
  // bytes, so it also accepts `appattestdevelop`.
  let failure: string | undefined;
  for (const isDevelopment of [true, false]) {
    const result = await verifyAttestation(
      { appId, developmentEnv: isDevelopment },
      keyId,
      Buffer.from(challenge),
      Buffer.from(attestation, 'base64'),
    ).catch((error: unknown) => ({ verifyError: String(error) }));
    if (!('verifyError' in result)) return { publicKeyPem: result.publicKeyPem, isDevelopment };
    failure = result.verifyError;
  }
  throw new ApiError('device-rejected', `attestation is invalid (${failure})`);
}
