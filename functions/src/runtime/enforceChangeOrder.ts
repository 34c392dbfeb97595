import { hash } from 'node:crypto';
import { ApiError } from '@/domain/api/errors';
import { defineCollection, instantSchema } from '@/domain/documents';
import { min } from 'date-fns/min';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { getCollection } from './database';
import type { ServerServices } from './services';

/** The submission time of a user's latest applied change to each value. */
export const LATEST_CHANGES = defineCollection(
  'latestChanges',
  z.object({ userId: z.string(), submittedAt: instantSchema }),
);

interface Change {
  userId: string;
  conflictKey: string;
  submittedAt: Date | undefined;
}

/**
 * Runs `applyChange` unless a change that the user submitted later, with the same `conflictKey`, has
 * been applied. It takes no lock, so of two requests that run concurrently either can prevail.
 */
export async function enforceChangeOrder<Result>(
  services: ServerServices,
  { userId, conflictKey, submittedAt }: Change,
  applyChange: () => Promise<Result>,
): Promise<Result> {
  const now = services.getNow();
  const id = hash('sha256', `${userId}/${conflictKey}`);
  const reference = getCollection(services, LATEST_CHANGES).doc(id);
  const latestChange = (await reference.get()).data();
  if (submittedAt && latestChange && submittedAt < latestChange.submittedAt) {
    throw new ApiError(
      'change-superseded',
      `conflictKey (${conflictKey}) has a change after submittedAt (${submittedAt.toISOString()})`,
    );
  }

  const result = await applyChange();
  // A time in the future would reject the next changes, and a failure must not replace `result`.
  await reference
    .set({ userId, submittedAt: min([submittedAt ?? now, now]) }, { merge: true })
    .catch((error: unknown) => logger.warn(`change (${id}) was not recorded: ${String(error)}`));
  return result;
}
