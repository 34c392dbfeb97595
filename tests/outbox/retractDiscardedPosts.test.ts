import { onlineManager } from '@tanstack/react-query';
import { ApiError } from '@/domain/api/errors';
import { discardQueuedPost } from '@/features/outbox/services/outboxActions';
import { retractDiscardedPosts } from '@/features/outbox/services/retractDiscardedPosts';
import { listArguments, outbox, submitPost, transport, UNREACHABLE } from '../support/outboxSender';

describe('retractDiscardedPosts', () => {
  async function discardOffline() {
    onlineManager.setOnline(false);
    await discardQueuedPost(outbox, 'post');
  }

  beforeEach(async () => {
    transport.publishPost.mockRejectedValue(UNREACHABLE);
    await submitPost();
  });

  test('retracts a discarded post whose reply was lost', async () => {
    await discardOffline();

    await retractDiscardedPosts(outbox, transport);

    expect(listArguments(transport.retractPost)).toEqual(['post']);
  });

  test('leaves a post that was not discarded', async () => {
    await retractDiscardedPosts(outbox, transport);

    expect(transport.retractPost).not.toHaveBeenCalled();
  });

  test('rejects when the server is unreachable', async () => {
    await discardOffline();
    transport.retractPost.mockRejectedValue(UNREACHABLE);

    await expect(retractDiscardedPosts(outbox, transport)).rejects.toBe(UNREACHABLE);
  });

  test('resolves when the account is suspended', async () => {
    await discardOffline();
    transport.retractPost.mockRejectedValue(new ApiError('account-suspended', 'refused'));

    await expect(retractDiscardedPosts(outbox, transport)).resolves.toBeUndefined();
  });
});
