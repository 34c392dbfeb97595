import { onAuthStateChanged } from 'firebase/auth';
import { USERS, userSchema, type User } from '@/domain/users/user';
import { cacheUsers } from '@/features/users/services/userCache';
import { createAccount, type Account } from '@/shared/account/account';
import { getCollection, watchDocument } from '@/shared/firebase/firestoreReads';
import type { AppServices } from '@/shared/services/appServices';
import { clearPreviousAccount, readSessionUid, saveSessionUid } from './deviceData';
import { endSession } from './signOut';

const SAVED_PROFILE = { name: 'profile', version: 1, schema: userSchema };

export type Session =
  | { status: 'device-rejected' }
  | { status: 'signed-out' }
  /** Signed in, and not yet known to have a profile or to lack one. */
  | { status: 'connecting'; account: Account; error?: Error; retry: () => void }
  | { status: 'needs-profile'; account: Account }
  | { status: 'ready'; account: Account; user: User };

type SessionListener = (session: Session) => void;

/** Reports each change of the signed-in account and its profile. Returns an unsubscribe function. */
export function watchSession(services: AppServices, onSession: SessionListener): () => void {
  const { firebase } = services;
  let isActive = true;
  /** `undefined` until Auth or the device's storage has answered. */
  let currentUid: string | null | undefined;
  let unsubscribeFromProfile: (() => void) | undefined;

  function setUid(uid: string | null): void {
    if (uid === currentUid) return;
    currentUid = uid;
    unsubscribeFromProfile?.();
    if (uid === null) return onSession({ status: 'signed-out' });
    unsubscribeFromProfile = watchProfile(services, createAccount(uid, firebase), onSession);
  }

  // Auth reports a stored sign-in only after a network request, which takes up to a minute on a
  // weak signal. The saved uid opens the cached screens meanwhile; their requests wait for Auth.
  void readSessionUid().then((uid) => {
    if (isActive && uid && currentUid === undefined && !firebase.auth.currentUser) setUid(uid);
  });

  const unsubscribeFromAuth = onAuthStateChanged(firebase.auth, (authUser) => {
    const uid = authUser?.uid ?? null;
    setUid(uid);
    void saveSessionUid(uid);
    if (uid) void clearPreviousAccount(services, uid);
  });

  return () => {
    isActive = false;
    unsubscribeFromAuth();
    unsubscribeFromProfile?.();
  };
}

function watchProfile(
  services: AppServices,
  account: Account,
  onSession: SessionListener,
): () => void {
  let isActive = true;
  let hadProfile = false;
  let unsubscribe: (() => void) | undefined;

  /** Starts from the saved profile, so that the app opens without a connection. */
  async function subscribe(): Promise<void> {
    const savedUser = await account.storage.read(SAVED_PROFILE);
    if (!isActive) return;
    if (savedUser) {
      reportProfile(savedUser);
    } else {
      onSession({ status: 'connecting', account, retry });
    }

    unsubscribe?.();
    unsubscribe = watchDocument(getCollection(account.firebase, USERS), account.uid, {
      onValue: handleServerProfile,
      onError: (error) => onSession({ status: 'connecting', account, error, retry }),
    });
  }

  /** Only the server's own answer ends a session. An unreachable server gives none. */
  function handleServerProfile(user: User | null): void {
    const isDeleted = user ? user.status === 'deleted' : hadProfile;
    if (isDeleted) return void endSession(services, account);
    if (!user) return onSession({ status: 'needs-profile', account });
    void account.storage.write(SAVED_PROFILE, user);
    reportProfile(user);
  }

  function reportProfile(user: User): void {
    hadProfile = true;
    cacheUsers(account, [user]);
    onSession({ status: 'ready', account, user });
  }

  function retry(): void {
    void subscribe();
  }

  void subscribe();
  return () => {
    isActive = false;
    unsubscribe?.();
  };
}
