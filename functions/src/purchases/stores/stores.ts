/** A store's latest decision about refunding one transaction. */
export interface StoreRefund {
  storeTxId: string;
  /** 1 for a full refund, and 0 for a refund that the store has reversed. */
  fraction: number;
  decidedAt: Date;
}

/** What a store confirms about a receipt. Nothing in it comes from the client. */
export interface StoreTransaction {
  storeTxId: string;
  productId: string;
  quantity: number;
  accountToken: string | undefined;
  state: 'paid' | 'pending' | 'cancelled';
  /** A sandbox or licence-tester purchase, for which nobody paid. */
  isTest: boolean;
  refund: StoreRefund | null;
}

export interface ReceiptVerifier {
  /** Rejects with `receipt-invalid`, or with `provider-unavailable` if a retry may succeed. */
  verifyReceipt(receipt: string): Promise<StoreTransaction>;
}

export interface AppStore extends ReceiptVerifier {
  /** Resolves to `null` for a genuine notification that is not about a refund. */
  parseRefundNotification(signedPayload: string): Promise<StoreRefund | null>;
}

/** A purchase token is both the receipt and the `storeTxId`. */
export interface GooglePlay extends ReceiptVerifier {
  consumePurchase(transaction: StoreTransaction): Promise<void>;
  /** Lists the refunds of the last 30 days. */
  listRefunds(): Promise<StoreRefund[]>;
}

export interface Stores {
  appStore: AppStore;
  googlePlay: GooglePlay;
  /** The users whose test purchases are credited: the stores' review accounts. */
  reviewerIds: string[];
}
