import { useEffect } from 'react';
import { useAccount } from '@/shared/account/account';
import { getOutbox } from './outboxStore';

/** Keeps `postId` in the outbox while the user edits it or decides whether to discard it. */
export function usePausedUpload(postId: string | null): void {
  const outbox = getOutbox(useAccount());

  useEffect(() => {
    if (postId === null) return undefined;
    outbox.setState({ pausedId: postId });
    return () => outbox.setState({ pausedId: null });
  }, [outbox, postId]);
}
