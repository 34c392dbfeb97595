import type { PushPayload } from '@/domain/push/pushPayload';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import type { PushPermission, PushService } from '@/shared/services/push/pushService';
import { createTokenRegistration } from '@/shared/services/push/tokenRegistration';

interface FakePushService extends PushService {
  /** Simulates a tap on a push. Without a handler it waits for one, as on a cold start. */
  emitTap(payload: PushPayload): void;
}

/** Responds to a permission request with `requestResult`, and registers a fake token with the server. */
export function createFakePushService(
  firebase: FirebaseClients,
  requestResult: PushPermission,
): FakePushService {
  const queuedPayloads: PushPayload[] = [];
  let permission: PushPermission = 'undetermined';
  let currentHandler: ((payload: PushPayload) => void) | undefined;

  function deliverPayloads(): void {
    const handler = currentHandler;
    if (handler) queuedPayloads.splice(0).forEach((payload) => handler(payload));
  }

  return {
    ...createTokenRegistration(firebase),
    getPermission: () => Promise.resolve(permission),
    requestPermission() {
      permission = requestResult;
      return Promise.resolve(permission);
    },
    getToken: () =>
      Promise.resolve({ platform: 'ios', token: `fake-${firebase.auth.currentUser?.uid}` }),
    onReceive(handler) {
      currentHandler = handler;
      deliverPayloads();
      return () => {
        currentHandler = undefined;
      };
    },
    emitTap(payload) {
      queuedPayloads.push(payload);
      deliverPayloads();
    },
  };
}
