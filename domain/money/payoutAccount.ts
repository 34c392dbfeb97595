import { z } from 'zod';
import { defineCollection, instantSchema } from '../documents';

const payoutAccountSchema = z.object({
  userId: z.string(),
  providerAccountId: z.string(),
  status: z.enum(['pending', 'enabled', 'restricted']),
  /** Stripe has the hero's details and is checking them. */
  isVerifying: z.boolean(),
  /** Stripe has closed or declined a `restricted` account, which no further details can change. */
  isRejected: z.boolean().default(false),
  /** Missing details mean `pending` until the account is first enabled, and `restricted` after. */
  wasEnabled: z.boolean(),
  checkedAt: instantSchema,
});
export type PayoutAccount = z.infer<typeof payoutAccountSchema>;

/** Keyed by uid. */
export const PAYOUT_ACCOUNTS = defineCollection('payoutAccounts', payoutAccountSchema);

export const createPayoutAccountLinkContract = {
  name: 'createPayoutAccountLink',
  group: 'payoutApi' as const,
  input: z.null(),
  // `url` works once, for a few minutes. Stripe's page ends by opening `returnUrl`.
  output: z.object({ url: z.string(), returnUrl: z.string() }),
};
export type PayoutAccountLink = z.infer<typeof createPayoutAccountLinkContract.output>;

export const refreshPayoutAccountContract = {
  name: 'refreshPayoutAccount',
  group: 'payoutApi' as const,
  input: z.null(),
  output: z.null(),
};
