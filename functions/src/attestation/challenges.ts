import { randomBytes } from 'node:crypto';
import { ApiError } from '@/domain/api/errors';
import { defineCollection, instantSchema } from '@/domain/documents';
import { addMinutes } from 'date-fns/addMinutes';
import { z } from 'zod';
import { getCollection, runTransaction } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

export const CHALLENGE_LIFETIME_MINUTES = 5;

export const CHALLENGES = defineCollection(
  'attestationChallenges',
  z.object({ expiresAt: instantSchema }),
);

export async function createChallenge(services: ServerServices): Promise<string> {
  const challenge = randomBytes(32).toString('hex');
  const expiresAt = addMinutes(services.getNow(), CHALLENGE_LIFETIME_MINUTES);
  await getCollection(services, CHALLENGES).doc(challenge).create({ expiresAt });
  return challenge;
}

export function consumeChallenge(services: ServerServices, challenge: string): Promise<void> {
  return runTransaction(services, async (transaction) => {
    const reference = getCollection(services, CHALLENGES).doc(challenge);
    const record = (await transaction.get(reference)).data();
    if (!record || record.expiresAt <= services.getNow()) {
      throw new ApiError('challenge-invalid', 'challenge is unknown, used or expired');
    }
    transaction.delete(reference);
  });
}
