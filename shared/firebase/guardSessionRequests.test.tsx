import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getReactNativePersistence, signInAnonymously } from 'firebase/auth';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createFirebaseClients } from './firebaseClients';

// These tests render nothing. They need the native preset for the SDK's React Native build.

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

async function restartAuth() {
  await Promise.all(getApps().map(deleteApp));
  const app = initializeApp({ projectId: 'demo-session', apiKey: 'test' });
  const { auth } = createFirebaseClients(app, getReactNativePersistence(AsyncStorage));
  connectAuthEmulator(auth, `http://127.0.0.1:${server.address().port}`, { disableWarnings: true });
  await auth.authStateReady();
  return auth;
}

function setErrorReply(status, message) {
  nextResponse = { status, body: { error: { code: status, message } } };
}

describe.each([
  ['account lookup', '3600'],
  ['token refresh', '1'],
])('the start-up %s', (_, expiresIn) => {
  beforeEach(async () => {
    const tokens = { idToken: 'id', refreshToken: 'refresh', expiresIn };
    const refreshedTokens = { access_token: 'id', refresh_token: 'refresh', expires_in: expiresIn };
    nextResponse = {
      status: 200,
      body: { ...tokens, ...refreshedTokens, users: [{ localId: 'user' }] },
    };
    await signInAnonymously(await restartAuth());
  });

  test.each([
    [503, 'The service is currently unavailable.'],
    [429, 'RESOURCE_EXHAUSTED'],
    [400, 'QUOTA_EXCEEDED : Exceeded quota.'],
    [401, 'Firebase App Check token is invalid.'],
  ])('keeps the user after %i %s', async (status, message) => {
    setErrorReply(status, message);

    const auth = await restartAuth();

    expect(auth.currentUser?.uid).toBe('user');
  });

  test.each(['INVALID_REFRESH_TOKEN', 'TOKEN_EXPIRED', 'USER_DISABLED', 'USER_NOT_FOUND'])(
    'signs out after %s',
    async (message) => {
      setErrorReply(400, message);

      const auth = await restartAuth();

      expect(auth.currentUser).toBeNull();
    },
  );
});
