import { signInWithCustomToken } from 'firebase/auth';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import { assertOnline } from '@/shared/network/connectivity';
import { saveSessionUid } from './deviceData';

/** Does not sign out first, so a failure keeps the current account. watchSession clears its data. */
export async function switchAccount({ auth }: FirebaseClients, customToken: string): Promise<void> {
  assertOnline();
  // If the app ends halfway, the next start must not open one account's outbox as the other.
  await saveSessionUid(null);
  await signInWithCustomToken(auth, customToken);
}
