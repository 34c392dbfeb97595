import { ApiError } from '@/domain/api/errors';
import { PAYOUTS, type Payout } from '@/domain/money/payout';
import { PAYOUT_ACCOUNTS } from '@/domain/money/payoutAccount';
import { WALLETS } from '@/domain/money/wallet';
import { USERS } from '@/domain/users/user';
import type { Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { addPayoutRow } from '../ledger/supportRows';
import { fetchDocument, getCollection, readDocument, runTransaction } from '../runtime/database';
import { saveChanges } from '../runtime/saveChanges';
import type { ServerServices } from '../runtime/services';
import { finishAttempt, holdPayout, isAttemptDue, startAttempt } from './payoutTransitions';
import type { TransferResult } from './provider/payoutProvider';

/** Makes one attempt at a payout's transfer, if one is due. It is safe to call at any time. */
export async function processPayout(services: ServerServices, payoutId: string): Promise<void> {
  const reference = getCollection(services, PAYOUTS).doc(payoutId);
  const startedAt = services.getNow();

  const payout = await runTransaction(services, async (transaction) => {
    const storedPayout = (await transaction.get(reference)).data();
    if (!storedPayout || !isAttemptDue(storedPayout, startedAt)) return null;
    if (await isUnderReview(services, transaction, storedPayout)) {
      saveChanges(transaction, reference, {
        before: storedPayout,
        after: holdPayout(storedPayout, startedAt),
      });
      return null;
    }
    const startedPayout = startAttempt(storedPayout, startedAt);
    saveChanges(transaction, reference, { before: storedPayout, after: startedPayout });
    return startedPayout;
  });
  if (!payout) return;

  const result = await attemptTransfer(services, payout).catch((error: unknown): TransferResult => {
    if (error instanceof ApiError) return { outcome: 'unavailable', message: error.message };
    throw error;
  });
  if (result.outcome !== 'transferred') {
    logger.error(`payout (${payoutId}) ended with outcome (${result.outcome}): ${result.message}`);
  }

  await runTransaction(services, async (transaction) => {
    const storedPayout = (await transaction.get(reference)).data();
    const isCurrentAttempt =
      storedPayout?.status === 'processing' && storedPayout.attemptCount === payout.attemptCount;
    if (!isCurrentAttempt) return;
    const finishedPayout = finishAttempt(payout, result, startedAt);
    saveChanges(transaction, reference, { before: storedPayout, after: finishedPayout });
    if (finishedPayout.status === 'failed') addPayoutRow(services, transaction, payout, 'reversal');
  });
}

async function isUnderReview(
  services: ServerServices,
  transaction: Transaction,
  { userId }: Payout,
): Promise<boolean> {
  const wallet =
    userId === null ? undefined : await readDocument(services, transaction, WALLETS, userId);
  return wallet !== undefined && wallet.refundedPurchaseIds.length > 0;
}

async function attemptTransfer(services: ServerServices, payout: Payout): Promise<TransferResult> {
  const { id, userId, yenAmount, attemptCount, keyIndex } = payout;
  // Stripe expires an idempotency key after 24 hours, so the key alone cannot prevent a duplicate.
  const transferId = attemptCount > 1 && (await services.payoutProvider.findTransferId(id));
  if (transferId) return { outcome: 'transferred', transferId };

  const providerAccountId = userId && (await findDestination(services, userId));
  if (!providerAccountId) {
    return { outcome: 'rejected', message: `userId (${userId}) is not an active user` };
  }
  return services.payoutProvider.createTransfer({
    payoutId: id,
    providerAccountId,
    yenAmount,
    idempotencyKey: `payout_${id}_${keyIndex}`,
  });
}

/** A suspended user has no destination, so that the points return to their frozen balance. */
async function findDestination(
  services: ServerServices,
  userId: string,
): Promise<string | undefined> {
  const [user, account] = await Promise.all([
    fetchDocument(services, USERS, userId),
    fetchDocument(services, PAYOUT_ACCOUNTS, userId),
  ]);
  return user?.status === 'active' ? account?.providerAccountId : undefined;
}
