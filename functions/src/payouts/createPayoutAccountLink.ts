import {
  createPayoutAccountLinkContract,
  PAYOUT_ACCOUNTS,
  type PayoutAccount,
} from '@/domain/money/payoutAccount';
import { requireActiveWallet } from '../ledger/wallets';
import { requireVerifiedUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { fetchDocument, getCollection, runTransaction } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

/** Links to Stripe's onboarding, or to its dashboard once the account is enabled. */
export const createPayoutAccountLink = defineCallable({
  contract: createPayoutAccountLinkContract,
  checkAccess: requireVerifiedUser,
  dailyLimit: 50,
  handle: async ({ services, caller }) => {
    const { providerAccountId, status } =
      (await fetchDocument(services, PAYOUT_ACCOUNTS, caller.id)) ??
      (await createPayoutAccount(services, caller.id));
    const page = status === 'enabled' ? 'dashboard' : 'onboarding';
    return services.payoutProvider.createAccountLink(providerAccountId, page);
  },
});

async function createPayoutAccount(
  services: ServerServices,
  userId: string,
): Promise<PayoutAccount> {
  const { email } = await services.auth.getUser(userId);
  const newAccount: PayoutAccount = {
    userId,
    providerAccountId: await services.payoutProvider.createAccount({ userId, email }),
    status: 'pending',
    isVerifying: false,
    isRejected: false,
    wasEnabled: false,
    checkedAt: services.getNow(),
  };

  return runTransaction(services, async (transaction) => {
    await requireActiveWallet(services, transaction, userId);
    const reference = getCollection(services, PAYOUT_ACCOUNTS).doc(userId);
    const existingAccount = (await transaction.get(reference)).data();
    if (!existingAccount) transaction.create(reference, newAccount);
    return existingAccount ?? newAccount;
  });
}
