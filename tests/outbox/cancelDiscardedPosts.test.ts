import { onlineManager } from '@tanstack/react-query';
import { ApiError } from '@/domain/api/errors';
import { cancelDiscardedPosts } from '@/features/composer/outbox/cancelDiscardedPosts';
import { discardQueuedPost } from '@/features/composer/outbox/outboxActions';
import { listArguments, outbox, submitPost, transport, UNREACHABLE } from '../support/outboxSender';

describe('cancelDiscardedPosts', () => {
  async function discardOffline() {
    onlineManager.setOnline(false);
    await discardQueuedPost(outbox, 'post');
  }

  beforeEach(async () => {
    transport.publishPost.mockRejectedValue(UNREACHABLE);
    await submitPost();
  });

  test('cancels a discarded post whose response was lost', async () => {
    await discardOffline();

    await cancelDiscardedPosts(outbox, transport);

    expect(listArguments(transport.cancelOrDeletePost)).toEqual(['post']);
  });

  test('leaves a post that was not discarded', async () => {
    await cancelDiscardedPosts(outbox, transport);

    expect(transport.cancelOrDeletePost).not.toHaveBeenCalled();
  });

  test('rejects when the server is unreachable', async () => {
    await discardOffline();
    transport.cancelOrDeletePost.mockRejectedValue(UNREACHABLE);

    await expect(cancelDiscardedPosts(outbox, transport)).rejects.toBe(UNREACHABLE);
  });

  test('resolves when the account is suspended', async () => {
    await discardOffline();
    transport.cancelOrDeletePost.mockRejectedValue(new ApiError('account-suspended', 'rejected'));

    await expect(cancelDiscardedPosts(outbox, transport)).resolves.toBeUndefined();
  });
});
