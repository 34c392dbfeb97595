import { defineCollection } from '@/domain/documents';
import { getCreditedPoints, PURCHASES, type Purchase } from '@/domain/money/purchase';
import { TIPS, type Tip } from '@/domain/money/tip';
import { WALLETS } from '@/domain/money/wallet';
import type { Query, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getCollection, readDocument, runTransaction } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

const deletedBuyerSchema = z.object({
  purchaseIds: z.array(z.string()),
  /** The latest tip to each recipient. */
  tipIds: z.array(z.string()),
  spentPoints: z.int(),
});

/** Links a deleted account's purchases to its tips, for a later refund. It names no account. */
const DELETED_BUYERS = defineCollection('deletedBuyers', deletedBuyerSchema);

export interface Buyer {
  supportBalance: number;
  purchases: Purchase[];
  tips: Tip[];
}

/** Must run before the user's purchases and tips are anonymised. Repeating it changes nothing. */
export function saveDeletedBuyer(services: ServerServices, userId: string): Promise<void> {
  return runTransaction(services, async (transaction) => {
    const { docs } = await transaction.get(
      getCollection(services, PURCHASES).where('userId', '==', userId),
    );
    if (!docs[0] || !(await transaction.get(buildBuyerQuery(services, docs[0].id))).empty) return;

    const wallet = await readDocument(services, transaction, WALLETS, userId);
    const tips = await transaction.get(
      getCollection(services, TIPS).where('fromId', '==', userId).orderBy('createdAt', 'desc'),
    );
    const latestTipIds = new Map(
      tips.docs.map((tip) => [tip.data().toId, tip.id] as const).reverse(),
    );
    const creditedPoints = sumCreditedPoints(docs.map((purchase) => purchase.data()));
    transaction.create(getCollection(services, DELETED_BUYERS).doc(), {
      purchaseIds: docs.map(({ id }) => id),
      tipIds: [...latestTipIds.values()],
      spentPoints: creditedPoints - (wallet?.supportBalance ?? 0),
    });
  });
}

export async function readDeletedBuyer(
  services: ServerServices,
  transaction: Transaction,
  purchaseId: string,
): Promise<Buyer | null> {
  const record = (await transaction.get(buildBuyerQuery(services, purchaseId))).docs[0]?.data();
  if (!record) return null;

  const storedPurchases = await Promise.all(
    record.purchaseIds.map((id) => readDocument(services, transaction, PURCHASES, id)),
  );
  const storedTips = await Promise.all(
    record.tipIds.map((id) => readDocument(services, transaction, TIPS, id)),
  );
  const purchases = storedPurchases.filter((purchase) => purchase !== undefined);
  return {
    supportBalance: sumCreditedPoints(purchases) - record.spentPoints,
    purchases,
    tips: storedTips.filter((tip) => tip !== undefined),
  };
}

function buildBuyerQuery(
  services: ServerServices,
  purchaseId: string,
): Query<z.infer<typeof deletedBuyerSchema>> {
  return getCollection(services, DELETED_BUYERS).where('purchaseIds', 'array-contains', purchaseId);
}

function sumCreditedPoints(purchases: Purchase[]): number {
  return purchases.reduce((sum, purchase) => sum + getCreditedPoints(purchase), 0);
}
