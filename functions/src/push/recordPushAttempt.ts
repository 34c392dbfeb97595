import { addDays } from 'date-fns/addDays';
import { GrpcStatus } from 'firebase-admin/firestore';
import { z } from 'zod';
import { instantSchema } from '@/domain/documents';
import { getCollection, hasGrpcStatus } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

// Longer than the period in which Cloud Functions redelivers an event.
const RETENTION_DAY_COUNT = 8;

const PUSH_ATTEMPTS = { path: 'pushAttempts', schema: z.object({ expiresAt: instantSchema }) };

/** Resolves to `true` for the first call with `eventId`, and to `false` for every other. */
export async function recordPushAttempt(
  services: ServerServices,
  eventId: string,
): Promise<boolean> {
  const expiresAt = addDays(services.getNow(), RETENTION_DAY_COUNT);
  try {
    await getCollection(services, PUSH_ATTEMPTS).doc(eventId).create({ expiresAt });
    return true;
  } catch (error) {
    if (hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) return false;
    throw error;
  }
}
