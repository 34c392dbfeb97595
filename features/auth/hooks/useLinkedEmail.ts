import { onIdTokenChanged } from 'firebase/auth';
import { useEffect, useState } from 'react';
import { useAccount } from '@/shared/account/account';

/** Returns the account's own address, which only Auth holds. */
export function useLinkedEmail(): string | undefined {
  const { auth } = useAccount().firebase;
  const [email, setEmail] = useState(auth.currentUser?.email);
  // Linking keeps the uid, so onAuthStateChanged does not report it.
  useEffect(() => onIdTokenChanged(auth, (authUser) => setEmail(authUser?.email)), [auth]);
  return email ?? undefined;
}
