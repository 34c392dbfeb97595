import { onlineManager } from '@tanstack/react-query';
import { ApiError } from '@/domain/api/errors';
import { discardQueuedPost, reviseQueuedPost } from '@/features/composer/outbox/outboxActions';
import { buildLocalContent } from '../support/outbox';
import {
  advanceTime,
  AWARD,
  deferNextCall,
  listArguments,
  onPublished,
  outbox,
  storage,
  submitPost,
  transport,
} from '../support/outboxSender';

describe('enqueuePost', () => {
  test('ignores a repeated id', async () => {
    onlineManager.setOnline(false);

    await Promise.all([submitPost(), submitPost()]);

    expect(outbox.getState().posts).toHaveLength(1);
  });

  test('rejects and queues nothing when the write fails', async () => {
    jest.spyOn(storage, 'write').mockRejectedValueOnce(new Error('disk full'));

    await expect(submitPost()).rejects.toThrow('disk full');

    expect(outbox.getState().posts).toEqual([]);
  });
});

describe('reviseQueuedPost', () => {
  test('sends an edit whose editor was open when the first response arrived', async () => {
    const response = deferNextCall(transport.publishPost);
    await submitPost();
    outbox.setState({ pausedId: 'post' });
    response.resolve(AWARD);
    await advanceTime();

    await reviseQueuedPost(outbox, 'post', buildLocalContent({ text: 'Edited' }));
    outbox.setState({ pausedId: null });
    await advanceTime();

    expect(listArguments(transport.publishPost)[1]).toMatchObject({
      text: 'Edited',
      outboxRevision: 1,
    });
  });

  test('is not affected by a late rejection of the previous revision', async () => {
    const response = deferNextCall(transport.publishPost);
    await submitPost();
    await reviseQueuedPost(outbox, 'post', buildLocalContent({ text: 'Edited' }));

    response.reject(new ApiError('invalid-input', 'rejected'));
    await advanceTime(2_000);

    expect(onPublished).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['permission-denied', '2027-01-01T00:00:00.000Z'],
    ['queued-post-expired', '2027-03-01T00:00:00.000Z'],
  ])('after %s sends composedAt %s', async (code, composedAt) => {
    jest.setSystemTime(new Date('2027-01-01T00:00:00Z'));
    transport.publishPost.mockRejectedValueOnce(new ApiError(code, 'rejected'));
    await submitPost();
    jest.setSystemTime(new Date('2027-03-01T00:00:00Z'));

    await reviseQueuedPost(outbox, 'post', buildLocalContent());
    await advanceTime();

    expect(listArguments(transport.publishPost)[1]).toMatchObject({ composedAt });
  });
});

describe('discardQueuedPost', () => {
  test('removes an upload that settles afterwards, and publishes nothing', async () => {
    const response = deferNextCall(transport.uploadFile);
    await submitPost({ fileNames: ['a'] });

    await discardQueuedPost(outbox, 'post');
    response.resolve({ url: 'url-a' });
    await advanceTime();

    expect(listArguments(transport.removeUpload)).toEqual(['url-a']);
    expect(transport.publishPost).not.toHaveBeenCalled();
  });

  test('cancels a post whose request was in flight, and announces nothing', async () => {
    const response = deferNextCall(transport.publishPost);
    await submitPost();

    await discardQueuedPost(outbox, 'post');
    response.resolve(AWARD);
    await advanceTime();

    expect(listArguments(transport.cancelOrDeletePost)).toEqual(['post']);
    expect(onPublished).not.toHaveBeenCalled();
  });
});
