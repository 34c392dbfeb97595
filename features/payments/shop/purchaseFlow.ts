import type { ErrorCode } from '@/domain/api/errors';
import {
  preparePurchaseContract,
  verifyReceiptContract,
  type PurchaseOutcome,
} from '@/domain/money/purchase';
import { callFunction } from '@/shared/firebase/callFunction';
import { convertToApiError } from '@/shared/firebase/convertToApiError';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import type { Billing, StorePurchase } from '@/shared/services/billing/billing';

/** A purchase that the store still holds. Buying its pack again would charge twice. */
interface UnfinishedPurchase {
  productId: string;
  /** `unconfirmed` is paid, and the server has not verified it yet. */
  status: 'pending' | 'unconfirmed';
}

export interface RecoveryResult {
  creditedPoints: number;
  unfinishedPurchases: UnfinishedPurchase[];
}

type BuyOutcome = PurchaseOutcome | { status: 'unconfirmed'; creditedPoints: 0 };

/** No retry by this account changes these. Another account's purchase waits for its sign-in. */
const FINAL_ERROR_CODES: ErrorCode[] = ['receipt-account-mismatch', 'test-purchase-refused'];

export async function buyPack(
  firebase: FirebaseClients,
  billing: Billing,
  productId: string,
): Promise<BuyOutcome> {
  const { accountToken } = await callFunction(firebase, preparePurchaseContract, null);
  const result = await billing.buy(productId, accountToken);
  if (result.status !== 'purchased') return { status: result.status, creditedPoints: 0 };

  try {
    return await completePurchase(firebase, billing, result);
  } catch (error) {
    if (isFinalError(error)) throw error;
    return { status: 'unconfirmed', creditedPoints: 0 };
  }
}

/** Completes the purchases that a crash, an outage or a pending payment left unfinished. */
export async function recoverPurchases(
  firebase: FirebaseClients,
  billing: Billing,
): Promise<RecoveryResult> {
  const unfinishedPurchases: UnfinishedPurchase[] = [];
  let creditedPoints = 0;
  for (const purchase of await billing.listUnfinishedPurchases()) {
    const { productId } = purchase;
    try {
      const outcome = await completePurchase(firebase, billing, purchase);
      creditedPoints += outcome.creditedPoints;
      if (outcome.status === 'pending') unfinishedPurchases.push({ productId, status: 'pending' });
    } catch (error) {
      if (!isFinalError(error)) unfinishedPurchases.push({ productId, status: 'unconfirmed' });
    }
  }
  return { creditedPoints, unfinishedPurchases };
}

export function hasUnconfirmedPurchase(result: RecoveryResult | undefined): boolean {
  return result?.unfinishedPurchases.some(({ status }) => status === 'unconfirmed') ?? false;
}

function isFinalError(error: unknown): boolean {
  return FINAL_ERROR_CODES.includes(convertToApiError(error).code);
}

/** The store stops listing a finished purchase, so `finish` runs only after the server's response. */
async function completePurchase(
  firebase: FirebaseClients,
  billing: Billing,
  { store, storeTxId, receipt }: StorePurchase,
): Promise<PurchaseOutcome> {
  const outcome = await callFunction(firebase, verifyReceiptContract, { store, receipt });
  if (outcome.status !== 'pending') await billing.finish(storeTxId);
  return outcome;
}
