import { limit, query, where } from 'firebase/firestore';
import { LIKES } from '@/domain/likes/like';
import type { Account } from '@/shared/account/account';
import { fetchInBatches } from '@/shared/firebase/fetchInBatches';
import { getCollection } from '@/shared/firebase/firestoreReads';

/** Returns those of `postIds` that the account likes. */
export async function fetchLikedPostIds(
  { firebase, uid }: Account,
  postIds: string[],
): Promise<Set<string>> {
  const likes = await fetchInBatches(postIds, (batchIds) =>
    query(
      getCollection(firebase, LIKES),
      where('userId', '==', uid),
      where('postId', 'in', batchIds),
      limit(batchIds.length),
    ),
  );
  return new Set(likes.map((like) => like.postId));
}
