import { orderBy, query, where } from 'firebase/firestore';
import { POSTS, type Post } from '@/domain/posts/post';
import {
  ensureLikeHistogramContract,
  HISTOGRAMS,
  LIKE_HISTOGRAM_ID,
  type LikeHistogram,
} from '@/domain/users/likeHistogram';
import { callFunction } from '@/shared/firebase/callFunction';
import { fetchPage, type PageCursor, type ResultPage } from '@/shared/firebase/fetchPage';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import { fetchDocument, getCollection } from '@/shared/firebase/firestoreReads';

const POST_PAGE_SIZE = 10;

export async function fetchLikeHistogram(firebase: FirebaseClients): Promise<LikeHistogram> {
  const histogram = await fetchDocument(getCollection(firebase, HISTOGRAMS), LIKE_HISTOGRAM_ID);
  return histogram ?? callFunction(firebase, ensureLikeHistogramContract, null);
}

export function fetchRecentPosts(
  firebase: FirebaseClients,
  userId: string,
  cursor: PageCursor,
): Promise<ResultPage<Post>> {
  const postsQuery = query(
    getCollection(firebase, POSTS),
    where('authorId', '==', userId),
    where('status', '==', 'visible'),
    orderBy('activityDate', 'desc'),
    orderBy('createdAt', 'desc'),
  );
  return fetchPage(postsQuery, cursor, POST_PAGE_SIZE);
}
