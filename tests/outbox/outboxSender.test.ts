import { focusManager, onlineManager } from '@tanstack/react-query';
import { ApiError } from '@/domain/api/errors';
import { retryQueuedPost } from '@/features/composer/outbox/outboxActions';
import {
  advanceTime,
  AWARD,
  deferNextCall,
  listArguments,
  onPublished,
  outbox,
  restartSender,
  stopSender,
  storage,
  submitPost,
  transport,
  UNREACHABLE,
} from '../support/outboxSender';

describe('startOutboxSender', () => {
  test('announces the points only after the response', async () => {
    const response = deferNextCall(transport.publishPost);
    await submitPost();
    expect(onPublished).not.toHaveBeenCalled();

    response.resolve(AWARD);
    await advanceTime();

    expect(listArguments(onPublished)).toEqual([{ postId: 'post', pointsAwarded: 16 }]);
  });

  test('sends posts queued before a restart on reconnect, oldest first', async () => {
    onlineManager.setOnline(false);
    await submitPost({}, 'first');
    await submitPost({}, 'second');
    restartSender();
    await advanceTime();

    onlineManager.setOnline(true);
    await advanceTime();

    expect(listArguments(transport.publishPost)).toMatchObject([{ id: 'first' }, { id: 'second' }]);
  });

  test('doubles the delay between retries up to five minutes', async () => {
    const callTimes = [];
    transport.publishPost.mockImplementation(async () => {
      callTimes.push(Date.now() / 1000);
      throw UNREACHABLE;
    });

    await submitPost();
    await advanceTime(1_200_000);

    const delays = callTimes.slice(1).map((time, index) => Math.round(time - callTimes[index]));
    expect(delays).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  test('times out a hanging request and retries it', async () => {
    deferNextCall(transport.publishPost);
    await submitPost();

    await advanceTime(152_000);

    expect(onPublished).toHaveBeenCalledTimes(1);
  });

  test.each([
    [
      'a return to the foreground',
      () => [false, true].forEach((isFocused) => focusManager.setFocused(isFocused)),
    ],
    ['a manual retry', () => retryQueuedPost(outbox, 'post')],
  ])('skips the backoff on %s', async (_, triggerRetry) => {
    transport.publishPost.mockRejectedValueOnce(UNREACHABLE);
    await submitPost();

    await triggerRetry();
    await advanceTime();

    expect(onPublished).toHaveBeenCalledTimes(1);
  });

  test.each(['unreachable', 'permission-denied'])('sends the next post after %s', async (code) => {
    transport.publishPost.mockRejectedValueOnce(new ApiError(code, 'failed'));
    await submitPost({}, 'first');

    await submitPost({}, 'second');

    expect(listArguments(onPublished)).toMatchObject([{ postId: 'second' }]);
  });

  test('keeps a rejected post with its reason across a restart', async () => {
    transport.publishPost.mockRejectedValueOnce(new ApiError('account-suspended', 'rejected'));
    await submitPost();

    restartSender();
    await advanceTime(600_000);

    expect(outbox.getState().posts).toMatchObject([
      { permanentError: { code: 'account-suspended' } },
    ]);
  });

  test('writes nothing for a response that arrives after it has stopped', async () => {
    const response = deferNextCall(transport.uploadFile);
    await submitPost({ fileNames: ['a'] });
    stopSender();
    jest.spyOn(storage, 'write');

    response.resolve({ url: 'url-a' });
    await advanceTime();

    expect(storage.write).not.toHaveBeenCalled();
  });
});

describe('photos of a queued post', () => {
  test('are not sent again when the third of four fails', async () => {
    transport.uploadFile
      .mockResolvedValueOnce({ url: 'url-a' })
      .mockResolvedValueOnce({ url: 'url-b' })
      .mockRejectedValueOnce(UNREACHABLE);
    await submitPost({ fileNames: ['a', 'b', 'c', 'd'] });

    restartSender();
    await advanceTime();

    expect(listArguments(transport.uploadFile)).toEqual(['a', 'b', 'c', 'c', 'd']);
    expect(listArguments(transport.publishPost)).toMatchObject([
      { photoUrls: ['url-a', 'url-b', 'url-c', 'url-d'] },
    ]);
  });

  test('prevent publication when one is rejected', async () => {
    transport.uploadFile.mockRejectedValueOnce(new ApiError('photo-invalid', 'rejected'));

    await submitPost({ fileNames: ['a', 'b'] });
    await advanceTime(600_000);

    expect(transport.publishPost).not.toHaveBeenCalled();
  });

  test('are sent again when the server reports one missing', async () => {
    transport.publishPost.mockRejectedValueOnce(
      new ApiError('photo-missing', 'removed', { url: 'url-b' }),
    );
    await submitPost({ fileNames: ['a', 'b'] });

    await advanceTime(2_000);

    expect(listArguments(transport.uploadFile)).toEqual(['a', 'b', 'b']);
    expect(onPublished).toHaveBeenCalledTimes(1);
  });

  test('keep their files until publication', async () => {
    transport.publishPost.mockRejectedValueOnce(UNREACHABLE);
    await submitPost({ fileNames: ['a'] });
    expect(transport.removeFile).not.toHaveBeenCalled();

    await advanceTime(2_000);

    expect(listArguments(transport.removeFile)).toEqual(['a']);
  });
});
