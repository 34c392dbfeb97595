import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { POSTS } from '@/domain/posts/post';
import { fillField, findAlert, pressButton, selectOption } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { setLibrarySelection } from '../support/app/mediaDevice';
import { setAirplaneMode } from '../support/app/network';
import { changeTestPost, createTestPost } from '../support/posts';
import { readDocument } from '../support/server';
import { createTestUser } from '../support/users';

let post;

beforeEach(async () => {
  const user = await createTestUser();
  post = await createTestPost(user);
  await changeTestPost(user, post, { photoUrls: ['media://cover'] });
  await launchApp({ user });
  await screen.findByText(post.text);
  act(() => router.navigate(`/edit-post/${post.id}`));
  await fillField('Description', 'Two hours in the end');
});

test('Edit Post saves the text', async () => {
  await pressButton('Save');

  await screen.findByLabelText(/\+16 pts.*edited/i);
  expect((await readDocument(POSTS, post.id)).text).toBe('Two hours in the end');
});

test('Edit Post awards the previewed points for added minutes', async () => {
  await selectOption('120 min');
  await screen.findByText('+6 points');

  await pressButton('Save');

  expect(await screen.findByLabelText(/\+22 pts.*edited/i)).toBeOnTheScreen();
});

test('Edit Post saves an added photo', async () => {
  setLibrarySelection(['a.jpg']);
  await pressButton('Library');
  await screen.findByLabelText('Remove photo 2');

  await pressButton('Save');

  await screen.findByLabelText(/\+16 pts.*edited/i);
  const { photoUrls } = await readDocument(POSTS, post.id);
  expect(photoUrls).toEqual(['media://cover', expect.any(String)]);
});

test('Edit Post rejects offline and keeps the text', async () => {
  await setAirplaneMode(true);

  await pressButton('Save');

  await findAlert(/You are offline/);
  expect(screen.getByDisplayValue('Two hours in the end')).toBeOnTheScreen();
});

test('Edit Post removes its offline error on reconnection', async () => {
  await setAirplaneMode(true);
  await pressButton('Save');
  await findAlert(/You are offline/);

  await setAirplaneMode(false);

  expect(screen.queryByText(/You are offline/)).not.toBeOnTheScreen();
});

test('Edit Post asks before leaving with changes', async () => {
  await pressButton('Close');

  await pressButton('Discard changes');

  expect(await screen.findByText(post.text)).toBeOnTheScreen();
});
