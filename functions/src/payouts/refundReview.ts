import { PURCHASES, type Purchase } from '@/domain/money/purchase';
import { TIPS, type Tip } from '@/domain/money/tip';
import { WALLETS } from '@/domain/money/wallet';
import { min } from 'date-fns/min';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { readDeletedBuyer, type Buyer } from '../purchases/deletedBuyers';
import { getCollection, readDocument } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

/**
 * If reversing `debitedPoints` of `purchase` leaves its buyer negative, holds the payouts of the
 * heroes whom refunded points may have reached. It reads, so it precedes the transaction's writes.
 */
export async function holdAffectedPayouts(
  services: ServerServices,
  transaction: Transaction,
  purchase: Purchase,
  debitedPoints: number,
): Promise<void> {
  if (debitedPoints <= 0) return;
  const buyer =
    (await readDeletedBuyer(services, transaction, purchase.id)) ??
    (await readBuyer(services, transaction, purchase.userId));
  if (!buyer) {
    // Version 1.0.0 kept no link between a deleted account's purchases and its tips.
    logger.warn(`the tips of refunded purchase (${purchase.id}) are unknown, so no payout is held`);
    return;
  }
  if (buyer.supportBalance >= debitedPoints) return;

  // A later purchase can cover an earlier refund until it is refunded too.
  const refundedPurchases = buyer.purchases.filter(({ refundedPoints }) => refundedPoints > 0);
  const firstBoughtAt = min([purchase, ...refundedPurchases].map(({ createdAt }) => createdAt));
  const heroIds = listRecipientIds(buyer.tips.filter((tip) => tip.createdAt >= firstBoughtAt));
  const wallets = await Promise.all(
    heroIds.map((heroId) => transaction.get(getCollection(services, WALLETS).doc(heroId))),
  );
  for (const { exists, ref } of wallets) {
    if (exists)
      transaction.update(ref, { refundedPurchaseIds: FieldValue.arrayUnion(purchase.id) });
  }
}

async function readBuyer(
  services: ServerServices,
  transaction: Transaction,
  userId: string | null,
): Promise<Buyer | null> {
  if (userId === null) return null;
  const [wallet, purchases, tips] = await Promise.all([
    readDocument(services, transaction, WALLETS, userId),
    transaction.get(getCollection(services, PURCHASES).where('userId', '==', userId)),
    transaction.get(getCollection(services, TIPS).where('fromId', '==', userId)),
  ]);
  return {
    supportBalance: wallet?.supportBalance ?? 0,
    purchases: purchases.docs.map((snapshot) => snapshot.data()),
    tips: tips.docs.map((snapshot) => snapshot.data()),
  };
}

function listRecipientIds(tips: Tip[]): string[] {
  return [...new Set(tips.flatMap(({ toId }) => toId ?? []))];
}
