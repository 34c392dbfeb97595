import { onAuthStateChanged } from 'firebase/auth';
import { abortChecks } from '@/shared/outcomes/confirmOutcome';
import { finishStartup, useStartup } from '@/shared/startup/startup';
import { watchSession } from './watchSession';

jest.mock('firebase/auth', () => ({ onAuthStateChanged: jest.fn() }));
jest.mock('@/shared/account/account', () => ({ createAccount: (uid) => ({ uid }) }));
jest.mock('@/shared/outcomes/confirmOutcome', () => ({ abortChecks: jest.fn() }));
jest.mock('./watchProfile', () => ({ watchProfile: () => jest.fn() }));
jest.mock('./deviceData', () => ({
  readSessionUid: async () => null,
  saveSessionUid: async () => undefined,
  clearPreviousAccount: async () => undefined,
}));

beforeEach(() => {
  jest.clearAllMocks();
  useStartup.setState({ isStarting: true });
});

test('watchSession finishes the startup of a device without a saved uid', async () => {
  watchSession({ firebase: {} }, jest.fn(), jest.fn());
  await Promise.resolve();

  expect(useStartup.getState().isStarting).toBe(false);
});

test.each([
  [[null, 'aoi'], 0],
  [['aoi', null], 1],
  [['aoi', null, 'ben'], 1],
])('after the uids %j, watchSession has aborted the checks %i times', (uids, expectedCount) => {
  finishStartup();
  watchSession({ firebase: {} }, jest.fn(), jest.fn());
  const [, reportAuthUser] = onAuthStateChanged.mock.lastCall;

  for (const uid of uids) reportAuthUser(uid && { uid });

  expect(abortChecks).toHaveBeenCalledTimes(expectedCount);
});
