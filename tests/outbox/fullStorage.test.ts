import { ApiError } from '@/domain/api/errors';
import {
  advanceTime,
  deferNextCall,
  listArguments,
  onPublished,
  outbox,
  storage,
  submitPost,
  transport,
} from '../support/outboxSender';

function getErrorCode() {
  return outbox.getState().backoffs.post.error.code;
}

describe('when storage is full for 10 minutes of an upload', () => {
  beforeEach(async () => {
    const response = deferNextCall(transport.uploadFile);
    await submitPost({ fileNames: ['a', 'b', 'c'] });
    storage.backend.isFull = true;
    response.resolve({ url: 'url-a' });
    await advanceTime(600_000);
  });

  test('the post waits with storage-failed', () => {
    expect(getErrorCode()).toBe('storage-failed');
  });

  test('the post then publishes with one upload per photo', async () => {
    storage.backend.isFull = false;

    await advanceTime(300_000);

    expect(onPublished).toHaveBeenCalledTimes(1);
    expect(listArguments(transport.uploadFile)).toEqual(['a', 'b', 'c']);
  });
});

test('a rejection that cannot be stored leaves the post waiting with storage-failed', async () => {
  const response = deferNextCall(transport.publishPost);
  await submitPost();
  storage.backend.isFull = true;

  response.reject(new ApiError('account-suspended', 'rejected'));
  await advanceTime();

  expect(getErrorCode()).toBe('storage-failed');
});
