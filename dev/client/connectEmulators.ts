import { createFirebaseClients, type FirebaseClients } from '@/shared/firebase/firebaseClients';
import { initializeApp } from 'firebase/app';
import { CustomProvider, initializeAppCheck } from 'firebase/app-check';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { getEndpoints } from '../endpoints';

// An unsigned JWT. The Functions emulator requires an App Check token, and accepts any.
const APP_CHECK_TOKEN = 'eyJhbGciOiJub25lIn0.eyJzdWIiOiJpY2hpemVuLWRldiJ9.';
const TOKEN_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** Connects to the emulators of the stack that serves the app at `appUrl`. */
export function connectEmulators(
  appUrl: URL,
  persistence: Persistence,
  projectId = getEndpoints(Number(appUrl.port)).projectId,
): FirebaseClients {
  const { hostname } = appUrl;
  const { ports } = getEndpoints(Number(appUrl.port));
  const app = initializeApp({ projectId, apiKey: 'dev', appId: 'dev' });
  const provider = new CustomProvider({
    getToken: () =>
      Promise.resolve({ token: APP_CHECK_TOKEN, expireTimeMillis: Date.now() + TOKEN_LIFETIME_MS }),
  });
  initializeAppCheck(app, { provider });

  const firebase = createFirebaseClients(app, persistence);
  connectAuthEmulator(firebase.auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, hostname, ports.firestore);
  connectFunctionsEmulator(firebase.functions, hostname, ports.functions);
  return firebase;
}
