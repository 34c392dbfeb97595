import { ANDROID_CHANNEL_ID } from '@/domain/push/pushPayload';
import type { App } from 'firebase-admin/app';
import { z } from 'zod';
import { PUSH_TTL_MS, TransientPushError, type PushSender } from './pushSender';

const UNREGISTERED_CODE = 'messaging/registration-token-not-registered';
const TRANSIENT_CODES = [
  'app/network-error',
  'app/network-timeout',
  'messaging/internal-error',
  'messaging/message-rate-exceeded',
  'messaging/server-unavailable',
  'messaging/unknown-error',
];

const firebaseErrorSchema = z.object({ code: z.string() });

export function createFcmSender(app: App): PushSender {
  return {
    async sendMessage(token, { title, body, collapseId, payload }) {
      const { getMessaging } = await import('firebase-admin/messaging');
      try {
        await getMessaging(app).send({
          token,
          notification: { title, body },
          data: payload,
          android: {
            priority: 'high',
            ttl: PUSH_TTL_MS,
            notification: { channelId: ANDROID_CHANNEL_ID, tag: collapseId },
          },
        });
        return 'sent';
      } catch (error) {
        const code = firebaseErrorSchema.safeParse(error).data?.code;
        if (code === UNREGISTERED_CODE) return 'unregistered';
        if (code && TRANSIENT_CODES.includes(code)) {
          throw new TransientPushError(`FCM request failed with code (${code}): ${String(error)}`);
        }
        throw error;
      }
    },
  };
}
