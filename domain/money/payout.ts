import { z } from 'zod';
import { defineCollection, idSchema, instantSchema } from '../documents';

export const MIN_PAYOUT_POINTS = 1_000;
export const PLATFORM_FEE_PERCENT = 10;

/** One point is one yen. The fee rounds down, in the hero's favour. */
export function calculateFeeYen(points: number): number {
  return Math.floor((points * PLATFORM_FEE_PERCENT) / 100);
}

export function calculatePayoutYen(points: number): number {
  return points - calculateFeeYen(points);
}

const payoutSchema = z.object({
  id: z.string(),
  /** `null` once the account is deleted. Such a payout is never pending. */
  userId: z.string().nullable(),
  points: z.int(),
  yenAmount: z.int(),
  status: z.enum(['requested', 'processing', 'paid', 'failed']),
  /** The operator, or the deletion of a suspended account, made it fail. */
  isCancelled: z.boolean().default(false),
  /** The id of Stripe's transfer. */
  providerRef: z.string().nullable(),
  createdAt: instantSchema,

  paidAt: instantSchema.nullable().default(null),
  attemptCount: z.int(),
  /** The earliest start of the next attempt. `null` while it awaits a review, and at the end. */
  nextAttemptAt: instantSchema.nullable(),
  /** Part of Stripe's idempotency key. Stripe replays a rejection for as long as the key is the same. */
  keyIndex: z.int(),
  /** When an attempt last ended with no way to tell whether Stripe made the transfer. */
  unknownOutcomeAt: instantSchema.nullable(),
});
export type Payout = z.infer<typeof payoutSchema>;

export const PAYOUTS = defineCollection('payouts', payoutSchema);

export const PENDING_PAYOUT_STATUSES: Payout['status'][] = ['requested', 'processing'];

export function isPayoutPending({ status }: Payout): boolean {
  return PENDING_PAYOUT_STATUSES.includes(status);
}

export function buildNewPayout(
  fields: Pick<Payout, 'id' | 'userId' | 'points' | 'createdAt'>,
): Payout {
  return {
    yenAmount: calculatePayoutYen(fields.points),
    status: 'requested',
    isCancelled: false,
    providerRef: null,
    paidAt: null,
    attemptCount: 0,
    nextAttemptAt: fields.createdAt,
    keyIndex: 0,
    unknownOutcomeAt: null,
    ...fields,
  };
}

export const requestPayoutContract = {
  name: 'requestPayout',
  // `points` is the balance that the hero confirmed, so a tip that arrives meanwhile stays.
  input: z.object({ id: idSchema, points: z.int().min(MIN_PAYOUT_POINTS) }),
  output: payoutSchema.pick({ status: true, yenAmount: true }),
};

export const getTransferDateContract = {
  name: 'getTransferDate',
  input: z.null(),
  // The JST date on which the waiting period of a payout requested now ends.
  output: z.object({ transferDate: z.iso.date() }),
};
