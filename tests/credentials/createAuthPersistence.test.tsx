import AsyncStorage from '@react-native-async-storage/async-storage';
import { signInAnonymously } from 'firebase/auth';
import { restartAuth, setUserResponse } from '../support/authServer';

// The SDK logs each storage error.
jest.spyOn(console, 'warn').mockImplementation();

beforeEach(() => setUserResponse());
afterEach(() => jest.useRealTimers());

async function runWithFailingMethod(methodName, action) {
  const method = AsyncStorage[methodName];
  AsyncStorage[methodName] = () => Promise.reject(new Error('disk I/O error'));
  await action().finally(() => (AsyncStorage[methodName] = method));
}

test('the user stays signed in during a start in which writes reject', async () => {
  await signInAnonymously(await restartAuth());

  await runWithFailingMethod('setItem', async () => {
    expect((await restartAuth()).currentUser?.uid).toBe('user');
  });
});

test.each(['setItem', 'getItem'])(
  'the credential outlasts a start in which %s rejects',
  async (methodName) => {
    await signInAnonymously(await restartAuth());

    await runWithFailingMethod(methodName, restartAuth);

    expect((await restartAuth()).currentUser?.uid).toBe('user');
  },
);

test('a sign-in with full storage is saved once writes succeed', async () => {
  const auth = await restartAuth();
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  await runWithFailingMethod('setItem', () => signInAnonymously(auth));

  await jest.advanceTimersByTimeAsync(10_000);

  expect((await restartAuth()).currentUser?.uid).toBe('user');
});

test('signing out removes the credential', async () => {
  await signInAnonymously(await restartAuth());

  await (await restartAuth()).signOut();

  expect((await restartAuth()).currentUser).toBeNull();
});
