import { endSession } from '@/features/auth/services/deviceData';
import { cancelDiscardedPosts } from '@/features/composer/outbox/cancelDiscardedPosts';
import { getOutbox } from '@/features/composer/outbox/outboxStore';
import { createOutboxTransport } from '@/features/composer/outbox/outboxTransport';
import type { Account } from '@/shared/account/account';
import type { AppServices } from '@/shared/services/appServices';

/** Needs a connection if a discard has not reached the server, or the device is registered for push. */
export async function signOut(services: AppServices, account: Account): Promise<void> {
  await cancelDiscardedPosts(getOutbox(account), createOutboxTransport(services));
  await services.push.unregister();
  await endSession(services, account);
}
