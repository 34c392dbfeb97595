import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { createAccount } from '@/shared/account/account';
import { endpoints } from './server';

/** Returns an Account that reads the emulator as `user`, under the rules. */
export function createClientAccount(user) {
  const firestore = getFirestore(initializeApp({ projectId: endpoints.projectId }));
  connectFirestoreEmulator(firestore, '127.0.0.1', endpoints.ports.firestore, {
    mockUserToken: { sub: user.id },
  });
  return createAccount(user.id, { firestore });
}
