import { randomUUID, timingSafeEqual } from 'node:crypto';
import { ApiError } from '@/domain/api/errors';
import {
  CODE_LIFETIME_MINUTES,
  MAX_CODE_ATTEMPTS,
  RESEND_INTERVAL_SECONDS,
  type CodeAttempt,
} from '@/domain/auth/emailCode';
import { defineCollection, instantSchema } from '@/domain/documents';
import { addMinutes } from 'date-fns/addMinutes';
import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getCollection, runTransaction } from '../runtime/database';
import { computeKeyedHash } from '../runtime/keyedHash';
import { resetQuota, type Quota } from '../runtime/quotas';
import type { ServerServices } from '../runtime/services';

const codeRecordSchema = z.object({
  codeHash: z.string(),
  failureCount: z.int(),
  expiresAt: instantSchema,
  /** The hashed `requestId` of the request that used the code. */
  requestHash: z.string().optional(),
});
type CodeRecord = z.infer<typeof codeRecordSchema>;

export const EMAIL_CODES = defineCollection('emailCodes', codeRecordSchema);

interface BoundCode extends CodeAttempt {
  /** The one account that the code can link to; `null` for a code that signs in. */
  userId: string | null;
}

/** Replaces any earlier code of the same address and `userId`. */
export async function saveEmailCode(services: ServerServices, boundCode: BoundCode): Promise<void> {
  await getRecordReference(services, boundCode).set({
    codeHash: hashCode(services, boundCode),
    failureCount: 0,
    expiresAt: addMinutes(services.getNow(), CODE_LIFETIME_MINUTES),
  });
}

export function buildResendQuota({ email, userId }: Pick<BoundCode, 'email' | 'userId'>): Quota {
  return {
    name: 'code-resend',
    subject: `${email} ${userId}`,
    limit: 1,
    windowSeconds: RESEND_INTERVAL_SECONDS,
    errorCode: 'code-already-sent',
  };
}

/** Whether the device that sends `attempt` has already used the stored code. */
export async function isRepeatedAttempt(
  services: ServerServices,
  attempt: BoundCode,
): Promise<boolean> {
  const record = (await getRecordReference(services, attempt).get()).data();
  return record?.requestHash === hashRequest(services, attempt);
}

/** Marks the stored code as used if `attempt` matches it. Otherwise counts the failure and throws. */
export async function consumeEmailCode(
  services: ServerServices,
  attempt: BoundCode,
): Promise<void> {
  const reference = getRecordReference(services, attempt);
  const attemptHash = Buffer.from(hashCode(services, attempt));
  const requestHash = hashRequest(services, attempt);

  // The rejection is returned, because throwing it would roll back the failure count.
  const rejection = await runTransaction(services, async (transaction) => {
    const record = (await transaction.get(reference)).data();
    const isUsed = record?.requestHash !== undefined && record.requestHash !== requestHash;
    if (!record || isUsed || record.expiresAt <= services.getNow()) {
      return new ApiError('code-expired', 'email has no unused, unexpired code');
    }
    if (record.failureCount >= MAX_CODE_ATTEMPTS) return buildFailureError(record.failureCount);
    if (timingSafeEqual(attemptHash, Buffer.from(record.codeHash))) {
      transaction.update(reference, { requestHash });
      // `code-already-sent` must not point to a used code.
      resetQuota(services, transaction, buildResendQuota(attempt));
      return null;
    }
    transaction.update(reference, { failureCount: record.failureCount + 1 });
    return buildFailureError(record.failureCount + 1);
  });
  if (rejection) throw rejection;
}

function getRecordReference(
  services: ServerServices,
  { email, userId }: BoundCode,
): DocumentReference<CodeRecord> {
  return getCollection(services, EMAIL_CODES).doc(computeKeyedHash(services, [email, userId]));
}

function hashCode(services: ServerServices, { email, userId, code }: BoundCode): string {
  return computeKeyedHash(services, [email, userId, code]);
}

/** A request without a `requestId` equals no other. */
function hashRequest(services: ServerServices, { requestId = randomUUID() }: BoundCode): string {
  return computeKeyedHash(services, [requestId]);
}

function buildFailureError(failureCount: number): ApiError {
  const remainingCount = MAX_CODE_ATTEMPTS - failureCount;
  return remainingCount > 0
    ? new ApiError('code-incorrect', 'code does not match codeHash', { remainingCount })
    : new ApiError(
        'code-attempts-exceeded',
        `failureCount (${failureCount}) has reached its limit`,
      );
}
