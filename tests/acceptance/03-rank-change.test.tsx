import { screen } from '@testing-library/react-native';
import { NOTIFICATIONS } from '@/domain/notifications/notification';
import { launchApp } from '../support/app/launchApp';
import { createTestPost, likePost } from '../support/posts';
import { readDocuments } from '../support/server';
import { createTestUser, createTestUsers, grantPoints } from '../support/users';

test('five likes take a user from 995 points to rank B, with a notification', async () => {
  const user = await createTestUser();
  const post = await createTestPost(user);
  await grantPoints(user, 995 - post.pointsAwarded);
  await launchApp({ user });
  await screen.findByLabelText('Rank C, 995 points');

  for (const liker of await createTestUsers(5)) await likePost(liker, post);

  expect(await screen.findByLabelText('Rank B, 1,000 points')).toBeOnTheScreen();
  expect(await readDocuments(NOTIFICATIONS, { type: 'rank-up' })).toMatchObject([
    { userId: user.id, rank: 'B' },
  ]);
});
