import { convertToApiError } from '@/shared/firebase/convertToApiError';
import type { Outbox } from './outboxStore';
import type { OutboxTransport } from './outboxTransport';
import { isTransientError } from './retryPolicy';

/**
 * Cancels or deletes each discarded post that the server may hold, which clearing the outbox would leave
 * published. Rejects only if a later attempt can succeed, so that a suspended user can sign out.
 */
export async function cancelDiscardedPosts(
  outbox: Outbox,
  transport: OutboxTransport,
): Promise<void> {
  const posts = outbox.getState().posts.filter((post) => post.isDiscarded && post.wasSubmitted);
  for (const { id } of posts) {
    try {
      await transport.cancelOrDeletePost(id);
    } catch (error) {
      if (isTransientError(convertToApiError(error))) throw error;
    }
  }
}
