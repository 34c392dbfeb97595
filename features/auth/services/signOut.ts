import { getOutbox } from '@/features/outbox/services/outboxStore';
import { createOutboxTransport } from '@/features/outbox/services/outboxTransport';
import { retractDiscardedPosts } from '@/features/outbox/services/retractDiscardedPosts';
import type { Account } from '@/shared/account/account';
import type { AppServices } from '@/shared/services/appServices';
import { clearDeviceData } from './deviceData';

/** Needs a connection if a discard has not reached the server, or the device is registered for push. */
export async function signOut(services: AppServices, account: Account): Promise<void> {
  await retractDiscardedPosts(getOutbox(account), createOutboxTransport(services));
  await services.push.unregister();
  await endSession(services, account);
}

/** Ends the session, and removes all that the account keeps on this device. Works offline. */
export async function endSession(services: AppServices, account: Account): Promise<void> {
  await services.firebase.auth.signOut();
  await clearDeviceData(services, account.uid);
}
