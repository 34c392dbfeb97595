import { createHash } from 'node:crypto';
import { ApiError } from '@/domain/api/errors';
import { defineCollection, instantSchema } from '@/domain/documents';
import { addDays } from 'date-fns/addDays';
import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getCollection, runTransaction } from '../runtime/database';
import { readProviderConfiguration } from '../runtime/providerConfiguration';
import type { ServerServices } from '../runtime/services';

const UNUSED_KEY_LIFETIME_DAYS = 180;

const environmentSchema = z.object({
  APPLE_TEAM_ID: z.string().min(1),
  IOS_BUNDLE_ID: z.string().min(1),
  APP_ATTEST_ALLOW_DEVELOPMENT: z.stringbool().default(false),
});

const attestedKeySchema = z.object({
  publicKeyPem: z.string(),
  signCount: z.int(),
  /** Attested in Apple's development environment. */
  isDevelopment: z.boolean().default(false),
  expiresAt: instantSchema,
});
type AttestedKey = z.infer<typeof attestedKeySchema>;

/** One per installation. It names no account. */
export const ATTESTED_KEYS = defineCollection('attestedKeys', attestedKeySchema);

/** Verifies Apple's certificate for a new key, and stores the key for later assertions. */
export async function registerAttestedKey(
  services: ServerServices,
  challenge: string,
  proof: KeyAttestation,
): Promise<void> {
  const key = await verifyKeyAttestation(readAppleAppId(), challenge, proof);
  assertEnvironmentAllowed(key);
  await getKeyReference(services, proof.keyId).set({
    ...key,
    signCount: 0,
    expiresAt: addDays(services.getNow(), UNUSED_KEY_LIFETIME_DAYS),
  });
}

export async function verifyKeyAssertion(
  services: ServerServices,
  challenge: string,
  { keyId, assertion }: { keyId: string; assertion: string },
): Promise<void> {
  const { verifyAssertion } = await import('appattest-checker-node');
  const challengeHash = createHash('sha256').update(challenge).digest();
  const reference = getKeyReference(services, keyId);

  await runTransaction(services, async (transaction) => {
    const key = (await transaction.get(reference)).data();
    if (!key) throw new ApiError('device-rejected', `keyId (${keyId}) is not registered`);
    assertEnvironmentAllowed(key);

    const result = await verifyAssertion(
      challengeHash,
      key.publicKeyPem,
      readAppleAppId(),
      Buffer.from(assertion, 'base64'),
    );
    if ('verifyError' in result) {
      throw new ApiError('device-rejected', `assertion is invalid (${result.verifyError})`);
    }
    const { signCount } = result;
    if (signCount <= key.signCount) {
      throw new ApiError(
        'device-rejected',
        `signCount (${signCount}) does not exceed ${key.signCount}`,
      );
    }
    transaction.update(reference, {
      signCount,
      expiresAt: addDays(services.getNow(), UNUSED_KEY_LIFETIME_DAYS),
    });
  });
}

function assertEnvironmentAllowed({ isDevelopment }: Pick<AttestedKey, 'isDevelopment'>): void {
  if (isDevelopment && !readProviderConfiguration(environmentSchema).APP_ATTEST_ALLOW_DEVELOPMENT) {
    throw new ApiError('device-rejected', 'environment (development) of the key is not allowed');
  }
}

function readAppleAppId(): string {
  const { APPLE_TEAM_ID, IOS_BUNDLE_ID } = readProviderConfiguration(environmentSchema);
  return `${APPLE_TEAM_ID}.${IOS_BUNDLE_ID}`;
}

function getKeyReference(services: ServerServices, keyId: string): DocumentReference<AttestedKey> {
  // Base64 can contain a slash, which a document id cannot.
  return getCollection(services, ATTESTED_KEYS).doc(Buffer.from(keyId, 'base64').toString('hex'));
}

interface KeyAttestation {
  keyId: string;
  attestation: string;
}

/** Verifies Apple's attestation of a key, and resolves to the key and its environment. */
async function verifyKeyAttestation(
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
