import { ApiError } from '@/domain/api/errors';
import { instantSchema } from '@/domain/documents';
import { getJstDate } from '@/domain/time/calendar';
import { addDays } from 'date-fns/addDays';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getCollection } from './database';
import type { ServerServices } from './services';

const RATE_LIMITS = {
  path: 'rateLimits',
  schema: z.object({ userId: z.string(), callCount: z.int(), expiresAt: instantSchema }),
};

interface DailyLimit {
  userId: string;
  callableName: string;
  dailyLimit: number;
}

/** Counts one call, and rejects it if the user has exceeded `dailyLimit` on this JST day. */
export async function enforceDailyLimit(
  services: ServerServices,
  { userId, callableName, dailyLimit }: DailyLimit,
): Promise<void> {
  const now = services.getNow();
  const counterId = `${userId}_${callableName}_${getJstDate(now)}`;
  const counter = getCollection(services, RATE_LIMITS).doc(counterId);

  // Incrementing before reading needs no lock, and authorises no excess call under concurrency.
  await counter.set(
    { userId, callCount: FieldValue.increment(1), expiresAt: addDays(now, 2) },
    { merge: true },
  );
  const callCount = (await counter.get()).data()?.callCount ?? 0;
  if (callCount > dailyLimit) {
    throw new ApiError(
      'rate-limited',
      `callCount (${callCount}) of ${callableName} exceeds dailyLimit (${dailyLimit})`,
    );
  }
}
