import { ApiError, type ErrorCode } from '@/domain/api/errors';
import { defineCollection, instantSchema } from '@/domain/documents';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getCollection, runTransaction } from './database';
import { computeKeyedHash } from './keyedHash';
import { saveChanges } from './saveChanges';
import type { ServerServices } from './services';

const usageSchema = z.object({ usedCount: z.int(), expiresAt: instantSchema });
type Usage = z.infer<typeof usageSchema>;

export const QUOTAS = defineCollection('quotas', usageSchema);

/**
 * A limit for requests that have no uid to count by. Unlike enforceDailyLimit, it takes a lock, so
 * that its window can start with the first use and a rejected request uses nothing.
 */
export interface Quota {
  name: string;
  /** What is counted, such as an IP address. Only its keyed hash is stored. */
  subject: string;
  limit: number;
  windowSeconds: number;
  /** Thrown with the remaining `seconds` and `minutes` of the window. */
  errorCode: ErrorCode;
}

/** Uses one unit of every quota, or of none if one of them is exhausted. */
export function consumeQuotas(services: ServerServices, quotas: Quota[]): Promise<void> {
  return runTransaction(services, async (transaction) => {
    const edits = [];
    for (const quota of quotas) {
      const snapshot = await transaction.get(getUsageReference(services, quota));
      const before = snapshot.data();
      const after = incrementUsage(quota, before, services.getNow());
      edits.push({ reference: snapshot.ref, before, after });
    }
    for (const { reference, ...edit } of edits) saveChanges(transaction, reference, edit);
  });
}

export async function refundQuotas(services: ServerServices, quotas: Quota[]): Promise<void> {
  const batch = services.firestore.batch();
  for (const quota of quotas) {
    batch.update(getUsageReference(services, quota), { usedCount: FieldValue.increment(-1) });
  }
  await batch.commit();
}

export function resetQuota(services: ServerServices, transaction: Transaction, quota: Quota): void {
  transaction.delete(getUsageReference(services, quota));
}

function getUsageReference(
  services: ServerServices,
  { name, subject }: Quota,
): DocumentReference<Usage> {
  return getCollection(services, QUOTAS).doc(computeKeyedHash(services, [name, subject]));
}

function incrementUsage(quota: Quota, usage: Usage | undefined, now: Date): Usage {
  if (!usage || usage.usedCount <= 0 || usage.expiresAt <= now) {
    return { usedCount: 1, expiresAt: addSeconds(now, quota.windowSeconds) };
  }
  if (usage.usedCount < quota.limit) return { ...usage, usedCount: usage.usedCount + 1 };

  const seconds = differenceInSeconds(usage.expiresAt, now, { roundingMethod: 'ceil' });
  throw new ApiError(quota.errorCode, `quota (${quota.name}) has reached limit (${quota.limit})`, {
    seconds,
    minutes: Math.ceil(seconds / 60),
  });
}
