import { limit, orderBy, query, where, type DocumentData, type Query } from 'firebase/firestore';
import type { CollectionDefinition } from '@/domain/documents';
import { getTransferDateContract, PAYOUTS, type Payout } from '@/domain/money/payout';
import {
  PAYOUT_ACCOUNTS,
  refreshPayoutAccountContract,
  type PayoutAccount,
} from '@/domain/money/payoutAccount';
import { PURCHASES, type Purchase } from '@/domain/money/purchase';
import { TIPS, type Tip } from '@/domain/money/tip';
import { buildEmptyWallet, WALLETS, type Wallet } from '@/domain/money/wallet';
import { postCache } from '@/features/posts/services/postRepository';
import { userCache } from '@/features/users/services/userRepository';
import type { Account } from '@/shared/account/account';
import { callFunction } from '@/shared/firebase/callFunction';
import { fetchDocuments, getCollection, watchDocuments } from '@/shared/firebase/firestoreReads';
import { watchPages, type LivePages } from '@/shared/firebase/watchPages';
import { buildDocumentQuery, type LiveQuery } from '@/shared/query/liveQuery';

export type WalletListName = 'purchases' | 'tipsSent' | 'tipsReceived' | 'payouts';
export type WalletRecord = Purchase | Tip | Payout;

const RECORD_QUERIES: Record<WalletListName, (account: Account) => Query<WalletRecord>> = {
  purchases: (account) => buildOwnRecordsQuery(account, PURCHASES, 'userId'),
  tipsSent: (account) => buildOwnRecordsQuery(account, TIPS, 'fromId'),
  tipsReceived: (account) => buildOwnRecordsQuery(account, TIPS, 'toId'),
  payouts: (account) => buildOwnRecordsQuery(account, PAYOUTS, 'userId'),
};

export function buildWalletQuery({ firebase, uid }: Account): LiveQuery<Wallet> {
  return buildDocumentQuery(firebase, ['wallet'], WALLETS, uid, buildEmptyWallet(uid));
}

export function buildPayoutAccountQuery({
  firebase,
  uid,
}: Account): LiveQuery<PayoutAccount | null> {
  return buildDocumentQuery(firebase, ['payoutAccount'], PAYOUT_ACCOUNTS, uid, null);
}

/** Has the server fetch the account's state from Stripe. The listener delivers any change. */
export function refreshPayoutAccount({ firebase }: Account): Promise<null> {
  return callFunction(firebase, refreshPayoutAccountContract, null);
}

export async function fetchTransferDate({ firebase }: Account): Promise<string> {
  return (await callFunction(firebase, getTransferDateContract, null)).transferDate;
}

/** The newest payout is the only one that can be pending. */
export function buildLatestPayoutQuery(account: Account): LiveQuery<Payout | null> {
  return {
    queryKey: ['latestPayout'],
    subscribe: ({ onValue, onError }) =>
      watchDocuments(query(buildOwnRecordsQuery(account, PAYOUTS, 'userId'), limit(1)), {
        onValue: ([payout]) => onValue(payout ?? null),
        onError,
      }),
  };
}

export function buildWalletRecordsQuery(
  account: Account,
  listName: WalletListName,
): LiveQuery<LivePages<WalletRecord>> {
  const orderedQuery = RECORD_QUERIES[listName](account);
  return {
    queryKey: ['walletRecords', listName],
    subscribe: (observer) =>
      watchPages(
        { orderedQuery, preloadItems: (records) => preloadTips(account, records) },
        observer,
      ),
  };
}

/** Uses a query, because the rules deny reading a tip that does not exist. */
export async function fetchSentTip(account: Account, tipId: string): Promise<Tip | null> {
  const tips = await fetchDocuments(
    query(
      getCollection(account.firebase, TIPS),
      where('fromId', '==', account.uid),
      where('id', '==', tipId),
      limit(1),
    ),
  );
  await preloadTips(account, tips);
  return tips[0] ?? null;
}

/** Builds the query for the documents whose `userField` is the signed-in user, newest first. */
function buildOwnRecordsQuery<Document extends DocumentData>(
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

function preloadTips(account: Account, records: WalletRecord[]): Promise<unknown> {
  const tips = records.filter((record) => 'fromId' in record);
  const userIds = tips.flatMap(({ fromId, toId }) => [fromId, toId]).filter((id) => id !== null);
  const postIds = tips.flatMap(({ postId }) => postId ?? []);
  return Promise.all([
    userCache.preloadValues(account, userIds),
    postCache.preloadValues(account, postIds),
  ]);
}
