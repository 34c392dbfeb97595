import { ApiError } from '@/domain/api/errors';
import { buildNewPayout, PAYOUTS, requestPayoutContract } from '@/domain/money/payout';
import { PAYOUT_ACCOUNTS } from '@/domain/money/payoutAccount';
import type { Wallet } from '@/domain/money/wallet';
import { addPayoutRow } from '../ledger/supportRows';
import { isReviewerWallet, requireActiveWallet } from '../ledger/wallets';
import { requireVerifiedUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { fetchDocument, getCollection, runTransaction } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { calculateTransferAt } from './payoutDelay';
import { assertNoPendingPayout } from './pendingPayouts';

/** Debits the points and stores the payout as `requested`. Its transfer follows the waiting period. */
export const requestPayout = defineCallable({
  contract: requestPayoutContract,
  checkAccess: requireVerifiedUser,
  dailyLimit: 20,
  handle: ({ services, caller: { id: userId }, input: { id, points }, markAsRetry }) =>
    runTransaction(services, async (transaction) => {
      const reference = getCollection(services, PAYOUTS).doc(id);
      const existingPayout = (await transaction.get(reference)).data();
      if (existingPayout?.userId === userId && existingPayout.points === points) {
        markAsRetry();
        return { status: existingPayout.status, yenAmount: existingPayout.yenAmount };
      }
      if (existingPayout) throw new ApiError('id-conflict', `id (${id}) belongs to another payout`);

      const wallet = await requireActiveWallet(services, transaction, userId);
      await assertNoPendingPayout(services, transaction, userId);
      await assertPayable(services, wallet, points);

      const payout = buildNewPayout({ id, userId, points, createdAt: services.getNow() });
      transaction.create(reference, {
        ...payout,
        nextAttemptAt: calculateTransferAt(services, payout.createdAt),
      });
      addPayoutRow(services, transaction, payout, 'cashout');
      return { status: payout.status, yenAmount: payout.yenAmount };
    }),
});

async function assertPayable(
  services: ServerServices,
  wallet: Wallet,
  points: number,
): Promise<void> {
  const { userId, receivedBalance } = wallet;
  if (isReviewerWallet(services, wallet)) {
    throw new ApiError('reviewer-restricted', `userId (${userId}) is a reviewer`);
  }
  if (points > receivedBalance) {
    throw new ApiError(
      'insufficient-balance',
      `points (${points}) exceeds receivedBalance (${receivedBalance})`,
    );
  }
  const account = await fetchDocument(services, PAYOUT_ACCOUNTS, userId);
  if (account?.status !== 'enabled') {
    throw new ApiError(
      'payout-account-required',
      `payout account status (${account?.status}) is not enabled`,
    );
  }
}
