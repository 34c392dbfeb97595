import {
  AREA_TOTALS,
  diffAreaTotals,
  getAreaTotalId,
  type PostReplacement,
} from '@/domain/areas/areaTotals';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

/**
 * Call it in the transaction that writes the posts, so that each change counts exactly once. It
 * reads no total, so concurrent posts of one area do not abort each other.
 */
export function updateAreaTotals(
  services: ServerServices,
  transaction: Transaction,
  replacement: PostReplacement,
): void {
  for (const difference of diffAreaTotals(replacement)) {
    transaction.set(
      getCollection(services, AREA_TOTALS).doc(getAreaTotalId(difference)),
      {
        ...difference,
        minutes: FieldValue.increment(difference.minutes),
        postCount: FieldValue.increment(difference.postCount),
      },
      { merge: true },
    );
  }
}
