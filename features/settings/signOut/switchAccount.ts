import { signInWithCustomToken } from 'firebase/auth';
import { saveSessionUid } from '@/features/auth/services/deviceData';
import { cancelDiscardedPosts } from '@/features/composer/outbox/cancelDiscardedPosts';
import { getOutbox } from '@/features/composer/outbox/outboxStore';
import { createOutboxTransport } from '@/features/composer/outbox/outboxTransport';
import type { Account } from '@/shared/account/account';
import { assertOnline } from '@/shared/network/connectivity';
import type { AppServices } from '@/shared/services/appServices';

/** Does not sign out first, so a failure keeps `account`. watchSession clears its data. */
export async function switchAccount(
  services: AppServices,
  account: Account,
  customToken: string,
): Promise<void> {
  assertOnline();
  await cancelDiscardedPosts(getOutbox(account), createOutboxTransport(services));
  // If the app ends halfway, the next start must not open one account's outbox as the other.
  await saveSessionUid(null);
  await signInWithCustomToken(services.firebase.auth, customToken);
}
