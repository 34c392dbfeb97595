import { QueryClient } from '@tanstack/react-query';
import { watchDocument } from '@/shared/firebase/firestoreReads';
import { finishStartup } from '@/shared/startup/startup';
import { watchProfile } from './watchProfile';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@/shared/components/ui/toastStore', () => ({}));
jest.mock('@/shared/i18n/i18n', () => ({}));
jest.mock('@/shared/firebase/firestoreReads', () => ({
  getCollection: jest.fn(),
  watchDocument: jest.fn(() => () => {}),
}));
jest.useFakeTimers();

const ERROR = new Error('permission-denied');

let session;

beforeAll(() => finishStartup());

async function startListener({ savedUser = null } = {}) {
  const account = { queryClient: new QueryClient(), storage: { read: async () => savedUser } };
  watchProfile({}, account, Promise.resolve(), (nextSession) => (session = nextSession));
  await jest.advanceTimersByTimeAsync(0);
  return watchDocument.mock.lastCall[2];
}

test('watchProfile reports a listener error while the profile is unknown', async () => {
  const listener = await startListener();

  listener.onError(ERROR);

  expect(session).toMatchObject({ status: 'connecting', error: ERROR });
});

test('watchProfile keeps a saved profile ready after a listener error', async () => {
  const listener = await startListener({ savedUser: { id: 'user' } });

  listener.onError(ERROR);

  expect(session.status).toBe('ready');
});

test('watchProfile keeps Profile Setup open after a listener error', async () => {
  const listener = await startListener();
  listener.onValue(null);

  listener.onError(ERROR);

  expect(session.status).toBe('needs-profile');
});
