import { documentId, orderBy, query, where, type Query } from 'firebase/firestore';
import { getPrefectureCode, isPrefectureCode } from '@/domain/areas/areaCode';
import type { Category } from '@/domain/posts/categories';
import { POSTS, type Post } from '@/domain/posts/post';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import { getCollection } from '@/shared/firebase/firestoreReads';

/** Selects a feed. An author's is ordered by `activityDate`, and every other by `createdAt`. */
export type FeedDescriptor =
  | { scope: 'japan'; category: Category | null }
  | { scope: 'area'; areaCode: string; category: Category | null }
  | { scope: 'event'; eventId: string }
  | { scope: 'author'; authorId: string };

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
  if (descriptor.scope === 'event') {
    return query(
      visiblePosts,
      where('eventId', '==', descriptor.eventId),
      orderBy('createdAt', 'desc'),
      orderBy(documentId(), 'desc'),
    );
  }
  const { category } = descriptor;
  const areaPosts =
    descriptor.scope === 'area'
      ? query(visiblePosts, where('areaCodes', 'array-contains', descriptor.areaCode))
      : visiblePosts;
  const matchingPosts = category ? query(areaPosts, where('category', '==', category)) : areaPosts;
  return query(matchingPosts, orderBy('createdAt', 'desc'), orderBy(documentId(), 'desc'));
}

/** Tells whether the feed's query selects `post`. */
export function matchesFeed(descriptor: FeedDescriptor, post: Post): boolean {
  if (post.status !== 'visible') return false;
  if (descriptor.scope === 'author') return post.authorId === descriptor.authorId;
  if (descriptor.scope === 'event') return post.eventId === descriptor.eventId;
  if (descriptor.scope === 'area' && !post.areaCodes.includes(descriptor.areaCode)) return false;
  return descriptor.category === null || descriptor.category === post.category;
}

/** Returns the feed whose other posts follow the last post of this one: a town's prefecture's. */
export function getFallbackFeed(descriptor: FeedDescriptor): FeedDescriptor | null {
  if (descriptor.scope !== 'area' || isPrefectureCode(descriptor.areaCode)) return null;
  return { ...descriptor, areaCode: getPrefectureCode(descriptor.areaCode) };
}
