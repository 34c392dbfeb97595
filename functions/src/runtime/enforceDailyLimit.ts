import { ApiError, type ErrorCode } from '@/domain/api/errors';
import { instantSchema } from '@/domain/documents';
import { getJstDate } from '@/domain/time/calendar';
import { addDays } from 'date-fns/addDays';
import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { getCollection } from './database';
import type { ServerServices } from './services';

export const RATE_LIMITS = {
  path: 'rateLimits',
  schema: z.object({ userId: z.string(), callCount: z.int(), expiresAt: instantSchema }),
};

/** A provider's failure, an exceeded limit and a repeated report. Other rejections are counted. */
const REFUNDED_ERROR_CODES: ErrorCode[] = [
  'provider-unavailable',
  'mail-not-sent',
  'rate-limited',
  'already-reported',
];

interface DailyLimit {
  userId: string;
  callableName: string;
  dailyLimit: number;
}

/**
 * Runs `handleCall` as one of the user's `dailyLimit` calls of this JST day. The call is refunded
 * if the server fails, or if `handleCall` calls `markAsRetry`.
 */
export async function enforceDailyLimit<Result>(
  services: ServerServices,
  { userId, callableName, dailyLimit }: DailyLimit,
  handleCall: (markAsRetry: () => void) => Promise<Result>,
): Promise<Result> {
  const now = services.getNow();
  const counterId = `${userId}_${callableName}_${getJstDate(now)}`;
  const counter = getCollection(services, RATE_LIMITS).doc(counterId);
  let isRefunded = false;

  // Incrementing before reading needs no lock, and authorises no excess call under concurrency.
  await counter.set(
    { userId, callCount: FieldValue.increment(1), expiresAt: addDays(now, 2) },
    { merge: true },
  );
  try {
    const callCount = (await counter.get()).data()?.callCount ?? 0;
    if (callCount > dailyLimit) {
      throw new ApiError(
        'rate-limited',
        `callCount (${callCount}) of ${callableName} exceeds dailyLimit (${dailyLimit})`,
      );
    }
    return await handleCall(() => {
      isRefunded = true;
    });
  } catch (error) {
    isRefunded = !(error instanceof ApiError) || REFUNDED_ERROR_CODES.includes(error.code);
    throw error;
  } finally {
    if (isRefunded) await refundCall(counter);
  }
}

/** Logs a failure, which must not replace the call's own result. */
async function refundCall(counter: DocumentReference): Promise<void> {
  try {
    await counter.update({ callCount: FieldValue.increment(-1) });
  } catch (error) {
    logger.warn(`counter (${counter.id}) was not refunded: ${String(error)}`);
  }
}
