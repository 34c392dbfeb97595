import { screen, within } from '@testing-library/react-native';
import { findAlert, pressButton, selectOption } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { addReports, buildTarget, createTestModerator } from '../support/moderation';
import { createTestPost } from '../support/posts';
import { createTestUser } from '../support/users';

test('a third report moves a post from Timeline to the Moderation queue', async () => {
  const post = await createTestPost(await createTestUser());
  await addReports(buildTarget('post', post), 2);
  await launchApp({ user: await createTestUser() });

  await pressButton('Comment, 0 comments');
  await pressButton('More options');
  await pressButton('Report this post');
  await selectOption('Fake');
  await pressButton('Send report');
  await findAlert('Thank you. A moderator will review it.');
  await pressButton('See other activities');

  expect(await screen.findByText('No activities yet — post the first one')).toBeOnTheScreen();

  await launchApp({ user: await createTestModerator(), path: '/settings' });
  await pressButton('Moderation, 1');

  const card = within(await screen.findByTestId('case-card'));
  expect(card.getByText(post.text)).toBeOnTheScreen();
  expect(card.getByText('Fake × 3')).toBeOnTheScreen();
  expect(card.getByText('Auto-hidden')).toBeOnTheScreen();
});
