import { FieldValue } from 'firebase-admin/firestore';
import { COMMENTS } from '@/domain/comments/comment';
import { NOTIFICATIONS } from '@/domain/notifications/notification';
import { POSTS } from '@/domain/posts/post';
import { BLOCKS, buildBlock, getBlockId } from '@/domain/safety/block';
import { USERS } from '@/domain/users/user';
import { COMMENT_BLOCKS_MIGRATION } from '@/functions/src/migrations/commentBlocksMigration';
import { runMigrations } from '@/functions/src/migrations/runMigrations';
import { getCollection } from '@/functions/src/runtime/database';
import { onBlockWritten } from '@/functions/src/safety/onBlockWritten';
import { changeTestComment, createTestComment, HIDDEN_BY_REPORTS } from '../support/comments';
import {
  arrangeBlock,
  blockUser,
  buildTarget,
  readCase,
  reportTarget,
} from '../support/moderation';
import { createTestPost } from '../support/posts';
import { readDocument, readDocuments, server, writeDocument } from '../support/server';
import { createTestUsers } from '../support/users';

let author;
let commenter;
let otherUser;
let post;
let comment;

beforeEach(async () => {
  [author, commenter, otherUser] = await createTestUsers(3);
  post = await createTestPost(author);
  comment = await createTestComment(commenter, post);
});

async function unblockUser(blocker, blocked) {
  await getCollection(server, BLOCKS).doc(getBlockId(blocker.id, blocked.id)).delete();
  await onBlockWritten.handle(server, { before: buildBlock(blocker.id, blocked.id) });
}

async function readStatus({ id }) {
  return (await readDocument(COMMENTS, id)).status;
}

test.each([
  ["the post's author", () => blockUser(author, commenter)],
  ['the commenter', () => blockUser(commenter, author)],
])('a block by %s hides the comment, its count and its notification', async (_, addBlock) => {
  await addBlock();

  expect(await readStatus(comment)).toBe('hidden');
  expect(await readDocument(POSTS, post.id)).toMatchObject({ commentCount: 0 });
  expect(await readDocuments(NOTIFICATIONS, { userId: author.id })).toEqual([]);
});

test("a block leaves a comment on another user's post visible", async () => {
  const otherComment = await createTestComment(commenter, await createTestPost(otherUser));

  await blockUser(author, commenter);

  expect(await readStatus(otherComment)).toBe('visible');
});

test('lifting a block restores the comment and its count', async () => {
  await blockUser(author, commenter);

  await unblockUser(author, commenter);

  expect(await readDocument(COMMENTS, comment.id)).toEqual(comment);
  expect(await readDocument(POSTS, post.id)).toMatchObject({ commentCount: 1 });
});

test.each([
  ['the opposite block remains', () => blockUser(commenter, author)],
  ['reports hide it', () => changeTestComment(comment, HIDDEN_BY_REPORTS)],
  ['its author is suspended', () => writeDocument(USERS, commenter.id, { status: 'suspended' })],
])('lifting a block leaves the comment hidden if %s', async (_, arrangeReason) => {
  await blockUser(author, commenter);
  await arrangeReason();

  await unblockUser(author, commenter);

  expect(await readStatus(comment)).toBe('hidden');
});

test('a dismissal leaves a blocked comment hidden', async () => {
  await changeTestComment(comment, HIDDEN_BY_REPORTS);
  await blockUser(author, commenter);

  await changeTestComment(comment, { status: 'visible', hiddenReason: null });

  expect(await readStatus(comment)).toBe('hidden');
});

test('createReport accepts a comment that only a block hides', async () => {
  const target = buildTarget('comment', comment);
  await blockUser(commenter, author);

  await reportTarget(author, target);

  expect(await readCase(target)).toMatchObject({ status: 'open' });
});

describe('a format-1 comment', () => {
  beforeEach(() =>
    getCollection(server, COMMENTS)
      .doc(comment.id)
      .update({ postAuthorId: FieldValue.delete(), isBlocked: FieldValue.delete() }),
  );

  test('is hidden by a block from before the migration', async () => {
    await arrangeBlock(author, commenter);

    await runMigrations(server, [COMMENT_BLOCKS_MIGRATION]);

    expect(await readStatus(comment)).toBe('hidden');
  });

  test('is hidden by a block after the migration', async () => {
    await runMigrations(server, [COMMENT_BLOCKS_MIGRATION]);

    await blockUser(author, commenter);

    expect(await readStatus(comment)).toBe('hidden');
  });
});
