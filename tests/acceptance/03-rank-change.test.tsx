import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { createTestPost, likePost } from '../support/posts';
import { createTestUser, createTestUsers, grantPoints } from '../support/users';

test('five likes take a user from 995 points to rank B, with a notification', async () => {
  const user = await createTestUser();
  const post = await createTestPost(user);
  await grantPoints(user, 995 - post.pointsAwarded);
  await launchApp({ user });
  await screen.findByLabelText('Rank C, 995 points');

  for (const liker of await createTestUsers(5)) await likePost(liker, post);

  await pressButton('Keep going');
  expect(await screen.findByLabelText('Rank B, 1,000 points')).toBeOnTheScreen();
  await pressButton('Notifications, 2 unread');
  expect(await screen.findByText(/^You reached rank B/)).toBeOnTheScreen();
  expect(screen.getByText('Test member and 4 others liked your activity')).toBeOnTheScreen();
});
