import type { Post } from '@/domain/posts/post';
import type { OutboxState } from '@/features/composer/outbox/outboxStore';
import type { QueuedPost } from '@/features/composer/outbox/queuedPost';

/** Both lists are newest first. */
export interface TimelineCards {
  queuedPosts: QueuedPost[];
  publishedPosts: Post[];
}

/** Gives each post one card, whether the feed or createPost's response is first to report it. */
export function selectTimelineCards(
  posts: Post[],
  outbox: Pick<OutboxState, 'posts' | 'pausedId'>,
): TimelineCards {
  function isDelivered({ id, revision }: QueuedPost): boolean {
    return posts.some((post) => post.id === id && post.outboxRevision === revision);
  }

  const discardedPosts = outbox.posts.filter((post) => post.isDiscarded);
  const queuedPosts = outbox.posts
    .filter((post) => !post.isDiscarded && (post.id === outbox.pausedId || !isDelivered(post)))
    .reverse();
  const excludedIds = new Set([...discardedPosts, ...queuedPosts].map((post) => post.id));
  return { queuedPosts, publishedPosts: posts.filter((post) => !excludedIds.has(post.id)) };
}
