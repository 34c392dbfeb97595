import { addDays } from 'date-fns/addDays';
import type { DocumentReference } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import { z } from 'zod';
import { ApiError } from '@/domain/api/errors';
import { instantSchema } from '@/domain/documents';
import { getCollection, runTransaction } from '../runtime/database';
import { readProviderConfiguration } from '../runtime/providerConfiguration';
import type { ServerServices } from '../runtime/services';

const UNUSED_KEY_LIFETIME_DAYS = 180;

const environmentSchema = z.object({
  APPLE_TEAM_ID: z.string().min(1),
  IOS_BUNDLE_ID: z.string().min(1),
});

const attestedKeySchema = z.object({
  publicKeyPem: z.string(),
  signCount: z.int(),
  expiresAt: instantSchema,
});
type AttestedKey = z.infer<typeof attestedKeySchema>;

/** One per installation. It names no account. */
const ATTESTED_KEYS = { path: 'attestedKeys', schema: attestedKeySchema };

/** Verifies Apple's certificate for a new key, and stores the key for later assertions. */
export async function registerAttestedKey(
  services: ServerServices,
  challenge: string,
  { keyId, attestation }: { keyId: string; attestation: string },
): Promise<void> {
  const { verifyAttestation } = await import('appattest-checker-node');
  const result = await verifyAttestation(
    { appId: readAppleAppId(), developmentEnv: false },
    keyId,
    Buffer.from(challenge),
    Buffer.from(attestation, 'base64'),
  );
  if ('verifyError' in result) {
    throw new ApiError('device-rejected', `attestation is invalid (${result.verifyError})`);
  }
  await getKeyReference(services, keyId).set({
    publicKeyPem: result.publicKeyPem,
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

function readAppleAppId(): string {
  const { APPLE_TEAM_ID, IOS_BUNDLE_ID } = readProviderConfiguration(environmentSchema);
  return `${APPLE_TEAM_ID}.${IOS_BUNDLE_ID}`;
}

function getKeyReference(services: ServerServices, keyId: string): DocumentReference<AttestedKey> {
  // Base64 can contain a slash, which a document id cannot.
  return getCollection(services, ATTESTED_KEYS).doc(Buffer.from(keyId, 'base64').toString('hex'));
}
