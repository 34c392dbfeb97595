import type { Payout } from '@/domain/money/payout';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import type { TransferResult } from './provider/payoutProvider';

// Longer than any function's timeout, so that two attempts at one payout never overlap.
const RETRY_DELAY_MINUTES = 10;
// Stripe may still execute a request after returning an error 500.
const UNKNOWN_OUTCOME_TIMEOUT_HOURS = 24;

export function isAttemptDue({ attemptCount, nextAttemptAt }: Payout, now: Date): boolean {
  return nextAttemptAt !== null && (attemptCount === 0 || nextAttemptAt <= now);
}

export function startAttempt(payout: Payout, now: Date): Payout {
  const hasCrashed = payout.status === 'processing';
  return {
    ...payout,
    status: 'processing',
    attemptCount: payout.attemptCount + 1,
    nextAttemptAt: addMinutes(now, RETRY_DELAY_MINUTES),
    unknownOutcomeAt: hasCrashed ? now : payout.unknownOutcomeAt,
  };
}

/**
 * Returns the payout after the attempt that started at `startedAt`. While an earlier attempt may
 * still take effect, it neither fails nor changes its idempotency key: either could pay twice.
 */
export function finishAttempt(payout: Payout, result: TransferResult, startedAt: Date): Payout {
  const requested: Payout = { ...payout, status: 'requested' };
  const hasUnresolvedAttempt =
    payout.unknownOutcomeAt !== null &&
    startedAt < addHours(payout.unknownOutcomeAt, UNKNOWN_OUTCOME_TIMEOUT_HOURS);

  switch (result.outcome) {
    case 'transferred':
      return { ...payout, status: 'paid', providerRef: result.transferId, nextAttemptAt: null };
    case 'unknown':
      return { ...requested, unknownOutcomeAt: startedAt };
    case 'unavailable':
      return requested;
    case 'underfunded':
      return hasUnresolvedAttempt ? requested : { ...requested, keyIndex: payout.keyIndex + 1 };
    case 'rejected':
      return hasUnresolvedAttempt
        ? requested
        : { ...payout, status: 'failed', nextAttemptAt: null };
  }
}
