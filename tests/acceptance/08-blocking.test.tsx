import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pressButton } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { createTestPost } from '../support/posts';
import { createTestUser } from '../support/users';

test("after A blocks B, B sees neither A's posts nor a way to tip or comment", async () => {
  const userA = await createTestUser({ displayName: 'Aoi' });
  const userB = await createTestUser({ displayName: 'Ben', email: 'ben@example.com' });
  await createTestPost(userA, { text: 'Post by A' });
  await createTestPost(userB, { text: 'Post by B' });
  await launchApp({ user: userA, path: `/user/${userB.id}` });
  await pressButton('More options');
  await pressButton('Block this user');
  await pressButton('Block');
  await screen.findByText('You have blocked Ben');

  await launchApp({ user: userB });

  expect(await screen.findByText('Post by B')).toBeOnTheScreen();
  expect(screen.queryByText('Post by A')).not.toBeOnTheScreen();

  act(() => router.navigate(`/user/${userA.id}`));

  expect(await screen.findByText('This profile is not available')).toBeOnTheScreen();
  expect(screen.queryByText('Post by A')).not.toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /tip|comment/i })).not.toBeOnTheScreen();
});
