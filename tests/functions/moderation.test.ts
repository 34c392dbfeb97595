import { randomUUID } from 'node:crypto';
import { COMMENTS } from '@/domain/comments/comment';
import { MODERATION_LOG } from '@/domain/moderation/moderationLog';
import { NOTIFICATIONS } from '@/domain/notifications/notification';
import { POSTS } from '@/domain/posts/post';
import { REPORTS } from '@/domain/safety/report';
import { STATISTICS } from '@/domain/users/statistics';
import { USERS } from '@/domain/users/user';
import { createComment } from '@/functions/src/comments/createComment';
import { onModerationCaseWritten } from '@/functions/src/moderation/onModerationCaseWritten';
import { setCaseDecision } from '@/functions/src/moderation/setCaseDecision';
import { syncAuthorVisibility } from '@/functions/src/moderation/syncAuthorVisibility';
import { deletePost } from '@/functions/src/posts/deletePost';
import {
  addReports,
  buildTarget,
  createTestModerator,
  decideCase,
  readCase,
  undoDecision,
} from '../support/moderation';
import { expectHeroPoints } from '../support/points';
import { createTestPost, createTestPosts, likePost } from '../support/posts';
import { readDocument, readDocuments, server, writeDocument } from '../support/server';
import { createTestUser } from '../support/users';

let author;
let moderator;
let post;
let target;

beforeEach(async () => {
  [author, moderator] = await Promise.all([createTestUser(), createTestModerator()]);
  post = await createTestPost(author);
  target = buildTarget('post', post);
});

async function createAuthorComment() {
  const { id: postId } = await createTestPost(moderator);
  const comment = { id: randomUUID(), postId, replyTargetId: null, text: 'Free points!' };
  await author.call(createComment, comment);
  return comment;
}

/** Runs `changeCase`, then the trigger that its write would fire. */
async function runWithTrigger(caseTarget, changeCase) {
  const before = await readCase(caseTarget);
  await changeCase();
  const change = { before, after: await readCase(caseTarget) };
  await onModerationCaseWritten.handle(server, change);
  return change;
}

async function readInOrder(definition, field) {
  const documents = await readDocuments(definition);
  return documents
    .sort((first, second) => first.createdAt - second.createdAt)
    .map((document) => document[field]);
}

describe('a decision on an auto-hidden post', () => {
  beforeEach(async () => {
    await likePost(moderator, post);
    await addReports(target, 3);
  });

  test('is refused for a member', async () => {
    await expect(decideCase(await createTestUser(), target, 'hide')).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('is refused for a moderator who wrote the post', async () => {
    await writeDocument(USERS, author.id, { role: 'moderator' });

    await expect(decideCase(author, target, 'dismiss')).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('dismiss closes every report and restores the post', async () => {
    await decideCase(moderator, target, 'dismiss');

    expect(await readDocuments(REPORTS, { status: 'dismissed' })).toHaveLength(3);
    expect(await readDocument(POSTS, post.id)).toMatchObject({ status: 'visible' });
  });

  test('dismiss leaves the post deleted if its author deleted it', async () => {
    await author.call(deletePost, { postId: post.id });

    await decideCase(moderator, target, 'dismiss');

    expect(await readDocument(POSTS, post.id)).toMatchObject({ status: 'deleted' });
    await expectHeroPoints(author, 0);
  });

  test('hide reverses the points of the post and its likes', async () => {
    await decideCase(moderator, target, 'hide');

    expect(await readDocuments(REPORTS, { status: 'actioned' })).toHaveLength(3);
    await expectHeroPoints(author, 0);
  });

  test.each(['dismiss', 'hide', 'suspend'])(
    'undoing %s returns to the state before it',
    async (decision) => {
      await decideCase(moderator, target, decision);

      await undoDecision(moderator, target);

      expect(await readDocument(POSTS, post.id)).toMatchObject({ hiddenReason: 'reports' });
      expect(await readDocuments(REPORTS, { status: 'open' })).toHaveLength(3);
      expect(await author.readProfile()).toMatchObject({ status: 'active' });
      await expectHeroPoints(author, 17);
    },
  );

  test('two moderators acting at once apply one decision', async () => {
    const otherModerator = await createTestModerator();
    const { id: caseId, revision } = await readCase(target);

    const results = await Promise.allSettled([
      moderator.call(setCaseDecision, { caseId, revision, decision: 'hide' }),
      otherModerator.call(setCaseDecision, { caseId, revision, decision: 'dismiss' }),
    ]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'case-changed' } },
    ]);
    expect(await readDocuments(MODERATION_LOG)).toHaveLength(1);
  });

  test('each action is logged, and announced to the author', async () => {
    await decideCase(moderator, target, 'hide');
    await undoDecision(moderator, target);
    await decideCase(moderator, target, 'dismiss');

    expect(await readInOrder(MODERATION_LOG, 'action')).toEqual(['hide', 'undo', 'dismiss']);
    expect(await readInOrder(NOTIFICATIONS, 'notice')).toEqual([
      'under-review',
      'hidden',
      'under-review',
      'restored',
    ]);
  });

  test('suspend leaves a deleted account deleted', async () => {
    await writeDocument(USERS, author.id, { status: 'deleted' });

    await decideCase(moderator, target, 'suspend');

    expect(await author.readProfile()).toMatchObject({ status: 'deleted' });
  });
});

test('hiding a comment lowers the count of its post', async () => {
  const comment = await createAuthorComment();
  await addReports(buildTarget('comment', comment), 1);

  await decideCase(moderator, buildTarget('comment', comment), 'hide');

  expect(await readDocument(COMMENTS, comment.id)).toMatchObject({ hiddenReason: 'moderator' });
  expect(await readDocument(POSTS, comment.postId)).toMatchObject({ commentCount: 0 });
});

describe('a decision on a user', () => {
  let userTarget;

  function decideUserCase(decision) {
    return runWithTrigger(userTarget, () => decideCase(moderator, userTarget, decision));
  }

  beforeEach(async () => {
    userTarget = buildTarget('user', author);
    await addReports(userTarget, 1);
  });

  test.each(['hide', 'suspend'])(
    '%s hides their content and keeps their points',
    async (decision) => {
      const comment = await createAuthorComment();

      await decideUserCase(decision);

      expect(await readDocument(POSTS, post.id)).toMatchObject({ hiddenReason: 'author' });
      expect(await readDocument(COMMENTS, comment.id)).toMatchObject({ hiddenReason: 'author' });
      await expectHeroPoints(author, 16);
    },
  );

  test('dismiss restores the content that reports on the user hid', async () => {
    const comment = await createAuthorComment();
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

  test('suspend refuses their writes', async () => {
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
});
