import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { createTestPost } from '../support/posts';
import { createTestUser } from '../support/users';

test('the Tip Sheet asks an anonymous member to verify an e-mail address first', async () => {
  await createTestPost(await createTestUser());
  await launchApp({ user: await createTestUser() });

  await pressButton('Tip');

  expect(await screen.findByText('Verify your e-mail address first')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: '50 points' })).not.toBeOnTheScreen();
});
