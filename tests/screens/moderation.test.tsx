import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { POSTS } from '@/domain/posts/post';
import { findAlert, pressButton } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import {
  addReports,
  arrangeBlock,
  buildTarget,
  createTestModerator,
  decideCase,
} from '../support/moderation';
import { expectHeroPoints } from '../support/points';
import { createTestPost } from '../support/posts';
import { readDocument } from '../support/server';
import { createTestUser } from '../support/users';

let author;
let moderator;
let post;
let target;

beforeEach(async () => {
  author = await createTestUser({ displayName: 'Riku' });
  moderator = await createTestModerator();
  post = await createTestPost(author);
  target = buildTarget('post', post);
  await addReports(target, 1);
});

describe('Moderation', () => {
  test('sends a member to Timeline', async () => {
    await launchApp({ user: author, path: '/moderation' });

    expect(await screen.findByTestId('post-card')).toBeOnTheScreen();
  });

  describe('suspending a user', () => {
    beforeEach(async () => {
      await launchApp({ user: moderator, path: '/moderation' });
      await pressButton('Suspend');
      await pressButton('Suspend user');
    });

    test('empties the queue', async () => {
      expect(await screen.findByText('No open reports')).toBeOnTheScreen();
    });

    test("hides the user's post", async () => {
      await waitFor(async () => expect((await readDocument(POSTS, post.id)).status).toBe('hidden'));
    });
  });

  describe('undoing a hide', () => {
    beforeEach(async () => {
      await decideCase(moderator, target, 'hide');
      await launchApp({ user: moderator, path: '/moderation' });
      fireEvent.press(await screen.findByRole('tab', { name: 'Resolved' }));
      await pressButton('Undo');
    });

    test('reopens the item', async () => {
      expect(await screen.findByRole('tab', { name: 'Open · 1' })).toBeOnTheScreen();
    });

    test('returns the points', async () => {
      await waitFor(() => expectHeroPoints(author, 16));
    });
  });

  test('opens the post of a user who blocks the moderator', async () => {
    await arrangeBlock(author, moderator);
    await launchApp({ user: moderator, path: '/moderation' });

    fireEvent.press(await screen.findByRole('button', { name: new RegExp(post.text) }));
    fireEvent.press(await screen.findByText('Open the post'));

    expect(await screen.findByTestId('post-detail')).toHaveTextContent(post.text, { exact: false });
  });

  test('lists a report that arrived since it was last open', async () => {
    await launchApp({ user: moderator, path: '/settings' });
    await pressButton('Moderation, 1');
    await screen.findByTestId('case-card');
    await pressButton('Back');
    await addReports(buildTarget('post', await createTestPost(author, { text: 'Buy now' })), 1);

    await pressButton(/^Moderation/);

    expect(await screen.findByText('Buy now')).toBeOnTheScreen();
    expect(await screen.findByRole('tab', { name: 'Open · 2' })).toBeOnTheScreen();
  });

  test('reloads with a message when another moderator was first', async () => {
    await launchApp({ user: moderator, path: '/moderation' });
    await screen.findByTestId('case-card');
    await decideCase(await createTestModerator(), target, 'hide');

    await pressButton('Dismiss');

    expect(await findAlert(/This item has changed/)).toBeOnTheScreen();
    expect(await screen.findByText('No open reports')).toBeOnTheScreen();
  });
});

describe('a suspended user', () => {
  test('sees the notice in place of the screen that was open', async () => {
    await launchApp({ user: author });
    await screen.findByText(post.text);

    await decideCase(moderator, target, 'suspend');

    expect(await screen.findByText('Your account is suspended')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'New activity' })).not.toBeOnTheScreen();
  });

  test('can sign out', async () => {
    await decideCase(moderator, target, 'suspend');
    await launchApp({ user: author });

    await pressButton('Sign out');
    await pressButton('Sign out and lose data');

    expect(await screen.findByText('Continue anonymously')).toBeOnTheScreen();
  });
});

test('a user whom a moderator hides is no longer told that they are under review', async () => {
  const userTarget = buildTarget('user', author);
  await addReports(userTarget, 3);
  await launchApp({ user: author });
  await screen.findByText('Under review');

  await decideCase(moderator, userTarget, 'hide');

  await screen.findByText('Hidden by a moderator');
  expect(screen.queryByText('Under review')).not.toBeOnTheScreen();
});
