import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '@/shared/account/account';
import { getOutbox } from '../services/outboxStore';
import type { QueuedPost } from '../services/queuedPost';

/** Returns the posts that wait in the outbox, refused ones included, oldest first. */
export function useUnsentPosts(): QueuedPost[] {
  return useStore(
    getOutbox(useAccount()),
    useShallow(({ posts }) => posts.filter((post) => !post.isDiscarded)),
  );
}
