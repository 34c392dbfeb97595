import { USERS, type User } from '@/domain/users/user';
import { userCache } from '@/features/users/services/userRepository';
import type { Account } from '@/shared/account/account';
import { showToast } from '@/shared/components/ui/toastStore';
import { reportError } from '@/shared/errors/reportError';
import { getCollection, watchDocument } from '@/shared/firebase/firestoreReads';
import { watchWithRetry } from '@/shared/firebase/watchWithRetry';
import { i18n } from '@/shared/i18n/i18n';
import type { AppServices } from '@/shared/services/appServices';
import { runAfterStartup } from '@/shared/startup/startup';
import { endSession, SAVED_PROFILE } from './deviceData';
import type { SessionListener } from './session';

/** Reports the session of a signed-in `account` as its profile changes, after `cacheRestoration`. */
export function watchProfile(
  services: AppServices,
  account: Account,
  cacheRestoration: Promise<void>,
  onSession: SessionListener,
): () => void {
  let isActive = true;
  let profileStatus: 'unknown' | 'missing' | 'present' = 'unknown';
  let unsubscribe: (() => void) | undefined;

  function restartListener(): void {
    reportConnecting();
    unsubscribe?.();
    unsubscribe = runAfterStartup(() =>
      watchWithRetry<User | null>(
        (observer) => watchDocument(getCollection(account.firebase, USERS), account.uid, observer),
        { onValue: handleServerProfile, onError: reportConnecting },
      ),
    );
  }

  /** Once the profile's status is known, a failed listener must not close the open screens. */
  function reportConnecting(error?: Error): void {
    if (profileStatus !== 'unknown') return;
    onSession({ status: 'connecting', account, error, retry: restartListener });
  }

  /** Only the server's own response ends a session. An unreachable server gives none. */
  function handleServerProfile(user: User | null): void {
    const isDeleted = user ? user.status === 'deleted' : profileStatus === 'present';
    if (isDeleted) {
      if (profileStatus === 'present') showToast(i18n.t('accountDeletion.done'));
      endSession(services, account).catch((error: unknown) => reportError(error, 'endSession'));
    } else if (user) {
      account.storage.writeInBackground(SAVED_PROFILE, user);
      reportProfile(user);
    } else {
      profileStatus = 'missing';
      onSession({ status: 'needs-profile', account });
    }
  }

  function reportProfile(user: User): void {
    profileStatus = 'present';
    userCache.setValue(account, user.id, user);
    onSession({ status: 'ready', account, user });
  }

  // The saved profile opens the app without a connection.
  void Promise.all([account.storage.read(SAVED_PROFILE), cacheRestoration]).then(([savedUser]) => {
    if (!isActive) return;
    if (savedUser) reportProfile(savedUser);
    restartListener();
  });

  return () => {
    isActive = false;
    unsubscribe?.();
  };
}
