import { hash } from 'node:crypto';
import { defineCollection, instantSchema } from '@/domain/documents';
import type { PushToken } from '@/domain/push/deviceToken';
import { addDays } from 'date-fns/addDays';
import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { getCollection, hasGrpcStatus } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { getDeviceTokenReference } from './deviceTokens';
import { TransientPushError, type PushMessage } from './pushSender';

// Longer than the period in which Cloud Functions redelivers an event.
const RETENTION_DAY_COUNT = 8;

export const PUSH_ATTEMPTS = defineCollection(
  'pushAttempts',
  z.object({ expiresAt: instantSchema }),
);

/** Sends once per `eventId` and device. It rejects only if a repeated call may succeed. */
export async function sendToDevice(
  services: ServerServices,
  eventId: string,
  { platform, token }: PushToken,
  message: PushMessage,
): Promise<void> {
  const attempt = getCollection(services, PUSH_ATTEMPTS).doc(hash('sha256', `${eventId} ${token}`));
  try {
    await attempt.create({ expiresAt: addDays(services.getNow(), RETENTION_DAY_COUNT) });
  } catch (error) {
    if (hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) return;
    throw error;
  }

  try {
    const result = await services.pushSenders[platform].sendMessage(token, message);
    if (result === 'unregistered') await getDeviceTokenReference(services, token).delete();
  } catch (error) {
    if (error instanceof TransientPushError) {
      await attempt.delete();
      throw error;
    }
    logger.error(`Push to platform (${platform}) failed`, error);
  }
}
