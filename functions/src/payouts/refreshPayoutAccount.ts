import { PAYOUT_ACCOUNTS, refreshPayoutAccountContract } from '@/domain/money/payoutAccount';
import { requireVerifiedUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { fetchDocument } from '../runtime/database';
import { syncPayoutAccount } from './syncPayoutAccount';

/** Returning from onboarding does not prove its completion, and Stripe's webhook can be late. */
export const refreshPayoutAccount = defineCallable({
  contract: refreshPayoutAccountContract,
  checkAccess: requireVerifiedUser,
  dailyLimit: 200,
  handle: async ({ services, caller }) => {
    const account = await fetchDocument(services, PAYOUT_ACCOUNTS, caller.id);
    if (account) await syncPayoutAccount(services, account);
  },
});
