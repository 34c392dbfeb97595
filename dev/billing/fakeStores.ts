import { ApiError } from '@/domain/api/errors';
import type { Stores, StoreTransaction } from '@/functions/src/purchases/stores/stores';
import { parseFakeReceipt } from './fakeReceipt';

/** Stores that accept the fake billing's receipts and never refund. */
export const FAKE_STORES: Stores = {
  appStore: { verifyReceipt, parseRefundNotification: () => Promise.resolve(null) },
  googlePlay: {
    verifyReceipt,
    consumePurchase: () => Promise.resolve(),
    listRefunds: () => Promise.resolve([]),
  },
  reviewerIds: [],
};

function verifyReceipt(receipt: string): Promise<StoreTransaction> {
  try {
    return Promise.resolve({ ...parseFakeReceipt(receipt), quantity: 1, refund: null });
  } catch (error) {
    return Promise.reject(new ApiError('receipt-invalid', String(error)));
  }
}
