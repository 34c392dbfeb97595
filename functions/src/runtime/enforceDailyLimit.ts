import { hash } from 'node:crypto';
import { ApiError, type ErrorCode } from '@/domain/api/errors';
import { instantSchema } from '@/domain/documents';
import { getJstDate } from '@/domain/time/calendar';
import { addDays } from 'date-fns/addDays';
import { FieldValue, type DocumentData, type DocumentReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { getCollection } from './database';
import type { ServerServices } from './services';

export const RATE_LIMITS = {
  path: 'rateLimits',
  schema: z.object({
    userId: z.string(),
    callCount: z.int(),
    /** The inputs of the last calls below the limit, whose retries must pass it. */
    lastInputHashes: z.array(z.string()).default([]),
    expiresAt: instantSchema,
  }),
};

const RETRIABLE_CALL_COUNT = 10;

/** A provider's failure, an exceeded limit and a repeated request. Other rejections are counted. */
const REFUNDED_ERROR_CODES: ErrorCode[] = [
  'provider-unavailable',
  'mail-not-sent',
  'rate-limited',
  'already-reported',
  'change-superseded',
];

interface DailyLimit {
  userId: string;
  callableName: string;
  dailyLimit: number;
  input: unknown;
}

/**
 * Runs `handleCall` as one of the user's `dailyLimit` calls of this JST day. The call is refunded
 * if the server fails, or if `handleCall` calls `markAsRetry`.
 */
export async function enforceDailyLimit<Result>(
  services: ServerServices,
  { userId, callableName, dailyLimit, input }: DailyLimit,
  handleCall: (markAsRetry: () => void) => Promise<Result>,
): Promise<Result> {
  const now = services.getNow();
  const counterId = `${userId}_${callableName}_${getJstDate(now)}`;
  const counter = getCollection(services, RATE_LIMITS).doc(counterId);
  let isRefunded = false;
  let isExcessCall = false;

  // Incrementing before reading needs no lock, and authorises no excess call under concurrency.
  await counter.set(
    { userId, callCount: FieldValue.increment(1), expiresAt: addDays(now, 2) },
    { merge: true },
  );
  try {
    const { callCount = 0, lastInputHashes = [] } = (await counter.get()).data() ?? {};
    const isOverLimit = callCount > dailyLimit;
    if (isOverLimit && !lastInputHashes.includes(hashInput(input))) {
      throw new ApiError(
        'rate-limited',
        `callCount (${callCount}) of ${callableName} exceeds dailyLimit (${dailyLimit})`,
      );
    }
    if (!isOverLimit && callCount > dailyLimit - RETRIABLE_CALL_COUNT) {
      await counter.update({ lastInputHashes: FieldValue.arrayUnion(hashInput(input)) });
    }

    isExcessCall = isOverLimit;
    return await handleCall(() => {
      isRefunded = true;
    });
  } catch (error) {
    isRefunded = !(error instanceof ApiError) || REFUNDED_ERROR_CODES.includes(error.code);
    throw error;
  } finally {
    if (isRefunded) await updateCounter(counter, { callCount: FieldValue.increment(-1) });
    // An equal input that was no retry ends the exemption, so it cannot pass the limit repeatedly.
    else if (isExcessCall) await updateCounter(counter, { lastInputHashes: [] });
  }
}

function hashInput(input: unknown): string {
  return hash('sha256', JSON.stringify(input));
}

/** Logs a failure, which must not replace the call's own result. */
async function updateCounter(counter: DocumentReference, changes: DocumentData): Promise<void> {
  try {
    await counter.update(changes);
  } catch (error) {
    logger.warn(`counter (${counter.id}) was not updated: ${String(error)}`);
  }
}
