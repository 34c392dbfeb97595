import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Share } from 'react-native';
import { POSTS } from '@/domain/posts/post';
import { SETTINGS } from '@/domain/users/settings';
import { composeLitterPickup, findAlert, pressButton, selectOption } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { setAirplaneMode } from '../support/app/network';
import { waitUntilSaved } from '../support/app/savedQueries';
import { LOCAL_PHOTO_URI } from '../support/photos';
import { createTestPost } from '../support/posts';
import { setOption } from '../support/privacy';
import { readDocument, readDocuments } from '../support/server';
import { createTestUser } from '../support/users';

let user;

beforeEach(async () => {
  user = await createTestUser();
});

async function turnOffSwitch(name) {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', false);
}

test('a default audience of "Only me" makes a new post private', async () => {
  await launchApp({ user, path: '/privacy' });
  fireEvent.press(await screen.findByRole('tab', { name: 'Only me' }));
  await waitFor(async () =>
    expect((await readDocument(SETTINGS, user.id)).defaultAudience).toBe('private'),
  );
  act(() => router.navigate('/'));

  await composeLitterPickup('A quiet deed');
  await pressButton('Post');

  await waitFor(async () =>
    expect(await readDocuments(POSTS)).toMatchObject([{ status: 'private' }]),
  );
});

test('Edit Post previews the reversed points and makes the post private', async () => {
  const post = await createTestPost(user);
  await launchApp({ user, path: `/post/${post.id}` });
  await screen.findByTestId('post-detail');
  act(() => router.navigate(`/edit-post/${post.id}`));
  await pressButton(/Who can see this, Everyone/);
  await selectOption('Only me');
  await screen.findByText(/^.16 points$/);

  await pressButton('Save');

  expect(await screen.findByText('Nobody else can see this activity.')).toBeOnTheScreen();
});

test('History shows a private post with its photo after an offline restart', async () => {
  const { mediaStore } = await launchApp({ user, path: '/history' });
  const { url } = await mediaStore.upload(LOCAL_PHOTO_URI);
  const post = await createTestPost(user, { audience: 'private', photoUrls: [url] });
  await screen.findByTestId('stored-image', { includeHiddenElements: true });
  await waitUntilSaved(user, post.text);

  await setAirplaneMode(true);
  await launchApp({ path: '/history' });

  expect(await screen.findByText(post.text)).toBeOnTheScreen();
  expect(
    await screen.findByTestId('stored-image', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('a privacy switch returns to its stored value offline', async () => {
  await launchApp({ user, path: '/privacy' });
  await screen.findByRole('tab', { name: 'Only me' });
  await setAirplaneMode(true);

  await turnOffSwitch('See me in rankings');

  await findAlert(/You are offline/);
  expect(
    await screen.findByRole('switch', { name: 'See me in rankings', checked: true }),
  ).toBeOnTheScreen();
});

test('Post Detail has no tip button or comment field after the opt-outs', async () => {
  const post = await createTestPost(user);
  await setOption(user, 'acceptsTips', false);
  await setOption(user, 'acceptsComments', false);

  await launchApp({
    user: await createTestUser({ displayName: 'Viewer' }),
    path: `/post/${post.id}`,
  });

  await screen.findByText('Test member');
  expect(screen.queryByRole('button', { name: 'Tip' })).not.toBeOnTheScreen();
  expect(screen.queryByPlaceholderText(/comment/i)).not.toBeOnTheScreen();
});

test("sharing the link of one's own post asks first, and then creates its web page", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const post = await createTestPost(user);
  const { webOrigin } = await launchApp({ user, path: `/post/${post.id}` });
  await pressButton('Share');
  await pressButton('Share link');
  await screen.findByText('Share on the web?');

  await pressButton('Share link');

  const message = expect.stringContaining(`${webOrigin}/post/${post.id}`);
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message }));
  expect((await readDocument(POSTS, post.id)).isSharedOnWeb).toBe(true);
});
