import {
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
} from 'firebase/firestore';
import type { Category } from '@/domain/posts/categories';
import { POSTS, type Post } from '@/domain/posts/post';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import {
  fetchDocuments,
  getCollection,
  watchDocuments,
  type Observer,
} from '@/shared/firebase/firestoreReads';
import { watchWithRetry } from '@/shared/firebase/watchWithRetry';
import { TIMELINE_PAGE_SIZE } from './timelinePages';

function buildPageQuery(firebase: FirebaseClients, category: Category | null): Query<Post> {
  const pageQuery = query(
    getCollection(firebase, POSTS),
    where('status', '==', 'visible'),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(TIMELINE_PAGE_SIZE),
  );
  return category ? query(pageQuery, where('category', '==', category)) : pageQuery;
}

export function watchNewestPage(
  firebase: FirebaseClients,
  category: Category | null,
  observer: Observer<Post[]>,
): () => void {
  const pageQuery = buildPageQuery(firebase, category);
  return watchWithRetry<Post[]>(
    (pageObserver) => watchDocuments(pageQuery, pageObserver),
    observer,
  );
}

export function fetchPageAfter(
  firebase: FirebaseClients,
  category: Category | null,
  lastPost: Post,
): Promise<Post[]> {
  return fetchDocuments(
    query(buildPageQuery(firebase, category), startAfter(lastPost.createdAt, lastPost.id)),
  );
}
