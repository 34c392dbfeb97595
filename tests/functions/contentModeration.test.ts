import { COMMENTS } from '@/domain/comments/comment';
import { MODERATION_LOG } from '@/domain/moderation/moderationLog';
import { NOTIFICATIONS } from '@/domain/notifications/notification';
import { POSTS } from '@/domain/posts/post';
import { REPORTS } from '@/domain/safety/report';
import { USERS } from '@/domain/users/user';
import { setCaseDecision } from '@/functions/src/moderation/setCaseDecision';
import { deletePost } from '@/functions/src/posts/deletePost';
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
import { createTestPost, likePost } from '../support/posts';
import { readInOrder } from '../support/readInOrder';
import { readDocument, readDocuments, writeDocument } from '../support/server';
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

describe('a decision on an auto-hidden post', () => {
  beforeEach(async () => {
    await likePost(moderator, post);
    await addReports(target, 3);
  });

  test('is rejected for a member', async () => {
    await expect(decideCase(await createTestUser(), target, 'hide')).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('is rejected for a moderator who wrote the post', async () => {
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

  test('two moderators acting concurrently apply one decision', async () => {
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
  const comment = await createTestComment(author, await createTestPost(moderator));
  await addReports(buildTarget('comment', comment), 1);

  await decideCase(moderator, buildTarget('comment', comment), 'hide');

  expect(await readDocument(COMMENTS, comment.id)).toMatchObject({ hiddenReason: 'moderator' });
  expect(await readDocument(POSTS, comment.postId)).toMatchObject({ commentCount: 0 });
});
