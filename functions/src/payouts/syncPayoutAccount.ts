import { PAYOUT_ACCOUNTS, type PayoutAccount } from '@/domain/money/payoutAccount';
import { getCollection, runTransaction } from '../runtime/database';
import { saveChanges } from '../runtime/saveChanges';
import type { ServerServices } from '../runtime/services';
import type { AccountState } from './provider/payoutProvider';

/** Stores the account's current state at Stripe. Of two overlapping calls, the later one decides. */
export async function syncPayoutAccount(
  services: ServerServices,
  { userId, providerAccountId }: PayoutAccount,
): Promise<void> {
  const checkedAt = services.getNow();
  const state = await services.payoutProvider.fetchAccountState(providerAccountId);

  await runTransaction(services, async (transaction) => {
    const reference = getCollection(services, PAYOUT_ACCOUNTS).doc(userId);
    const account = (await transaction.get(reference)).data();
    if (!account || account.checkedAt > checkedAt) return;
    const after = {
      ...account,
      status: getAccountStatus(state, account.wasEnabled),
      isVerifying: state === 'verifying',
      isRejected: state === 'rejected',
      wasEnabled: account.wasEnabled || state === 'active',
      checkedAt,
    };
    saveChanges(transaction, reference, { before: account, after });
  });
}

function getAccountStatus(state: AccountState, wasEnabled: boolean): PayoutAccount['status'] {
  if (state === 'active') return 'enabled';
  return state === 'rejected' || (state === 'incomplete' && wasEnabled) ? 'restricted' : 'pending';
}
