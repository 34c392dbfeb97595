import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '@/domain/api/contract';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** Calls `createClients` on the first use of a client, so that a start does not load the SDK. */
export function createLazyClients(createClients: () => FirebaseClients): FirebaseClients {
  let clients: FirebaseClients | undefined;
  const getClients = (): FirebaseClients => (clients ??= createClients());
  return {
    get auth() {
      return getClients().auth;
    },
    get firestore() {
      return getClients().firestore;
    },
    get functions() {
      return getClients().functions;
    },
  };
}

export function createFirebaseClients(app: FirebaseApp, persistence: Persistence): FirebaseClients {
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
