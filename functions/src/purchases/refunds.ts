import { instantSchema } from '@/domain/documents';
import { PURCHASES, type Purchase, type Store } from '@/domain/money/purchase';
import { z } from 'zod';
import { addRefundRow } from '../ledger/supportRows';
import { getCollection, runTransaction, type Writer } from '../runtime/database';
import { saveChanges } from '../runtime/saveChanges';
import type { ServerServices } from '../runtime/services';
import { getPurchaseId } from './identifiers';
import type { StoreRefund } from './stores/stores';

/**
 * Keyed by purchase id. It is separate from the purchase because a refund can arrive first, while
 * the buyer still holds a validly signed receipt from before it.
 */
export const REFUNDS = {
  path: 'refunds',
  schema: z.object({ fraction: z.number(), decidedAt: instantSchema }),
};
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
  { fraction, decidedAt }: Refund,
): Purchase {
  const refundedPoints = Math.round((purchase.basePoints + purchase.bonusPoints) * fraction);
  const amount = purchase.refundedPoints - refundedPoints;
  if (purchase.status === 'pending' || amount === 0) return purchase;

  addRefundRow(services, writer, purchase, { amount, decidedAt });
  return { ...purchase, refundedPoints, status: refundedPoints > 0 ? 'refunded' : 'credited' };
}
