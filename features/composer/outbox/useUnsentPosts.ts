import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '@/shared/account/account';
import { getOutbox } from './outboxStore';
import type { QueuedPost } from './queuedPost';

/** Returns the posts that wait in the outbox, rejected ones included, oldest first. */
export function useUnsentPosts(): QueuedPost[] {
  return useStore(
    getOutbox(useAccount()),
    useShallow(({ posts }) => posts.filter((post) => !post.isDiscarded)),
  );
}
