import { COMMENTS } from '@/domain/comments/comment';
import { PAYOUTS } from '@/domain/money/payout';
import { PURCHASES } from '@/domain/money/purchase';
import { TIPS } from '@/domain/money/tip';
import { LEDGER } from '@/domain/points/ledger';
import { saveDeletedBuyer } from '../purchases/deletedBuyers';
import { processInBatches } from '../runtime/processInBatches';
import type { ServerServices } from '../runtime/services';

/** Records that stay for accounting or for other members. `userField` holds the user's id. */
export const RETAINED_RECORDS = [
  { path: PURCHASES.path, userField: 'userId' },
  { path: TIPS.path, userField: 'fromId' },
  { path: TIPS.path, userField: 'toId' },
  { path: PAYOUTS.path, userField: 'userId' },
  { path: LEDGER.path, userField: 'userId' },
  { path: COMMENTS.path, userField: 'addresseeId' },
  { path: COMMENTS.path, userField: 'postAuthorId' },
];

export async function anonymizeRecords(services: ServerServices, userId: string): Promise<void> {
  await saveDeletedBuyer(services, userId);
  for (const { path, userField } of RETAINED_RECORDS) {
    const query = services.firestore.collection(path).where(userField, '==', userId);
    await processInBatches(services, query, (transaction, records) => {
      for (const { ref } of records) transaction.update(ref, { [userField]: null });
    });
  }
}
