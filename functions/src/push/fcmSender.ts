import type { App } from 'firebase-admin/app';
import { ANDROID_CHANNEL_ID } from '@/domain/push/pushPayload';
import { PUSH_TTL_MS, type PushSender } from './pushSender';

const UNREGISTERED_CODE = 'messaging/registration-token-not-registered';

export function createFcmSender(app: App): PushSender {
  return {
    async sendMessage(token, { title, body, collapseId, payload }) {
      const { FirebaseMessagingError, getMessaging } = await import('firebase-admin/messaging');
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
        if (error instanceof FirebaseMessagingError && error.code === UNREGISTERED_CODE) {
          return 'unregistered';
        }
        throw error;
      }
    },
  };
}
