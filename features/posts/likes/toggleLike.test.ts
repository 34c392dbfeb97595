import { ApiError } from '@/domain/api/errors';
import { createAccount } from '@/shared/account/account';
import { callFunction } from '@/shared/firebase/callFunction';
import { fetchInBatches } from '@/shared/firebase/fetchInBatches';
import { postCache } from '../services/postRepository';
import { likeCache } from './likeRepository';
import { getPendingLikes, toggleLike } from './toggleLike';

jest.mock('@/shared/firebase/callFunction');
jest.mock('@/shared/firebase/fetchInBatches');

const post = { id: 'post', likeCount: 3 };
const shownState = { isLiked: false, likeCount: 3 };
let account;

beforeEach(() => {
  account = createAccount('member');
  postCache.setValue(account, post.id, post);
  callFunction.mockReset().mockResolvedValue({ likeCount: 4 });
  setServerDocuments([post]);
});

/** The queries for posts and for likes both receive `documents`, and each finds its own. */
function setServerDocuments(documents) {
  fetchInBatches.mockResolvedValue(documents);
}

function tapLike() {
  return toggleLike(account, post.id, shownState);
}

function getShownState() {
  return (
    getPendingLikes(account).getState()[post.id] ?? {
      isLiked: likeCache.getValue(account, post.id),
      likeCount: postCache.getValue(account, post.id).likeCount,
    }
  );
}

test('toggleLike shows the like before the server responds', () => {
  callFunction.mockReturnValue(new Promise(() => {}));

  tapLike();

  expect(getShownState()).toEqual({ isLiked: true, likeCount: 4 });
});

test.each([
  [5, [true]],
  [6, [true, false]],
])('toggleLike collapses %i rapid taps into the requests %j', async (tapCount, expected) => {
  await Promise.all(Array.from({ length: tapCount }, tapLike));

  expect(callFunction.mock.calls.map(([, , input]) => input.isLiked)).toEqual(expected);
});

test('toggleLike rolls back a rejected like', async () => {
  callFunction.mockRejectedValue(new ApiError('blocked', 'rejected'));

  await expect(tapLike()).rejects.toMatchObject({ code: 'blocked' });

  expect(getShownState()).toEqual(shownState);
});

test('toggleLike keeps a like whose response is lost', async () => {
  callFunction.mockRejectedValueOnce(new ApiError('unreachable', 'no response'));

  await tapLike();

  expect(getShownState()).toEqual({ isLiked: true, likeCount: 4 });
});

test('toggleLike removes a post that is no longer available', async () => {
  callFunction.mockRejectedValue(new ApiError('post-unavailable', 'deleted'));
  setServerDocuments([]);

  await expect(tapLike()).rejects.toMatchObject({ code: 'post-unavailable' });

  expect(postCache.getValue(account, post.id)).toBeNull();
});

test("toggleLike shows the server's count for a post that has no listener", async () => {
  callFunction.mockResolvedValue({ likeCount: 9 });

  await tapLike();

  expect(getShownState()).toEqual({ isLiked: true, likeCount: 9 });
});

test('toggleLike keeps a count that a listener delivered before the response', async () => {
  callFunction.mockImplementation(async () => {
    postCache.setValue(account, post.id, { ...post, likeCount: 5 });
    return { likeCount: 4 };
  });

  await tapLike();

  expect(getShownState().likeCount).toBe(5);
});
