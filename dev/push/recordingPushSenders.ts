import type { PushToken } from '@/domain/push/deviceToken';
import type { PushMessage, PushSender, PushSenders } from '@/functions/src/push/pushSender';

type RecordedSend = PushToken & PushMessage;

/** Builds senders that deliver nothing, and hand each message to `recordSend`. */
export function createRecordingPushSenders(recordSend: (send: RecordedSend) => void): PushSenders {
  function createSender(platform: PushToken['platform']): PushSender {
    return {
      sendMessage(token, message) {
        recordSend({ platform, token, ...message });
        return Promise.resolve('sent');
      },
    };
  }
  return { ios: createSender('ios'), android: createSender('android') };
}

export function printSend({ payload, title, body }: RecordedSend): void {
  console.log(`Push to ${payload.userId}: ${title}: ${body}`);
}
