import { onAuthStateChanged } from 'firebase/auth';
import { createAccount, type Account } from '@/shared/account/account';
import { reportError } from '@/shared/errors/reportError';
import { abortChecks } from '@/shared/outcomes/confirmOutcome';
import type { AppServices } from '@/shared/services/appServices';
import { finishStartup, runAfterStartup } from '@/shared/startup/startup';
import { clearPreviousAccount, readSessionUid, saveSessionUid } from './deviceData';
import type { SessionListener } from './session';
import { watchProfile } from './watchProfile';

/** Reports each change of the signed-in account and its profile. Returns an unsubscribe function. */
export function watchSession(
  services: AppServices,
  restoreCache: (account: Account) => Promise<void>,
  onSession: SessionListener,
): () => void {
  const { firebase } = services;
  let isActive = true;
  /** `undefined` until Auth or the device's storage has responded. */
  let currentUid: string | null | undefined;
  let closeAccount: (() => void) | undefined;

  function setUid(uid: string | null): void {
    if (uid === currentUid) return;
    currentUid = uid;
    closeAccount?.();
    if (uid === null) return onSession({ status: 'signed-out' });
    const account = createAccount(uid, firebase);
    const unsubscribeFromProfile = watchProfile(
      services,
      account,
      restoreCache(account),
      onSession,
    );
    closeAccount = () => {
      closeAccount = undefined;
      unsubscribeFromProfile();
      // Not on unmount: the account outlives a render error and a destroyed Android activity.
      abortChecks();
    };
  }

  // Auth reports a stored sign-in only after a network request, which takes up to a minute on a
  // weak signal. The saved uid opens the cached screens meanwhile; their requests wait for Auth.
  void readSessionUid().then((uid) => {
    if (!isActive || currentUid !== undefined) return;
    if (uid) setUid(uid);
    else finishStartup();
  });

  const unsubscribeFromAuth = runAfterStartup(() =>
    onAuthStateChanged(firebase.auth, (authUser) => {
      const uid = authUser?.uid ?? null;
      setUid(uid);
      saveSessionUid(uid).catch(reportStorageError);
      if (uid) clearPreviousAccount(services, uid).catch(reportStorageError);
    }),
  );

  return () => {
    isActive = false;
    unsubscribeFromAuth();
    closeAccount?.();
  };
}

function reportStorageError(error: unknown): void {
  reportError(error, 'watchSession');
}
