import { screen } from '@testing-library/react-native';
import { POSTS } from '@/domain/posts/post';
import { composeLitterPickup, findAlert, pressButton } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { setAirplaneMode } from '../support/app/network';
import { readDocuments } from '../support/server';
import { createTestUser } from '../support/users';

test('a post made in airplane mode waits, and publishes when the connection is back', async () => {
  await launchApp({ user: await createTestUser() });
  await screen.findByText('No activities yet — post the first one');
  await setAirplaneMode(true);

  await composeLitterPickup('Cleared the riverbank');
  await pressButton('Post');

  expect(await screen.findByText('Waiting to upload')).toBeOnTheScreen();
  expect(await readDocuments(POSTS)).toEqual([]);

  await setAirplaneMode(false);

  expect(await findAlert('+16 points')).toBeOnTheScreen();
  expect(await screen.findByTestId('post-card')).toHaveTextContent(/Cleared the riverbank/);
  expect(screen.queryByTestId('queued-post-card')).not.toBeOnTheScreen();
});
