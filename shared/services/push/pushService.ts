import type { PushToken } from '@/domain/push/deviceToken';
import type { PushPayload } from '@/domain/push/pushPayload';

/** `denied` means that only the system settings can grant it. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** Shows the system's dialog. */
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<PushToken>;
  /** Assigns `token` to the signed-in account. Repeating a recent registration sends no request. */
  register(token: PushToken): Promise<void>;
  /** Stops the signed-in account's pushes to this device. Rejects if the server was not reached. */
  unregister(): Promise<void>;
  /**
   * Calls `handler` for each push that the user taps, including the one that launched the app.
   * Returns a function that unsubscribes.
   */
  onReceive(handler: (payload: PushPayload) => void): () => void;
}
