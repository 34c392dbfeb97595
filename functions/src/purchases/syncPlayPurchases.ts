import { PURCHASES } from '@/domain/money/purchase';
import * as logger from 'firebase-functions/logger';
import { getCollection } from '../runtime/database';
import { parseOrReport } from '../runtime/parseOrReport';
import { defineSchedule } from '../runtime/schedule';
import type { ServerServices } from '../runtime/services';
import { getPurchaseId } from './identifiers';
import { redeemReceipt } from './redeemReceipt';
import { recordRefund } from './refunds';

/** Polls Google Play for refunds and for pending payments that have completed or expired. */
export const syncPlayPurchases = defineSchedule({
  name: 'syncPlayPurchases',
  schedule: 'every 1 hours',
  options: { timeoutSeconds: 540 },
  run: async (services) => {
    // This comes first, because a failure of listRefunds ends the run.
    await redeemPendingPurchases(services);
    for (const refund of await services.stores.googlePlay.listRefunds()) {
      const purchaseId = getPurchaseId('googlePlay', refund.storeTxId);
      // The next run lists the refund again, and it must not block the refunds after it.
      await recordRefund(services, 'googlePlay', refund).catch((error: unknown) =>
        logger.error(`the refund of purchase (${purchaseId}) was not recorded`, error),
      );
    }
  },
});

/** A buyer who pays at a convenience store may not reopen the app before Google's 3-day refund. */
async function redeemPendingPurchases(services: ServerServices): Promise<void> {
  const pendingPurchases = await getCollection(services, PURCHASES)
    .where('status', '==', 'pending')
    .get();
  for (const snapshot of pendingPurchases.docs) {
    const purchase = parseOrReport(snapshot);
    if (!purchase?.userId) continue;
    const { id, userId, store, storeTxId } = purchase;
    await redeemReceipt(services, userId, { store, receipt: storeTxId }).catch((error: unknown) =>
      logger.warn(`pending purchase (${id}) was not redeemed: ${String(error)}`),
    );
  }
}
