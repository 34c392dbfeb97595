import { CELEBRATIONS } from '@/domain/celebrations/celebrations';
import { CONFIRMATIONS } from '@/domain/events/confirmation';
import { MODERATION_CASES } from '@/domain/moderation/moderationCase';
import { MODERATION_LOG } from '@/domain/moderation/moderationLog';
import { PAYOUT_ACCOUNTS } from '@/domain/money/payoutAccount';
import { WALLETS } from '@/domain/money/wallet';
import { getHiddenRecipientId, NOTIFICATIONS } from '@/domain/notifications/notification';
import { DAILY_POST_COUNTS } from '@/domain/posts/dailyPostCounts';
import { DEVICE_TOKENS } from '@/domain/push/deviceToken';
import { BLOCK_LISTS, BLOCKS } from '@/domain/safety/block';
import { REPORTS } from '@/domain/safety/report';
import { OWN_STATISTICS } from '@/domain/users/ownStatistics';
import { SETTINGS } from '@/domain/users/settings';
import { STATISTICS } from '@/domain/users/statistics';
import { deleteScores } from '../ranking/deleteScores';
import { LATEST_CHANGES } from '../runtime/enforceChangeOrder';
import { processInBatches } from '../runtime/processInBatches';
import type { ServerServices } from '../runtime/services';
import type { DeletionJob } from './deletionJobs';

const COLLECTIONS_KEYED_BY_USER = [
  BLOCK_LISTS,
  CELEBRATIONS,
  DAILY_POST_COUNTS,
  OWN_STATISTICS,
  PAYOUT_ACCOUNTS,
  SETTINGS,
  STATISTICS,
  WALLETS,
];

/** Deletes the records that no count or balance of another member depends on. */
export async function deleteOwnedRecords(
  services: ServerServices,
  { userId, wasSuspended }: DeletionJob,
): Promise<void> {
  const { firestore } = services;
  const queries = [
    firestore.collection(BLOCKS.path).where('userIds', 'array-contains', userId),
    firestore.collection(CONFIRMATIONS.path).where('userId', '==', userId),
    firestore.collection(DEVICE_TOKENS.path).where('userId', '==', userId),
    firestore.collection(LATEST_CHANGES.path).where('userId', '==', userId),
    firestore.collection(MODERATION_CASES.path).where('ownerId', '==', userId),
    firestore.collection(NOTIFICATIONS.path).where('actorId', '==', userId),
    firestore.collection(NOTIFICATIONS.path).where('userId', '==', userId),
    firestore.collection(NOTIFICATIONS.path).where('userId', '==', getHiddenRecipientId(userId)),
    firestore.collection(REPORTS.path).where('ownerId', '==', userId),
  ];
  if (!wasSuspended) {
    queries.push(firestore.collection(MODERATION_LOG.path).where('ownerId', '==', userId));
  }
  for (const query of queries) {
    await processInBatches(services, query, (transaction, records) => {
      for (const { ref } of records) transaction.delete(ref);
    });
  }

  const batch = firestore.batch();
  for (const { path } of COLLECTIONS_KEYED_BY_USER) {
    batch.delete(firestore.collection(path).doc(userId));
  }
  await batch.commit();
  await deleteScores(services, userId);
}
