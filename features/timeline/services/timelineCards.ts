import type { Post } from '@/domain/posts/post';
import type { OutboxState, Publication } from '@/features/composer/outbox/outboxStore';
import type { QueuedPost } from '@/features/composer/outbox/queuedPost';

/** Both lists are newest first. */
export interface TimelineCards {
  queuedPosts: QueuedPost[];
  publishedPosts: Post[];
}

/** Tells whether `posts` has yet to receive a publication. Newer posts may have displaced it. */
export function isAwaitingDelivery({ post, confirmedAt }: Publication, posts: Post[]): boolean {
  return posts.every(({ id, createdAt }) => id !== post.id && createdAt <= confirmedAt);
}

/** Gives each post one card, whether the listener or createPost's response is first to report it. */
export function selectTimelineCards(
  posts: Post[],
  outbox: Pick<OutboxState, 'posts' | 'publications' | 'pausedId'>,
): TimelineCards {
  function isDelivered({ id, revision }: QueuedPost): boolean {
    return posts.some((post) => post.id === id && post.outboxRevision === revision);
  }

  const discardedPosts = outbox.posts.filter((post) => post.isDiscarded);
  const queuedPosts = [
    ...outbox.publications
      .filter((publication) => isAwaitingDelivery(publication, posts))
      .map(({ post }) => post),
    ...outbox.posts.filter(
      (post) => !post.isDiscarded && (post.id === outbox.pausedId || !isDelivered(post)),
    ),
  ].reverse();
  const excludedIds = new Set([...discardedPosts, ...queuedPosts].map((post) => post.id));
  return { queuedPosts, publishedPosts: posts.filter((post) => !excludedIds.has(post.id)) };
}
