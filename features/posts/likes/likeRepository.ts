import { limit, query, where } from 'firebase/firestore';
import { LIKES } from '@/domain/likes/like';
import type { Account } from '@/shared/account/account';
import { fetchInBatches } from '@/shared/firebase/fetchInBatches';
import { getCollection } from '@/shared/firebase/firestoreReads';
import { defineEntityCache } from '@/shared/query/entityCache';

/** Whether the account likes a post, by the post's id, as the server last confirmed it. */
export const likeCache = defineEntityCache('like', fetchLikeStates);

async function fetchLikeStates({ firebase, uid }: Account, postIds: string[]): Promise<boolean[]> {
  const likes = await fetchInBatches(postIds, (batchIds) =>
    query(
      getCollection(firebase, LIKES),
      where('userId', '==', uid),
      where('postId', 'in', batchIds),
      limit(batchIds.length),
    ),
  );
  return postIds.map((postId) => likes.some((like) => like.postId === postId));
}
