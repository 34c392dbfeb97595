import { limit, query, where } from 'firebase/firestore';
import { POSTS } from '@/domain/posts/post';
import type { Account } from '@/shared/account/account';
import { fetchInBatches } from '@/shared/firebase/fetchInBatches';
import { getCollection } from '@/shared/firebase/firestoreReads';
import { cachePosts, getPostCache } from './postCache';

/** Caches the visible posts that a page of rows refers to, in one batch, for useCachedPost. */
export async function preloadPosts(account: Account, postIds: string[]): Promise<void> {
  const missingIds = postIds.filter((postId) => !getPostCache(account).getState()[postId]);
  await refreshPosts(account, missingIds);
}

/** Like preloadPosts, but also replaces the posts that are cached already. */
export async function refreshPosts(account: Account, postIds: string[]): Promise<void> {
  const posts = await fetchInBatches(postIds, (batchIds) =>
    query(
      getCollection(account.firebase, POSTS),
      where('status', '==', 'visible'),
      where('id', 'in', batchIds),
      limit(batchIds.length),
    ),
  );
  cachePosts(account, posts);
}
