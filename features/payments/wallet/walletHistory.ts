import { orderBy, query, where, type DocumentData, type Query } from 'firebase/firestore';
import type { CollectionDefinition } from '@/domain/documents';
import { PAYOUTS, type Payout } from '@/domain/money/payout';
import { PURCHASES, type Purchase } from '@/domain/money/purchase';
import { TIPS, type Tip } from '@/domain/money/tip';
import { preloadPosts } from '@/features/posts/services/preloadPosts';
import { preloadUsers } from '@/features/users/services/userCache';
import type { Account } from '@/shared/account/account';
import { fetchPage, type PageCursor, type ResultPage } from '@/shared/firebase/fetchPage';
import { getCollection } from '@/shared/firebase/firestoreReads';

export type WalletListName = 'purchases' | 'tipsSent' | 'tipsReceived' | 'payouts';
export type WalletRecord = Purchase | Tip | Payout;

/** Builds the query for the documents whose `userField` is the signed-in user, newest first. */
export function buildOwnRecordsQuery<Document extends DocumentData>(
  { firebase, uid }: Account,
  definition: CollectionDefinition<Document>,
  userField: keyof Document & string,
): Query<Document> {
  return query(
    getCollection(firebase, definition),
    where(userField, '==', uid),
    orderBy('createdAt', 'desc'),
  );
}

export function fetchWalletRecords(
  account: Account,
  listName: WalletListName,
  cursor: PageCursor,
): Promise<ResultPage<WalletRecord>> {
  switch (listName) {
    case 'purchases':
      return fetchPage(buildOwnRecordsQuery(account, PURCHASES, 'userId'), cursor);
    case 'payouts':
      return fetchPage(buildOwnRecordsQuery(account, PAYOUTS, 'userId'), cursor);
    case 'tipsSent':
      return fetchTips(account, 'fromId', cursor);
    case 'tipsReceived':
      return fetchTips(account, 'toId', cursor);
  }
}

async function fetchTips(
  account: Account,
  userField: 'fromId' | 'toId',
  cursor: PageCursor,
): Promise<ResultPage<Tip>> {
  const page = await fetchPage(buildOwnRecordsQuery(account, TIPS, userField), cursor);
  const userIds = page.items
    .flatMap(({ fromId, toId }) => [fromId, toId])
    .filter((id) => id !== null);
  const postIds = page.items.flatMap(({ postId }) => postId ?? []);
  await Promise.all([preloadUsers(account, userIds), preloadPosts(account, postIds)]);
  return page;
}
