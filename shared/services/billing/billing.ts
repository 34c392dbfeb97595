import type { ReceiptInput } from '@/domain/money/purchase';

export interface StoreProduct {
  productId: string;
  /** As the store formats it, with its currency. */
  price: string;
}

export interface StorePurchase extends ReceiptInput {
  storeTxId: string;
  productId: string;
}

/** `pending` waits for a parent's approval or for a payment at a convenience store. */
export type BuyResult =
  ({ status: 'purchased' } & StorePurchase) | { status: 'pending' | 'cancelled' };

/** The app store's billing. docs/payments.md lists what an adapter must do. */
export interface Billing {
  listProducts(): Promise<StoreProduct[]>;
  /** Shows the store's payment sheet. The store signs `accountToken` into the receipt. */
  buy(productId: string, accountToken: string): Promise<BuyResult>;
  /** Tells the store that the purchase was delivered. Repeating it has no effect. */
  finish(storeTxId: string): Promise<void>;
  /** Lists the paid and pending purchases that were not finished, also those of earlier launches. */
  listUnfinishedPurchases(): Promise<StorePurchase[]>;
}
