import { convertToApiError } from '@/shared/firebase/convertToApiError';
import { assertOnline } from '@/shared/network/connectivity';
import type { Outbox } from './outboxStore';
import type { OutboxTransport } from './outboxTransport';
import { isTransientError } from './retryPolicy';

/**
 * Stops sending, and cancels or deletes each post that the server may hold, which clearing the outbox
 * would leave published. Rejects only if a later attempt can succeed, so that a suspended user can
 * sign out.
 */
export async function closeOutbox(outbox: Outbox, transport: OutboxTransport): Promise<void> {
  outbox.setState({ isClosing: true });
  if (outbox.getState().posts.length === 0) return;

  await outbox.commitChange(({ posts }) => {
    if (posts.some((post) => post.wasSubmitted)) assertOnline();
    return {
      posts: posts.map((post) => (post.wasSubmitted ? { ...post, isDiscarded: true } : post)),
    };
  });
  for (const { id } of outbox.getState().posts.filter((post) => post.wasSubmitted)) {
    try {
      await transport.cancelOrDeletePost(id);
    } catch (error) {
      if (isTransientError(convertToApiError(error))) throw error;
    }
  }
}

export function reopenOutbox(outbox: Outbox): void {
  outbox.setState({ isClosing: false });
}
