import { limit, query, where } from 'firebase/firestore';
import { POSTS, type Post } from '@/domain/posts/post';
import type { Account } from '@/shared/account/account';
import { fetchInBatches } from '@/shared/firebase/fetchInBatches';
import { getCollection, watchDocument } from '@/shared/firebase/firestoreReads';
import { defineEntityCache, type EntityCache } from '@/shared/query/entityCache';
import type { LiveQuery } from '@/shared/query/liveQuery';

/** Holds `null` for a post that the account cannot read. */
export const postCache: EntityCache<Post | null> = defineEntityCache('post', fetchPosts);

async function fetchPosts(account: Account, postIds: string[]): Promise<(Post | null)[]> {
  const posts = await fetchInBatches(postIds, (batchIds) =>
    query(
      getCollection(account.firebase, POSTS),
      where('status', '==', 'visible'),
      where('id', 'in', batchIds),
      limit(batchIds.length),
    ),
  );
  return postIds.map(
    (postId) => posts.find(({ id }) => id === postId) ?? getOwnUnlistedPost(account, postId),
  );
}

/** A query for visible posts says nothing about a post that only its author can read. */
function getOwnUnlistedPost(account: Account, postId: string): Post | null {
  const post = postCache.getValue(account, postId);
  return post?.authorId === account.uid && post.status !== 'visible' ? post : null;
}

export function buildLivePostQuery(account: Account, postId: string): LiveQuery<Post | null> {
  return {
    ...postCache.buildQuery(account, postId),
    subscribe: (observer) =>
      watchDocument(getCollection(account.firebase, POSTS), postId, observer),
    // The rules deny a missing post, and another member's hidden or deleted post.
    deniedData: null,
  };
}
