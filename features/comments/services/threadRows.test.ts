import { buildNewComment } from '@/domain/comments/comment';
import { buildThreadRows } from './threadRows';

function buildComment(id, createdAtMs, replyTarget = null) {
  const createdAt = new Date(createdAtMs);
  return buildNewComment(
    { id, postId: 'post', authorId: `${id}-author`, text: id, createdAt },
    replyTarget,
  );
}

function getRowNames(comments, options = {}) {
  return buildThreadRows({ comments, pageEndKey: null, blockedUserIds: new Set(), ...options }).map(
    (row) => (row.type === 'comment' ? row.id : row.type),
  );
}

const first = buildComment('first', 1);
const second = buildComment('second', 2);
const reply = buildComment('reply', 3, first);
const nestedReply = buildComment('nested', 4, reply);

test('buildThreadRows lists replies under their root comment', () => {
  expect(getRowNames([nestedReply, reply, second, first])).toEqual([
    'first',
    'reply',
    'nested',
    'second',
  ]);
});

test('buildThreadRows keeps apart two threads that started in the same millisecond', () => {
  expect(getRowNames([first, buildComment('other', 1), reply])).toEqual([
    'first',
    'reply',
    'other',
  ]);
});

test('buildThreadRows adds one placeholder for a removed root comment', () => {
  expect(getRowNames([reply, nestedReply])).toEqual(['removed-parent', 'reply', 'nested']);
});

test("buildThreadRows treats a blocked user's comments as removed", () => {
  const blockedUserIds = new Set([first.authorId, second.authorId]);

  expect(getRowNames([first, second, reply], { blockedUserIds })).toEqual([
    'removed-parent',
    'reply',
  ]);
});

test('buildThreadRows puts a comment beyond the loaded pages after the next-page row', () => {
  expect(getRowNames([first, second], { pageEndKey: first.sortKey })).toEqual([
    'first',
    'next-page',
    'second',
  ]);
});

test('buildThreadRows offers the next page after a fully filtered page', () => {
  const options = { pageEndKey: first.sortKey, blockedUserIds: new Set([first.authorId]) };

  expect(getRowNames([first], options)).toEqual(['next-page']);
});

test('buildThreadRows lists a comment once while it is both pending and stored', () => {
  expect(getRowNames([buildComment('first', 9), first, second])).toEqual(['first', 'second']);
});
