import { limit, orderBy, query, where } from 'firebase/firestore';
import { heroRowSchema, LEDGER, type HeroRow } from '@/domain/points/ledger';
import { POSTS } from '@/domain/posts/post';
import { postCache } from '@/features/posts/services/postRepository';
import type { Account } from '@/shared/account/account';
import { fetchInBatches } from '@/shared/firebase/fetchInBatches';
import { getCollection } from '@/shared/firebase/firestoreReads';
import { watchPages, type LivePages } from '@/shared/firebase/watchPages';
import type { LiveQuery } from '@/shared/query/liveQuery';

/** The account's hero rows, newest first. */
export function buildPointHistoryQuery(account: Account): LiveQuery<LivePages<HeroRow>> {
  const orderedQuery = query(
    getCollection(account.firebase, { path: LEDGER.path, schema: heroRowSchema }),
    where('userId', '==', account.uid),
    where('wallet', '==', 'hero'),
    orderBy('createdAt', 'desc'),
  );

  return {
    queryKey: ['pointHistory'],
    subscribe(observer) {
      const preloadedIds = new Set<string>();

      // A new row means that its post has changed, so a cached post is fetched again.
      async function preloadItems(rows: HeroRow[]): Promise<void> {
        const postIds = rows.filter(({ id }) => !preloadedIds.has(id)).map((row) => row.refId);
        await refetchOwnPosts(account, [...new Set(postIds)]);
        for (const { id } of rows) preloadedIds.add(id);
      }

      return watchPages({ orderedQuery, preloadItems }, observer);
    },
  };
}

/** Unlike postCache's own batch, this also reads private, hidden and deleted posts. */
async function refetchOwnPosts(account: Account, postIds: string[]): Promise<void> {
  const posts = await fetchInBatches(postIds, (batchIds) =>
    query(
      getCollection(account.firebase, POSTS),
      where('authorId', '==', account.uid),
      where('id', 'in', batchIds),
      limit(batchIds.length),
    ),
  );
  for (const post of posts) postCache.setValue(account, post.id, post);
}
