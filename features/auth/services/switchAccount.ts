import { signInWithCustomToken } from 'firebase/auth';
import { getOutbox } from '@/features/outbox/services/outboxStore';
import { createOutboxTransport } from '@/features/outbox/services/outboxTransport';
import { retractDiscardedPosts } from '@/features/outbox/services/retractDiscardedPosts';
import type { Account } from '@/shared/account/account';
import { assertOnline } from '@/shared/network/connectivity';
import type { AppServices } from '@/shared/services/appServices';
import { saveSessionUid } from './deviceData';

/** Does not sign out first, so a failure keeps `account`. watchSession clears its data. */
export async function switchAccount(
  services: AppServices,
  account: Account,
  customToken: string,
): Promise<void> {
  assertOnline();
  await retractDiscardedPosts(getOutbox(account), createOutboxTransport(services));
  // If the app ends halfway, the next start must not open one account's outbox as the other.
  await saveSessionUid(null);
  await signInWithCustomToken(services.firebase.auth, customToken);
}
