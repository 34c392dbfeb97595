import { getNotificationTarget } from './target';

const POST = { screen: 'post', postId: 'post' };
const COMMENT = { ...POST, commentId: 'comment' };

test.each([
  [{ type: 'like', targetId: 'post' }, POST],
  [{ type: 'comment', targetId: 'comment', postId: 'post' }, COMMENT],
  [{ type: 'reply', targetId: 'comment', postId: 'post' }, COMMENT],
  [{ type: 'tip', targetId: 'tip', postId: 'post' }, { screen: 'earnings' }],
  [{ type: 'rank-up', targetId: 'user' }, { screen: 'profile' }],
  [{ type: 'moderation', targetId: 'post', postId: 'post' }, POST],
  [{ type: 'moderation', targetId: 'comment', postId: 'post' }, COMMENT],
  [{ type: 'moderation', targetId: 'user', postId: null }, { screen: 'profile' }],
])('getNotificationTarget maps %j to %j', (notification, expected) => {
  expect(getNotificationTarget(notification)).toStrictEqual(expected);
});
