import { COMMENTS } from '@/domain/comments/comment';
import { NOTIFICATIONS } from '@/domain/notifications/notification';
import { POSTS } from '@/domain/posts/post';
import { STATISTICS } from '@/domain/users/statistics';
import { onModerationCaseWritten } from '@/functions/src/moderation/onModerationCaseWritten';
import { syncAuthorVisibility } from '@/functions/src/moderation/syncAuthorVisibility';
import { createTestComment } from '../support/comments';
import {
  addReports,
  buildTarget,
  createTestModerator,
  decideCase,
  readCase,
  undoDecision,
} from '../support/moderation';
import { expectHeroPoints } from '../support/points';
import { createTestPost, createTestPosts } from '../support/posts';
import { readInOrder } from '../support/readInOrder';
import { readDocument, readDocuments, server } from '../support/server';
import { createTestUser } from '../support/users';

let author;
let moderator;
let post;
let target;
let userTarget;

beforeEach(async () => {
  [author, moderator] = await Promise.all([createTestUser(), createTestModerator()]);
  post = await createTestPost(author);
  target = buildTarget('post', post);
  userTarget = buildTarget('user', author);
  await addReports(userTarget, 1);
});

/** Runs `changeCase`, then the trigger that its write would fire. */
async function runWithTrigger(caseTarget, changeCase) {
  const before = await readCase(caseTarget);
  await changeCase();
  const change = { before, after: await readCase(caseTarget) };
  await onModerationCaseWritten.handle(server, change);
  return change;
}

function decideUserCase(decision) {
  return runWithTrigger(userTarget, () => decideCase(moderator, userTarget, decision));
}

test.each(['hide', 'suspend'])(
  '%s hides their content and keeps their points',
  async (decision) => {
    const comment = await createTestComment(author, await createTestPost(moderator));

    await decideUserCase(decision);

    expect(await readDocument(POSTS, post.id)).toMatchObject({ hiddenReason: 'author' });
    expect(await readDocument(COMMENTS, comment.id)).toMatchObject({ hiddenReason: 'author' });
    await expectHeroPoints(author, 16);
  },
);

test('dismiss restores the content that reports on the user hid', async () => {
  const comment = await createTestComment(author, await createTestPost(moderator));
  await runWithTrigger(userTarget, () => addReports(userTarget, 2));
  expect(await readDocument(POSTS, post.id)).toMatchObject({ status: 'hidden' });

  await decideUserCase('dismiss');

  expect(await readDocument(POSTS, post.id)).toMatchObject({ status: 'visible' });
  expect(await readDocument(POSTS, comment.postId)).toMatchObject({ commentCount: 1 });
});

test('hide also hides what they post afterwards', async () => {
  await decideUserCase('hide');

  expect(await createTestPost(author)).toMatchObject({
    status: 'hidden',
    hiddenReason: 'author',
  });
});

test('suspend rejects their writes', async () => {
  await decideUserCase('suspend');

  await expect(createTestPost(author)).rejects.toMatchObject({ code: 'account-suspended' });
});

test('undoing a suspension leaves a separately hidden post hidden', async () => {
  await addReports(target, 1);
  await decideCase(moderator, target, 'hide');
  await decideUserCase('suspend');

  await decideUserCase(null);

  expect(await readDocument(POSTS, post.id)).toMatchObject({ hiddenReason: 'moderator' });
});

test('a post whose reports are dismissed stays hidden during a suspension', async () => {
  await addReports(target, 3);
  await decideUserCase('suspend');

  await decideCase(moderator, target, 'dismiss');

  expect(await readDocument(POSTS, post.id)).toMatchObject({ hiddenReason: 'author' });
});

test('undoing one of two suspensions leaves the user suspended', async () => {
  await addReports(target, 1);
  await decideUserCase('suspend');
  await decideCase(moderator, target, 'suspend');

  expect(await undoDecision(moderator, userTarget)).toEqual({ isOwnerSuspended: true });
});

test('a redelivered trigger changes nothing and duplicates no notification', async () => {
  const suspension = await decideUserCase('suspend');
  await decideUserCase(null);

  await onModerationCaseWritten.handle(server, suspension);

  expect(await readDocument(POSTS, post.id)).toMatchObject({ status: 'visible' });
  expect(await readInOrder(NOTIFICATIONS, 'notice')).toEqual(['suspended', 'restored']);
});

test('an interrupted fan-out resumes and counts each post once', async () => {
  await createTestPosts(author, { postCount: 40 });
  await decideCase(moderator, userTarget, 'suspend');
  const runTransaction = server.firestore.runTransaction.bind(server.firestore);
  const spy = jest
    .spyOn(server.firestore, 'runTransaction')
    .mockImplementationOnce(runTransaction)
    .mockRejectedValueOnce(new Error('timeout'));
  await expect(syncAuthorVisibility(server, author.id)).rejects.toThrow('timeout');
  spy.mockRestore();
  expect(await readDocuments(POSTS, { status: 'visible' })).toHaveLength(1);

  await syncAuthorVisibility(server, author.id);

  expect(await readDocuments(POSTS, { status: 'visible' })).toEqual([]);
  expect(await readDocument(STATISTICS, author.id)).toMatchObject({ postCount: 0, minutes: 0 });
});
