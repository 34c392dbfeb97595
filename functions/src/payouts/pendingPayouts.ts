import { ApiError } from '@/domain/api/errors';
import { PAYOUTS, PENDING_PAYOUT_STATUSES, type Payout } from '@/domain/money/payout';
import type { Query, Transaction } from 'firebase-admin/firestore';
import { addPayoutRow } from '../ledger/supportRows';
import { getCollection, type Writer } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

export async function assertNoPendingPayout(
  services: ServerServices,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const { empty } = await transaction.get(buildPendingPayoutQuery(services, userId));
  if (!empty) throw new ApiError('payout-pending', `userId (${userId}) has a pending payout`);
}

/** Rejects if Stripe may have made the transfer. It reads and then writes. */
export async function cancelPendingPayout(
  services: ServerServices,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const payout = (await transaction.get(buildPendingPayoutQuery(services, userId))).docs[0]?.data();
  if (!payout) return;
  if (payout.status === 'processing' || payout.unknownOutcomeAt !== null) {
    throw new ApiError('payout-pending', `payout (${payout.id}) has an unknown outcome`);
  }
  savePayoutCancellation(services, transaction, payout);
}

/** Returns the payout's points to its hero. */
export function savePayoutCancellation(
  services: ServerServices,
  writer: Writer,
  payout: Payout,
): void {
  const reference = getCollection(services, PAYOUTS).doc(payout.id);
  writer.update(reference, { status: 'failed', isCancelled: true, nextAttemptAt: null });
  addPayoutRow(services, writer, payout, 'reversal');
}

/** A user has at most one pending payout. */
function buildPendingPayoutQuery(services: ServerServices, userId: string): Query<Payout> {
  return getCollection(services, PAYOUTS)
    .where('userId', '==', userId)
    .where('status', 'in', PENDING_PAYOUT_STATUSES)
    .limit(1);
}
