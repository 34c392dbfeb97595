import { orderBy, query, where } from 'firebase/firestore';
import { heroRowSchema, LEDGER, type HeroRow } from '@/domain/points/ledger';
import { preloadPosts } from '@/features/posts/services/preloadPosts';
import type { Account } from '@/shared/account/account';
import { fetchPage, type PageCursor, type ResultPage } from '@/shared/firebase/fetchPage';
import { getCollection } from '@/shared/firebase/firestoreReads';

/** Fetches a page of the account's hero rows, newest first, and caches their posts. */
export async function fetchHeroRows(
  account: Account,
  cursor: PageCursor,
): Promise<ResultPage<HeroRow>> {
  const rowsQuery = query(
    getCollection(account.firebase, { path: LEDGER.path, schema: heroRowSchema }),
    where('userId', '==', account.uid),
    where('wallet', '==', 'hero'),
    orderBy('createdAt', 'desc'),
  );
  const page = await fetchPage(rowsQuery, cursor);
  const postIds = page.items.map((row) => row.refId);
  await preloadPosts(account, postIds);
  return page;
}
