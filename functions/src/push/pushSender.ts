import type { PushToken } from '@/domain/push/deviceToken';
import type { PushPayload } from '@/domain/push/pushPayload';

export const PUSH_TTL_MS = 24 * 60 * 60 * 1000;

export interface PushMessage {
  title: string;
  body: string;
  /** A later message with the same id replaces this one on the phone. At most 64 bytes. */
  collapseId: string;
  payload: PushPayload;
}

/** An outage, a rate limit or a failed connection: the same request may succeed later. */
export class TransientPushError extends Error {}

export interface PushSender {
  /** Resolves to `unregistered` for a permanently invalid token; rejects on other failures. */
  sendMessage(token: string, message: PushMessage): Promise<'sent' | 'unregistered'>;
}

export type PushSenders = Record<PushToken['platform'], PushSender>;
