import { onlineManager } from '@tanstack/react-query';
import { ApiError } from '@/domain/api/errors';
import { closeOutbox } from '@/features/composer/outbox/closeOutbox';
import { listArguments, outbox, submitPost, transport, UNREACHABLE } from '../support/outboxSender';

describe('closeOutbox', () => {
  beforeEach(async () => {
    transport.publishPost.mockRejectedValue(UNREACHABLE);
    await submitPost();
  });

  test('cancels a post whose response was lost', async () => {
    await closeOutbox(outbox, transport);

    expect(listArguments(transport.cancelOrDeletePost)).toEqual(['post']);
  });

  test('keeps a waiting post from being sent', async () => {
    await closeOutbox(outbox, transport);
    transport.publishPost.mockClear();

    await submitPost({}, 'waiting');

    expect(transport.publishPost).not.toHaveBeenCalled();
  });

  test('rejects offline, and discards nothing', async () => {
    onlineManager.setOnline(false);

    await expect(closeOutbox(outbox, transport)).rejects.toMatchObject({ code: 'offline' });
    expect(outbox.getState().posts).toMatchObject([{ isDiscarded: false }]);
  });

  test('rejects when the server is unreachable', async () => {
    transport.cancelOrDeletePost.mockRejectedValue(UNREACHABLE);

    await expect(closeOutbox(outbox, transport)).rejects.toBe(UNREACHABLE);
  });

  test('resolves when the account is suspended', async () => {
    transport.cancelOrDeletePost.mockRejectedValue(new ApiError('account-suspended', 'rejected'));

    await expect(closeOutbox(outbox, transport)).resolves.toBeUndefined();
  });
});
