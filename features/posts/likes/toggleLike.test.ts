import { ApiError } from '@/domain/api/errors';
import { callFunction } from '@/shared/firebase/callFunction';
import { cachePosts, getPostCache } from '../services/postCache';
import { getLikeStore } from './likeStore';
import { toggleLike } from './toggleLike';

jest.mock('@/shared/firebase/callFunction');

const post = { id: 'post', likeCount: 3 };
let account;

beforeEach(() => {
  account = { uid: 'member' };
  cachePosts(account, [post]);
  callFunction.mockReset().mockResolvedValue(null);
});

function tapRapidly(tapCount) {
  return Promise.all(Array.from({ length: tapCount }, () => toggleLike(account, post)));
}

test('toggleLike shows the like before the server responds', () => {
  callFunction.mockReturnValue(new Promise(() => {}));

  toggleLike(account, post);

  expect(getLikeStore(account).getState().post.optimistic).toEqual({ isLiked: true, likeCount: 4 });
});

test.each([
  [5, [true]],
  [6, [true, false]],
])('toggleLike collapses %i rapid taps into the requests %j', async (tapCount, expected) => {
  await tapRapidly(tapCount);

  expect(callFunction.mock.calls.map(([, , input]) => input.isLiked)).toEqual(expected);
});

test('toggleLike rolls back a rejected like', async () => {
  callFunction.mockRejectedValue(new ApiError('blocked', 'refused'));

  await expect(toggleLike(account, post)).rejects.toMatchObject({ code: 'blocked' });

  expect(getLikeStore(account).getState().post).toEqual({ isLiked: false, isStale: true });
  expect(getPostCache(account).getState().post.likeCount).toBe(3);
});

test('toggleLike updates the count of a post that has no listener', async () => {
  await toggleLike(account, post);

  expect(getPostCache(account).getState().post.likeCount).toBe(4);
});

test('toggleLike counts once when a listener delivers the like before the response', async () => {
  callFunction.mockImplementation(async () => cachePosts(account, [{ ...post, likeCount: 4 }]));

  await toggleLike(account, post);

  expect(getPostCache(account).getState().post.likeCount).toBe(4);
});
