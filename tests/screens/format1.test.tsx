import { screen, within } from '@testing-library/react-native';
import { files } from '../fixtures/format1/device.json';
import { pressButton } from '../support/app/actions';
import { loadFormat1Device } from '../support/app/format1Device';
import { launchApp } from '../support/app/launchApp';
import { setAirplaneMode } from '../support/app/network';

const AUTH_API_PATH = /\/(identitytoolkit|securetoken)\./;
const PHOTO_URI = expect.stringMatching(/^data:image/);
const { fetch: realFetch } = globalThis;

let fetchSpy;
let services;

beforeEach(async () => {
  services = await loadFormat1Device();
  await setAirplaneMode(true);
  // Auth ignores airplane mode, and the emulator would reject the saved session.
  fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, request) => {
    if (AUTH_API_PATH.test(url)) throw new TypeError('Network request failed');
    return realFetch(url, request);
  });
  await launchApp({ services });
});
afterEach(() => fetchSpy.mockRestore());

function listImageUris(container) {
  return within(container)
    .getAllByTestId('stored-image', { includeHiddenElements: true })
    .map(({ props }) => props.source[0].uri);
}

async function findCard(testId, text) {
  await screen.findByText(text);
  return screen.getAllByTestId(testId).find((card) => within(card).queryByText(text));
}

test('a format-1 device opens offline with its timeline, outbox, comments and draft', async () => {
  const postCard = await findCard('post-card', 'Cleared the square at Narai');
  expect(await within(postCard).findByText('Takeshi')).toBeOnTheScreen();
  expect(within(postCard).getByRole('button', { name: 'Like, 2 likes' })).toBeSelected();
  expect(screen.queryByText(/^Posted by a/)).not.toBeOnTheScreen();

  const queuedCard = await findCard('queued-post-card', 'Cleared the riverbank');
  expect(queuedCard).toHaveTextContent(/Waiting to upload/);
  expect(listImageUris(queuedCard)).toContainEqual(PHOTO_URI);
  expect(await findCard('queued-post-card', 'Took down scam posters')).toHaveTextContent(
    /“scam” is not allowed/,
  );

  await pressButton('Comment, 3 comments');
  expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('See you on Sunday');
  expect(await screen.findByText('The square looks spotless.')).toBeOnTheScreen();

  await launchApp({ services, path: '/new-post' });
  expect(await screen.findByLabelText('Description')).toHaveDisplayValue(
    'Raked leaves at the library',
  );
  expect(screen.getAllByRole('radio', { name: /as the cover/ }).flatMap(listImageUris)).toEqual([
    PHOTO_URI,
    PHOTO_URI,
  ]);
  expect(await services.fileStore.list('haruka')).toEqual(Object.keys(files));
});

test('the Today card shows no week while the statistics, which format 1 lacks, are unknown', async () => {
  expect(await screen.findByTestId('week-row')).not.toHaveAccessibleName(/This week/);
});
