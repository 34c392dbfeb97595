import { defineCollection, instantSchema } from '@/domain/documents';
import { PURCHASES, type Purchase, type Store } from '@/domain/money/purchase';
import { z } from 'zod';
import { addRefundRow } from '../ledger/supportRows';
import { holdAffectedPayouts } from '../payouts/refundReview';
import { getCollection, runTransaction, type Writer } from '../runtime/database';
import { saveChanges } from '../runtime/saveChanges';
import type { ServerServices } from '../runtime/services';
import { getPurchaseId } from './identifiers';
import type { StoreRefund } from './stores/stores';

/**
 * Keyed by purchase id. It is separate from the purchase because a refund can arrive first, while
 * the buyer still holds a validly signed receipt from before it.
 */
export const REFUNDS = defineCollection(
  'refunds',
  z.object({ fraction: z.number(), decidedAt: instantSchema }),
);
type Refund = z.infer<typeof REFUNDS.schema>;

/** Stores a refund and applies it to its purchase. A repeated or outdated one changes nothing. */
export function recordRefund(
  services: ServerServices,
  store: Store,
  { storeTxId, ...refund }: StoreRefund,
): Promise<void> {
  const purchaseId = getPurchaseId(store, storeTxId);
  const refundReference = getCollection(services, REFUNDS).doc(purchaseId);
  const purchaseReference = getCollection(services, PURCHASES).doc(purchaseId);

  return runTransaction(services, async (transaction) => {
    const latestRefund = (await transaction.get(refundReference)).data();
    if (latestRefund && latestRefund.decidedAt >= refund.decidedAt) return;

    const purchase = (await transaction.get(purchaseReference)).data();
    if (purchase) {
      await holdAffectedPayouts(services, transaction, purchase, calculateDebit(purchase, refund));
    }
    saveChanges(transaction, refundReference, { before: latestRefund, after: refund });
    if (purchase) {
      const after = applyRefund(services, transaction, purchase, refund);
      saveChanges(transaction, purchaseReference, { before: purchase, after });
    }
  });
}

/** Adds the reversal that brings `purchase` to the refund's fraction. The caller saves the result. */
export function applyRefund(
  services: ServerServices,
  writer: Writer,
  purchase: Purchase,
  refund: Refund,
): Purchase {
  const debitedPoints = calculateDebit(purchase, refund);
  if (debitedPoints === 0) return purchase;

  addRefundRow(services, writer, purchase, { amount: -debitedPoints, decidedAt: refund.decidedAt });
  const refundedPoints = purchase.refundedPoints + debitedPoints;
  return { ...purchase, refundedPoints, status: refundedPoints > 0 ? 'refunded' : 'credited' };
}

/** Returns the points that a refund debits. It is negative when the store reverses one. */
function calculateDebit(purchase: Purchase, { fraction }: Refund): number {
  const { status, basePoints, bonusPoints, refundedPoints } = purchase;
  return status === 'pending'
    ? 0
    : Math.round((basePoints + bonusPoints) * fraction) - refundedPoints;
}
