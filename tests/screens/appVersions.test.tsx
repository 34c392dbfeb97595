import { screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { MINIMUM_VERSIONS } from '@/domain/appVersions/minimumVersion';
import { POSTS } from '@/domain/posts/post';
import { composeLitterPickup, findAlert, pressButton } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { setAirplaneMode } from '../support/app/network';
import { createTestBrowser } from '../support/app/testBrowser';
import { readDocuments, writeDocument } from '../support/server';
import { createTestUser } from '../support/users';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig: { scheme: 'ichizen' } },
  };
});

const STORE_URL = 'https://store.example.com/ichizen';

let user;
let fetchSpy;

beforeEach(async () => {
  Constants.expoConfig.version = '2.0.0';
  user = await createTestUser();
});

afterEach(() => fetchSpy?.mockRestore());

function setMinimumVersion(version) {
  return writeDocument(MINIMUM_VERSIONS, 'ios', { version, storeUrl: STORE_URL });
}

function stubCreatePost(status, body) {
  const originalFetch = globalThis.fetch;
  fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (url, request) =>
      String(url).endsWith('/createPost')
        ? { status, json: async () => body }
        : originalFetch(url, request),
    );
}

async function submitPost() {
  await launchApp({ user });
  await composeLitterPickup('River clean-up');
  await pressButton('Post');
}

describe('an app below the minimum version', () => {
  beforeEach(() => setMinimumVersion('2.1.0'));

  test('opens the store, also while signed out', async () => {
    const browser = createTestBrowser();
    await launchApp({ services: { browser } });

    await pressButton('Open App Store');

    await waitFor(() => expect(browser.openUrl).toHaveBeenCalledWith(STORE_URL));
  });

  test('says what to do if the store does not open', async () => {
    const browser = createTestBrowser();
    await launchApp({ user, services: { browser } });
    browser.openUrl.mockRejectedValue(new Error('no activity handles the intent'));

    await pressButton('Open App Store');

    expect(await findAlert(/search for Ichizen/)).toBeOnTheScreen();
  });
});

test('a post queued before a required update publishes after it', async () => {
  stubCreatePost(503, { error: { status: 'UNAVAILABLE' } });
  await submitPost();
  await screen.findByTestId('queued-post-card');
  await setMinimumVersion('2.1.0');
  await launchApp();
  await screen.findByRole('heading', { name: 'Update Ichizen' });
  fetchSpy.mockRestore();

  Constants.expoConfig.version = '2.1.0';
  await launchApp();

  await waitFor(async () => expect(await readDocuments(POSTS)).toHaveLength(1));
});

test('an app that starts offline checks its version on reconnect', async () => {
  await setMinimumVersion('2.1.0');
  await setAirplaneMode(true);
  await launchApp();
  await screen.findByRole('button', { name: 'Continue anonymously' });

  await setAirplaneMode(false);

  expect(await screen.findByRole('heading', { name: 'Update Ichizen' })).toBeOnTheScreen();
});

test.each([
  [
    'error code',
    400,
    { error: { status: 'FAILED_PRECONDITION', details: { code: 'event-ended', values: {} } } },
  ],
  ['result', 200, { result: { award: 16 } }],
])('an unknown %s stops the retries of a queued post', async (_kind, status, body) => {
  stubCreatePost(status, body);

  await submitPost();

  expect(await findAlert(/Update the app/)).toBeOnTheScreen();
});
