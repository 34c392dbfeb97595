import type { Payout } from '@/domain/money/payout';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import type { TransferResult } from './provider/payoutProvider';

// Longer than any function's timeout, so that two attempts at one payout never overlap.
const RETRY_DELAY_MINUTES = 10;
// Stripe may still execute a request after returning an error 500.
const UNKNOWN_OUTCOME_TIMEOUT_HOURS = 24;

/** A payout without a waiting period is due even if this instance's clock is behind. */
export function isAttemptDue({ nextAttemptAt, createdAt }: Payout, now: Date): boolean {
  return nextAttemptAt !== null && (nextAttemptAt <= now || nextAttemptAt <= createdAt);
}

export function hasUnresolvedAttempt({ unknownOutcomeAt }: Payout, now: Date): boolean {
  return (
    unknownOutcomeAt !== null && now < addHours(unknownOutcomeAt, UNKNOWN_OUTCOME_TIMEOUT_HOURS)
  );
}

export function startAttempt(payout: Payout, now: Date): Payout {
  return {
    ...payout,
    status: 'processing',
    attemptCount: payout.attemptCount + 1,
    nextAttemptAt: addMinutes(now, RETRY_DELAY_MINUTES),
    unknownOutcomeAt: getUnknownOutcomeAt(payout, now),
  };
}

/** Takes a due payout off the schedule until the operator releases it. */
export function holdPayout(payout: Payout, now: Date): Payout {
  return {
    ...payout,
    status: 'requested',
    nextAttemptAt: null,
    unknownOutcomeAt: getUnknownOutcomeAt(payout, now),
  };
}

/** A payout that is due while `processing` had an attempt that crashed. */
function getUnknownOutcomeAt(payout: Payout, now: Date): Date | null {
  return payout.status === 'processing' ? now : payout.unknownOutcomeAt;
}

/**
 * Returns the payout after the attempt that started at `startedAt`. While an earlier attempt may
 * still take effect, it neither fails nor changes its idempotency key: either could pay twice.
 */
export function finishAttempt(payout: Payout, result: TransferResult, startedAt: Date): Payout {
  const requested: Payout = { ...payout, status: 'requested' };
  const isUnresolved = hasUnresolvedAttempt(payout, startedAt);

  switch (result.outcome) {
    case 'transferred':
      return {
        ...payout,
        status: 'paid',
        providerRef: result.transferId,
        paidAt: startedAt,
        nextAttemptAt: null,
      };
    case 'unknown':
      return { ...requested, unknownOutcomeAt: startedAt };
    case 'unavailable':
      return requested;
    case 'underfunded':
      return isUnresolved ? requested : { ...requested, keyIndex: payout.keyIndex + 1 };
    case 'rejected':
      return isUnresolved ? requested : { ...payout, status: 'failed', nextAttemptAt: null };
  }
}
