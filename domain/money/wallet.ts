import { z } from 'zod';
import { defineCollection } from '../documents';

// Each field is created by the first ledger row that changes it.
const walletSchema = z.object({
  userId: z.string(),
  /** Bought points, for tips only. A refund can make it negative. */
  supportBalance: z.int().default(0),
  /** Tips received, for cash-outs only. */
  receivedBalance: z.int().default(0),
  /** Set, and never cleared, once points from a store's free test purchase reach the wallet. */
  hasTestPoints: z.boolean().default(false),
  /** Refunded purchases whose points may have reached this wallet. They hold its payouts for review. */
  refundedPurchaseIds: z.array(z.string()).default([]),
});
export type Wallet = z.infer<typeof walletSchema>;

/** Keyed by uid. */
export const WALLETS = defineCollection('wallets', walletSchema);

/** Builds the wallet of a user who has no wallet document yet. */
export function buildEmptyWallet(userId: string): Wallet {
  return walletSchema.parse({ userId });
}
