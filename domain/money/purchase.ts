import { z } from 'zod';
import { defineCollection, instantSchema } from '../documents';
import { WELL_FORMED_TEXT } from '../text/userText';

const MAX_RECEIPT_LENGTH = 20_000;

const storeSchema = z.enum(['appStore', 'googlePlay']);
export type Store = z.infer<typeof storeSchema>;

const purchaseStatusSchema = z.enum(['pending', 'credited', 'refunded']);

const purchaseSchema = z.object({
  /** A hash of `store` and `storeTxId`, which makes the pair unique. */
  id: z.string(),
  /** `null` once the account is deleted. The purchase stays, so that its receipt cannot be reused. */
  userId: z.string().nullable(),
  store: storeSchema,
  storeTxId: z.string(),
  productId: z.string(),
  basePoints: z.int(),
  bonusPoints: z.int(),
  /** Less than the base and bonus points together after a prorated refund. */
  refundedPoints: z.int(),
  status: purchaseStatusSchema,
  createdAt: instantSchema,
});
export type Purchase = z.infer<typeof purchaseSchema>;

export const PURCHASES = defineCollection('purchases', purchaseSchema);

/** Returns the sum of the purchase's ledger rows. */
export function getCreditedPoints(purchase: Purchase): number {
  const { status, basePoints, bonusPoints, refundedPoints } = purchase;
  return status === 'pending' ? 0 : basePoints + bonusPoints - refundedPoints;
}

export const preparePurchaseContract = {
  name: 'preparePurchase',
  input: z.null(),
  // The store signs `accountToken` into the receipt, which binds the receipt to its buyer.
  output: z.object({ accountToken: z.string() }),
};

export const verifyReceiptContract = {
  name: 'verifyReceipt',
  input: z.object({
    store: storeSchema,
    receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH, { abort: true }).regex(WELL_FORMED_TEXT),
  }),
  output: z.object({
    status: z.enum([...purchaseStatusSchema.options, 'cancelled']),
    creditedPoints: z.int(),
  }),
};
export type ReceiptInput = z.infer<typeof verifyReceiptContract.input>;
export type PurchaseOutcome = z.infer<typeof verifyReceiptContract.output>;
