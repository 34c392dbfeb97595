import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Category } from '@/domain/posts/categories';
import type { Post } from '@/domain/posts/post';
import { getOutbox } from '@/features/composer/outbox/outboxStore';
import { usePublicationCleanup } from '@/features/composer/outbox/usePublicationCleanup';
import { useAccount } from '@/shared/account/account';
import {
  isAwaitingDelivery,
  selectTimelineCards,
  type TimelineCards,
} from '../services/timelineCards';

/** Combines the timeline's `posts` with those of the outbox that match `category`. */
export function useTimelineCards(posts: Post[] | null, category: Category | null): TimelineCards {
  const outbox = getOutbox(useAccount());
  const outboxState = useStore(
    outbox,
    useShallow((state) => ({
      posts: state.posts,
      publications: state.publications,
      pausedId: state.pausedId,
    })),
  );

  usePublicationCleanup();
  useEffect(() => {
    const { publications } = outbox.getState();
    const remaining = publications.filter((entry) => isAwaitingDelivery(entry, posts ?? []));
    if (remaining.length < publications.length) outbox.setState({ publications: remaining });
  }, [outbox, outboxState, posts]);

  return useMemo(() => {
    const { queuedPosts, publishedPosts } = selectTimelineCards(posts ?? [], outboxState);
    return {
      queuedPosts: queuedPosts.filter(({ content }) => !category || content.category === category),
      publishedPosts,
    };
  }, [posts, outboxState, category]);
}
