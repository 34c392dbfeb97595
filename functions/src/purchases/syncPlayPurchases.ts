import { PURCHASES } from '@/domain/money/purchase';
import * as logger from 'firebase-functions/logger';
import { getCollection } from '../runtime/database';
import { defineSchedule } from '../runtime/schedule';
import type { ServerServices } from '../runtime/services';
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
      await recordRefund(services, 'googlePlay', refund);
    }
  },
});

/** A buyer who pays at a convenience store may not reopen the app before Google's 3-day refund. */
async function redeemPendingPurchases(services: ServerServices): Promise<void> {
  const pendingPurchases = await getCollection(services, PURCHASES)
    .where('status', '==', 'pending')
    .get();
  for (const snapshot of pendingPurchases.docs) {
    const { id, userId, store, storeTxId } = snapshot.data();
    if (userId === null) continue;
    await redeemReceipt(services, userId, { store, receipt: storeTxId }).catch((error: unknown) =>
      logger.warn(`pending purchase (${id}) was not redeemed: ${String(error)}`),
    );
  }
}
