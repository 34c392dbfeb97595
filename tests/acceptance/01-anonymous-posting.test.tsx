import { screen, waitFor } from '@testing-library/react-native';
import { composeLitterPickup, fillField, findAlert, pressButton } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { getCardsInOrder } from '../support/app/timeline';
import { createTestPost } from '../support/posts';
import { createTestUser } from '../support/users';

test('an anonymous newUser posts 60 minutes, and sees it first with +16 points and rank C', async () => {
  await createTestPost(await createTestUser(), { text: 'An earlier activity' });
  await launchApp();

  await pressButton('Continue anonymously');
  await fillField('Display name', 'Aoi');
  await pressButton('Get started');
  await composeLitterPickup('Cleared the beach path');
  await pressButton('Post');

  expect(await findAlert('+16 points')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Rank C, 16 points')).toBeOnTheScreen();
  await waitFor(() => expect(getCardsInOrder()[0]).toHaveTextContent(/Cleared the beach path/));
});
