import { documentId, orderBy, query, where, type Query } from 'firebase/firestore';
import type { Category } from '@/domain/posts/categories';
import { POSTS, type Post } from '@/domain/posts/post';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import { getCollection } from '@/shared/firebase/firestoreReads';

/** Selects a feed. An author's is ordered by `activityDate`, and every other by `createdAt`. */
export type FeedDescriptor =
  { scope: 'japan'; category: Category | null } | { scope: 'author'; authorId: string };

/** Builds the query for all of a feed's posts, in its order. */
export function buildPostsQuery(
  firebase: FirebaseClients,
  descriptor: FeedDescriptor,
): Query<Post> {
  const visiblePosts = query(getCollection(firebase, POSTS), where('status', '==', 'visible'));
  if (descriptor.scope === 'author') {
    return query(
      visiblePosts,
      where('authorId', '==', descriptor.authorId),
      orderBy('activityDate', 'desc'),
      orderBy('createdAt', 'desc'),
      orderBy(documentId(), 'desc'),
    );
  }
  const { category } = descriptor;
  const matchingPosts = category
    ? query(visiblePosts, where('category', '==', category))
    : visiblePosts;
  return query(matchingPosts, orderBy('createdAt', 'desc'), orderBy(documentId(), 'desc'));
}

/** Tells whether a post that has just been published belongs at the top of the feed. */
export function acceptsNewPost(descriptor: FeedDescriptor, post: Post): boolean {
  if (descriptor.scope === 'author' || post.status !== 'visible') return false;
  return descriptor.category === null || descriptor.category === post.category;
}
