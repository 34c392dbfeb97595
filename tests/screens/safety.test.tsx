import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { BLOCK_LISTS } from '@/domain/safety/block';
import { REPORTS } from '@/domain/safety/report';
import { USERS } from '@/domain/users/user';
import { createComment } from '@/functions/src/comments/createComment';
import { updateBlockedTerms } from '@/functions/src/operator/updateBlockedTerms';
import {
  fillField,
  findAlert,
  pressButton,
  scrollList,
  selectOption,
} from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { setAirplaneMode } from '../support/app/network';
import { addReports, arrangeBlock, buildTarget } from '../support/moderation';
import { createTestPost, createTestPosts } from '../support/posts';
import { readDocuments, server, writeDocument } from '../support/server';
import { createTestUser } from '../support/users';

let author;
let user;

beforeEach(async () => {
  author = await createTestUser({ displayName: 'Riku' });
  user = await createTestUser();
});

describe('blocking', () => {
  test('blocking from a post makes the post unavailable', async () => {
    const post = await createTestPost(author);
    await launchApp({ user, path: `/post/${post.id}` });

    await pressButton('More options');
    await pressButton('Block this user');
    await pressButton('Block');

    expect(await screen.findByText('This activity is no longer available')).toBeOnTheScreen();
  });

  test('blocking from a comment removes it from the thread', async () => {
    const { id: postId } = await createTestPost(user);
    await author.call(createComment, {
      id: randomUUID(),
      postId,
      replyTargetId: null,
      text: 'Buy now',
    });
    await launchApp({ user, path: `/post/${postId}` });

    await pressButton('Options for the comment by Riku');
    await pressButton('Block this user');
    await pressButton('Block');

    await screen.findByText(/No comments yet/);
    expect(screen.queryByText('Buy now')).not.toBeOnTheScreen();
  });

  test('blocking with "Report too" sends the report and then blocks', async () => {
    const post = await createTestPost(author);
    await launchApp({ user, path: `/post/${post.id}` });
    await pressButton('More options');
    await pressButton('Block this user');
    fireEvent(await screen.findByLabelText('Report too'), 'valueChange', true);

    await pressButton('Block');
    await selectOption('Abuse');
    await pressButton('Send report');

    await screen.findByText('This activity is no longer available');
    expect(await readDocuments(REPORTS)).toMatchObject([{ targetId: post.id, reason: 'abuse' }]);
  });

  test("a link to the blocker's badges opens as unavailable", async () => {
    await arrangeBlock(author, user);

    await launchApp({ user, path: `/badges?userId=${author.id}` });

    expect(await screen.findByText('This profile is not available')).toBeOnTheScreen();
  });

  test('Timeline pages past a fully blocked page', async () => {
    await createTestPost(user, { text: 'Oldest' });
    await createTestPosts(author, { postCount: 20 });
    await arrangeBlock(user, author);

    await launchApp({ user });

    expect(await screen.findByText('Oldest')).toBeOnTheScreen();
    expect(screen.getAllByTestId('post-card')).toHaveLength(1);
  });

  test('the cached timeline stays filtered after an offline restart', async () => {
    await createTestPost(user, { text: 'Own post' });
    await createTestPost(author, { text: 'Blocked post' });
    await arrangeBlock(author, user);
    await launchApp({ user });
    await screen.findByText('Own post');
    await setAirplaneMode(true);

    await launchApp();

    expect(await screen.findByText('Own post')).toBeOnTheScreen();
    expect(screen.queryByText('Blocked post')).not.toBeOnTheScreen();
  });

  test("a link to the blocker's post opens as unavailable after a restart", async () => {
    const post = await createTestPost(author);
    await arrangeBlock(author, user);
    await launchApp({ user });
    await screen.findByText('No activities yet — post the first one');

    await launchApp({ path: `/post/${post.id}` });

    expect(await screen.findByText('This activity is no longer available')).toBeOnTheScreen();
  });

  test('the list shows a suspended user under a neutral name, with Unblock', async () => {
    await arrangeBlock(user, author);
    await writeDocument(USERS, author.id, { status: 'suspended' });

    await launchApp({ user, path: '/blocked-users' });

    expect(await screen.findByText('A neighbour')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Unblock' })).toBeOnTheScreen();
  });

  test('scrolling the list reaches the oldest block', async () => {
    const laterIds = Array.from({ length: 20 }, (_, index) => `blocked-${index}`);
    await writeDocument(BLOCK_LISTS, user.id, { blockedIds: [author.id, ...laterIds] });
    await launchApp({ user, path: '/blocked-users' });
    await screen.findAllByText('A neighbour');

    scrollList('blocked-user-list', 1_200);

    expect(await screen.findByText('Riku')).toBeOnTheScreen();
  });

  test('unblocking in the list restores the posts', async () => {
    const post = await createTestPost(author);
    await arrangeBlock(user, author);
    await launchApp({ user, path: '/blocked-users' });

    await pressButton('Unblock');
    await screen.findByText('You have not blocked anyone');
    await pressButton('Back');

    expect(await screen.findByText(post.text)).toBeOnTheScreen();
  });

  test('blocking offline is rejected with a message', async () => {
    await launchApp({ user, path: `/user/${author.id}` });
    await pressButton('More options');
    await pressButton('Block this user');
    await setAirplaneMode(true);

    await pressButton('Block');

    expect(await findAlert(/You are offline/)).toBeOnTheScreen();
  });
});

describe('the report sheet', () => {
  beforeEach(async () => {
    await launchApp({ user, path: `/user/${author.id}` });
    await pressButton('More options');
    await pressButton('Report this user');
  });

  test('asks for a reason', async () => {
    await pressButton('Send report');

    expect(await findAlert('Choose a reason.')).toBeOnTheScreen();
  });

  test('keeps the reason and note through an offline rejection', async () => {
    await selectOption('Abuse');
    await fillField('Note (optional)', 'Insults in every thread');
    await setAirplaneMode(true);
    await pressButton('Send report');
    await findAlert(/You are offline/);

    await setAirplaneMode(false);
    await pressButton('Send report');

    await findAlert('Thank you. A moderator will review it.');
    expect(await readDocuments(REPORTS)).toMatchObject([
      { targetId: author.id, reason: 'abuse', note: 'Insults in every thread' },
    ]);
  });
});

test('a comment with a blocked term stays on screen with the reason', async () => {
  await updateBlockedTerms(server, 'add', ['scam']);
  const post = await createTestPost(author);
  await launchApp({ user, path: `/post/${post.id}` });

  await fillField('Comment', 'What a ＳＣＡＭ');
  await pressButton('Send comment');

  expect(await screen.findByText(/“scam” is not allowed/)).toBeOnTheScreen();
  expect(screen.getByText('What a ＳＣＡＭ')).toBeOnTheScreen();
});

test('an open profile becomes unavailable when the user sends its third report', async () => {
  await addReports(buildTarget('user', author), 2);
  await launchApp({ user, path: `/user/${author.id}` });
  await pressButton('More options');
  await pressButton('Report this user');
  await selectOption('Spam');

  await pressButton('Send report');

  expect(await screen.findByText('This profile is not available')).toBeOnTheScreen();
});

test("a link to a suspended user's badges opens as unavailable", async () => {
  await writeDocument(USERS, author.id, { status: 'suspended' });

  await launchApp({ user, path: `/badges?userId=${author.id}` });

  expect(await screen.findByText('This profile is not available')).toBeOnTheScreen();
});
