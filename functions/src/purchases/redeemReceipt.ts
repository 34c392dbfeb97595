import { ApiError } from '@/domain/api/errors';
import { POINT_PACKS } from '@/domain/money/packs';
import {
  getCreditedPoints,
  PURCHASES,
  type Purchase,
  type PurchaseOutcome,
  type ReceiptInput,
  type Store,
} from '@/domain/money/purchase';
import * as logger from 'firebase-functions/logger';
import { addPurchaseRows } from '../ledger/supportRows';
import { requireActiveWallet } from '../ledger/wallets';
import { getCollection, runTransaction } from '../runtime/database';
import { saveChanges } from '../runtime/saveChanges';
import type { ServerServices } from '../runtime/services';
import { getAccountToken, getPurchaseId } from './identifiers';
import { applyRefund, recordRefund, REFUNDS } from './refunds';
import type { StoreTransaction } from './stores/stores';

interface VerifiedPayment extends StoreTransaction {
  store: Store;
  userId: string;
}

/** Verifies a receipt with its store, and credits it to `userId` unless that was done before. */
export async function redeemReceipt(
  services: ServerServices,
  userId: string,
  { store, receipt }: ReceiptInput,
  onReplay?: () => void,
): Promise<PurchaseOutcome> {
  const { stores } = services;
  const payment = { ...(await stores[store].verifyReceipt(receipt)), store, userId };
  if (payment.accountToken !== getAccountToken(userId)) {
    throw new ApiError('receipt-account-mismatch', `userId (${userId}) is not the receipt's buyer`);
  }
  if (payment.isTest && !stores.reviewerIds.includes(userId)) {
    throw new ApiError('test-purchase-refused', `userId (${userId}) is not in reviewerIds`);
  }

  if (payment.refund) await recordRefund(services, store, payment.refund);
  const purchase = await savePurchase(services, payment, onReplay);
  if (!purchase) return { status: 'cancelled', creditedPoints: 0 };

  if (store === 'googlePlay' && payment.state === 'paid') {
    // This fails for a purchase that is already consumed. After any other failure, the app's
    // `finish` consumes it, or Google refunds it and syncPlayPurchases reverses the credit.
    await stores.googlePlay
      .consumePurchase(payment)
      .catch((error: unknown) =>
        logger.warn(`purchase (${purchase.id}) was not consumed: ${String(error)}`),
      );
  }
  return { status: purchase.status, creditedPoints: getCreditedPoints(purchase) };
}

/** Resolves to `null` for a payment that was cancelled before it was credited. */
function savePurchase(
  services: ServerServices,
  payment: VerifiedPayment,
  onReplay?: () => void,
): Promise<Purchase | null> {
  const newPurchase = buildPurchase(payment, services.getNow());
  const reference = getCollection(services, PURCHASES).doc(newPurchase.id);
  const refundReference = getCollection(services, REFUNDS).doc(newPurchase.id);

  return runTransaction(services, async (transaction) => {
    const existingPurchase = (await transaction.get(reference)).data();
    if (existingPurchase && existingPurchase.status !== 'pending') {
      onReplay?.();
      return existingPurchase;
    }
    if (payment.state === 'cancelled') {
      transaction.delete(reference);
      return null;
    }

    await requireActiveWallet(services, transaction, payment.userId);
    const refund = (await transaction.get(refundReference)).data();
    if (payment.state === 'paid') addPurchaseRows(services, transaction, newPurchase, payment);
    const purchase = refund ? applyRefund(services, transaction, newPurchase, refund) : newPurchase;
    saveChanges(transaction, reference, { before: existingPurchase, after: purchase });
    return purchase;
  });
}

function buildPurchase(payment: VerifiedPayment, createdAt: Date): Purchase {
  const { userId, store, storeTxId, productId, quantity, state } = payment;
  const pack = POINT_PACKS.find((candidate) => candidate.productId === productId);
  if (!pack) throw new ApiError('receipt-invalid', `productId (${productId}) is not a point pack`);
  return {
    id: getPurchaseId(store, storeTxId),
    userId,
    store,
    storeTxId,
    productId,
    basePoints: pack.basePoints * quantity,
    bonusPoints: pack.bonusPoints * quantity,
    refundedPoints: 0,
    status: state === 'paid' ? 'credited' : 'pending',
    createdAt,
  };
}
