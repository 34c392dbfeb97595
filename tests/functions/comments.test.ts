import { COMMENTS } from '@/domain/comments/comment';
import { NOTIFICATIONS } from '@/domain/notifications/notification';
import { POSTS } from '@/domain/posts/post';
import { BLOCKS, buildBlock, getBlockId } from '@/domain/safety/block';
import { USERS } from '@/domain/users/user';
import { createComment } from '@/functions/src/comments/createComment';
import { deleteComment } from '@/functions/src/comments/deleteComment';
import {
  buildCommentInput,
  changeTestComment,
  createTestComment,
  HIDDEN_BY_REPORTS,
} from '../support/comments';
import { changeTestPost, createTestPost } from '../support/posts';
import { readDocument, readDocuments, writeDocument } from '../support/server';
import { createTestUsers } from '../support/users';

let author;
let commenter;
let replier;
let post;

beforeEach(async () => {
  [author, commenter, replier] = await createTestUsers(3);
  post = await createTestPost(author);
});

async function readCommentCount() {
  return (await readDocument(POSTS, post.id)).commentCount;
}

async function readRecipients(comment) {
  const notifications = await readDocuments(NOTIFICATIONS, { targetId: comment.id });
  return Object.fromEntries(notifications.map(({ type, userId }) => [type, userId]));
}

test('createComment stores, counts and notifies once for simultaneous retries', async () => {
  const input = buildCommentInput(post);

  await Promise.all([1, 2, 3].map(() => commenter.call(createComment, input)));

  expect(await readDocuments(COMMENTS)).toHaveLength(1);
  expect(await readDocuments(NOTIFICATIONS)).toMatchObject([
    { type: 'comment', userId: author.id },
  ]);
  expect(await readCommentCount()).toBe(1);
});

test('createComment counts 20 simultaneous comments', async () => {
  await Promise.all(Array.from({ length: 20 }, () => createTestComment(commenter, post)));

  expect(await readCommentCount()).toBe(20);
});

test('createComment attaches a reply to a reply to the root, and notifies the addressee', async () => {
  const root = await createTestComment(commenter, post);
  const reply = await createTestComment(replier, post, { replyTargetId: root.id });

  const nestedReply = await createTestComment(commenter, post, { replyTargetId: reply.id });

  expect(nestedReply).toMatchObject({ parentId: root.id, addresseeId: replier.id });
  expect(await readRecipients(nestedReply)).toEqual({ reply: replier.id, comment: author.id });
});

test("createComment notifies the post's author once for a reply to them", async () => {
  const root = await createTestComment(author, post);

  const reply = await createTestComment(replier, post, { replyTargetId: root.id });

  expect(await readRecipients(reply)).toEqual({ reply: author.id });
});

test('createComment notifies nobody of their own comment', async () => {
  expect(await readRecipients(await createTestComment(author, post))).toEqual({});
});

test('createComment hides the comment of a user under review', async () => {
  await writeDocument(USERS, commenter.id, { isUnderReview: true });

  const comment = await createTestComment(commenter, post);

  expect(comment).toMatchObject({ status: 'hidden', hiddenReason: 'author' });
  expect(await readRecipients(comment)).toEqual({});
  expect(await readCommentCount()).toBe(0);
});

test('createComment accepts 300 graphemes', async () => {
  const text = '𠮷'.repeat(300);

  expect(await createTestComment(commenter, post, { text })).toMatchObject({ text });
});

test.each([
  ['commentRequired', '\u3000\u200B'],
  ['commentTooLong', '𠮷'.repeat(301)],
])('createComment rejects text with %s', async (expected, text) => {
  await expect(createTestComment(commenter, post, { text })).rejects.toMatchObject({
    values: { text: expected },
  });
});

test('createComment rejects a hidden post', async () => {
  await changeTestPost(author, post, HIDDEN_BY_REPORTS);

  await expect(createTestComment(commenter, post)).rejects.toMatchObject({
    code: 'post-unavailable',
  });
});

test("createComment rejects another author's id", async () => {
  const { id } = await createTestComment(commenter, post);

  await expect(createTestComment(replier, post, { id })).rejects.toMatchObject({
    code: 'id-conflict',
  });
});

test("createComment rejects a user whom the post's author blocks", async () => {
  await writeDocument(
    BLOCKS,
    getBlockId(author.id, commenter.id),
    buildBlock(author.id, commenter.id),
  );

  await expect(createTestComment(commenter, post)).rejects.toMatchObject({ code: 'blocked' });
});

describe('createComment rejects a reply', () => {
  let root;

  beforeEach(async () => {
    root = await createTestComment(commenter, post);
  });

  function createReply(targetPost = post) {
    return createTestComment(replier, targetPost, { replyTargetId: root.id });
  }

  test('to a blocked user', async () => {
    await writeDocument(
      BLOCKS,
      getBlockId(replier.id, commenter.id),
      buildBlock(replier.id, commenter.id),
    );

    await expect(createReply()).rejects.toMatchObject({ code: 'blocked' });
  });

  test('to a deleted comment', async () => {
    await commenter.call(deleteComment, { commentId: root.id });

    await expect(createReply()).rejects.toMatchObject({ code: 'comment-unavailable' });
  });

  test("to another post's comment", async () => {
    const otherPost = await createTestPost(author);

    await expect(createReply(otherPost)).rejects.toMatchObject({ code: 'comment-unavailable' });
  });
});

test('deleteComment leaves the text in no document', async () => {
  const comment = await createTestComment(commenter, post);

  await commenter.call(deleteComment, { commentId: comment.id });

  expect(await readDocuments(COMMENTS)).toMatchObject([{ status: 'deleted', text: '' }]);
  expect(await readDocuments(NOTIFICATIONS)).toEqual([]);
});

test("deleteComment accepts the post's author", async () => {
  const comment = await createTestComment(commenter, post);

  await author.call(deleteComment, { commentId: comment.id });

  expect(await readCommentCount()).toBe(0);
});

test("deleteComment rejects a comment on another user's post", async () => {
  const comment = await createTestComment(commenter, post);

  await expect(replier.call(deleteComment, { commentId: comment.id })).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('commentCount is 1 for three comments, one deleted and one hidden', async () => {
  const [first, second] = await Promise.all(
    [1, 2, 3].map(() => createTestComment(commenter, post)),
  );

  await commenter.call(deleteComment, { commentId: first.id });
  await changeTestComment(second, HIDDEN_BY_REPORTS);

  expect(await readCommentCount()).toBe(1);
});

test.each([
  [['hidden', 'visible'], 1],
  [['hidden', 'deleted'], 0],
  [['deleted', 'deleted'], 0],
  [['deleted', 'visible'], 0],
])('saveComments to %j leaves commentCount at %i', async (statuses, expected) => {
  const comment = await createTestComment(commenter, post);

  for (const status of statuses) await changeTestComment(comment, { status, hiddenReason: null });

  expect(await readCommentCount()).toBe(expected);
});
