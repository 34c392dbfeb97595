import { screen } from '@testing-library/react-native';
import { composeLitterPickup, findAlert, pressButton } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { createTestPosts } from '../support/posts';
import { createTestUser } from '../support/users';

test('the sixth post of a day is saved, and the app states that it earned 0 points', async () => {
  const user = await createTestUser();
  await createTestPosts(user, { postCount: 5 });
  await launchApp({ user });

  await composeLitterPickup('The sixth activity');
  await pressButton('Post');

  expect(await findAlert(/earned 0 points/)).toBeOnTheScreen();
  expect(await screen.findByText('The sixth activity')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rank C, 80 points')).toBeOnTheScreen();
});
