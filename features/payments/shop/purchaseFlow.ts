import {
  preparePurchaseContract,
  verifyReceiptContract,
  type PurchaseOutcome,
} from '@/domain/money/purchase';
import { callFunction } from '@/shared/firebase/callFunction';
import { convertToApiError } from '@/shared/firebase/convertToApiError';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import type { Billing, StorePurchase } from '@/shared/services/billing/billing';

export interface RecoveryResult {
  creditedPoints: number;
  hasPendingPurchase: boolean;
  /** The server did not confirm a purchase, which the store therefore still holds. */
  hasUnconfirmedPurchase: boolean;
}

export async function buyPack(
  firebase: FirebaseClients,
  billing: Billing,
  productId: string,
): Promise<PurchaseOutcome> {
  const { accountToken } = await callFunction(firebase, preparePurchaseContract, null);
  const result = await billing.buy(productId, accountToken);
  if (result.status !== 'purchased') return { status: result.status, creditedPoints: 0 };
  return completePurchase(firebase, billing, result);
}

/** Completes the purchases that a crash, an outage or a pending payment left unfinished. */
export async function recoverPurchases(
  firebase: FirebaseClients,
  billing: Billing,
): Promise<RecoveryResult> {
  const result = { creditedPoints: 0, hasPendingPurchase: false, hasUnconfirmedPurchase: false };
  for (const purchase of await billing.listUnfinishedPurchases()) {
    try {
      const { status, creditedPoints } = await completePurchase(firebase, billing, purchase);
      result.creditedPoints += creditedPoints;
      result.hasPendingPurchase ||= status === 'pending';
    } catch (error) {
      // Another account's purchase waits on this device until that account signs in again.
      result.hasUnconfirmedPurchase ||=
        convertToApiError(error).code !== 'receipt-account-mismatch';
    }
  }
  return result;
}

/** The store forgets a finished purchase, so `finish` comes only after the server's response. */
async function completePurchase(
  firebase: FirebaseClients,
  billing: Billing,
  { store, storeTxId, receipt }: StorePurchase,
): Promise<PurchaseOutcome> {
  const outcome = await callFunction(firebase, verifyReceiptContract, { store, receipt });
  if (outcome.status !== 'pending') await billing.finish(storeTxId);
  return outcome;
}
