import { idSchema } from '@/domain/documents';
import { PAYOUTS, PENDING_PAYOUT_STATUSES, type Payout } from '@/domain/money/payout';
import { PURCHASES } from '@/domain/money/purchase';
import { WALLETS } from '@/domain/money/wallet';
import { getJstDate } from '@/domain/time/calendar';
import { hasUnresolvedAttempt } from '../payouts/payoutTransitions';
import { savePayoutCancellation } from '../payouts/pendingPayouts';
import { fetchDocument, getCollection, runTransaction } from '../runtime/database';
import { parseOrReport } from '../runtime/parseOrReport';
import type { ServerServices } from '../runtime/services';

export async function listPayouts(services: ServerServices): Promise<string> {
  const { docs } = await getCollection(services, PAYOUTS)
    .where('status', 'in', PENDING_PAYOUT_STATUSES)
    .get();
  const lines = await Promise.all(
    docs.map(async (snapshot) => {
      const payout = parseOrReport(snapshot);
      return payout ? describePayout(services, payout) : `${snapshot.id}  unreadable`;
    }),
  );
  return [`Pending payouts (${docs.length}):`, ...lines].join('\n');
}

/** Ends the review of the payout's hero. It does not shorten the waiting period. */
export async function releasePayout(services: ServerServices, operands: string[]): Promise<string> {
  const reference = getCollection(services, PAYOUTS).doc(parsePayoutId(operands));

  return runTransaction(services, async (transaction) => {
    const { userId, nextAttemptAt } = requireRequested((await transaction.get(reference)).data());
    const transferAt = nextAttemptAt ?? services.getNow();
    transaction.update(reference, { nextAttemptAt: transferAt });
    transaction.update(getCollection(services, WALLETS).doc(userId), { refundedPurchaseIds: [] });
    return `Payout ${reference.id} is released, and is due on ${getJstDate(transferAt)}.`;
  });
}

/** Returns the points to the hero. A review stays, so their next payout waits too. */
export async function cancelPayout(services: ServerServices, operands: string[]): Promise<string> {
  const reference = getCollection(services, PAYOUTS).doc(parsePayoutId(operands));

  return runTransaction(services, async (transaction) => {
    const payout = requireRequested((await transaction.get(reference)).data());
    await assertNotTransferred(services, payout);
    savePayoutCancellation(services, transaction, payout);
    return `Payout ${payout.id} is cancelled, and its ${payout.points} points are returned.`;
  });
}

async function describePayout(services: ServerServices, payout: Payout): Promise<string> {
  const { id, userId, yenAmount, status, nextAttemptAt } = payout;
  const summary = `${id}  ¥${yenAmount}  hero ${userId}  ${status}`;
  const wallet = userId === null ? undefined : await fetchDocument(services, WALLETS, userId);
  const refunds = await Promise.all(
    (wallet?.refundedPurchaseIds ?? []).map((purchaseId) => describeRefund(services, purchaseId)),
  );
  return refunds.length === 0 && nextAttemptAt
    ? `${summary}  due ${getJstDate(nextAttemptAt)}`
    : [`${summary}  needs review`, ...refunds].join('\n');
}

async function describeRefund(services: ServerServices, purchaseId: string): Promise<string> {
  const purchase = await fetchDocument(services, PURCHASES, purchaseId);
  const buyer = purchase?.userId ?? 'a deleted account';
  return `  ${purchase?.refundedPoints} points refunded to ${buyer} (purchase ${purchaseId})`;
}

function parsePayoutId(operands: string[]): string {
  const payoutId = idSchema.safeParse(operands.join(' ').trim()).data;
  if (payoutId === undefined) throw new Error('expected 1 payout id');
  return payoutId;
}

function requireRequested(payout: Payout | undefined): Payout & { userId: string } {
  if (!payout) throw new Error('the payout id matches no payout');
  if (payout.status !== 'requested' || payout.userId === null) {
    throw new Error(`status (${payout.status}) of payout (${payout.id}) is not requested`);
  }
  return { ...payout, userId: payout.userId };
}

async function assertNotTransferred(services: ServerServices, payout: Payout): Promise<void> {
  if (payout.unknownOutcomeAt === null) return;
  if (hasUnresolvedAttempt(payout, services.getNow())) {
    throw new Error(`an attempt at payout (${payout.id}) may still take effect at Stripe`);
  }
  const transferId = await services.payoutProvider.findTransferId(payout.id);
  if (transferId) throw new Error(`payout (${payout.id}) already has transfer (${transferId})`);
}
