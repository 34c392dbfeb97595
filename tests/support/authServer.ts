import { once } from 'node:events';
import { createServer } from 'node:http';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { createAuthPersistence } from '@/shared/firebase/createAuthPersistence';
import { createFirebaseClients } from '@/shared/firebase/firebaseClients';

// A stub of the Auth API for the SDK's React Native build, which needs a native Jest preset.

const server = createServer((_request, response) => {
  response.writeHead(nextResponse.status, {
    'content-type': 'application/json',
    connection: 'close',
  });
  response.end(JSON.stringify(nextResponse.body));
});
let nextResponse;

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void server.close());

export async function restartAuth() {
  await Promise.all(getApps().map(deleteApp));
  const app = initializeApp({ projectId: 'demo-session', apiKey: 'test' });
  const { auth } = createFirebaseClients(app, createAuthPersistence());
  connectAuthEmulator(auth, `http://127.0.0.1:${server.address().port}`, { disableWarnings: true });
  await auth.authStateReady();
  return auth;
}

/** Makes each request succeed for the uid `user`. `expiresIn` is in seconds. */
export function setUserResponse(expiresIn = '3600') {
  const tokens = { idToken: 'id', refreshToken: 'refresh', expiresIn };
  const refreshedTokens = { access_token: 'id', refresh_token: 'refresh', expires_in: expiresIn };
  nextResponse = {
    status: 200,
    body: { ...tokens, ...refreshedTokens, users: [{ localId: 'user' }] },
  };
}

export function setErrorResponse(status, message) {
  nextResponse = { status, body: { error: { code: status, message } } };
}
