import type { ApiError, ErrorCode } from '@/domain/api/errors';
import type { Backoff } from './outboxStore';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'offline',
  'unreachable',
  'internal',
  'rate-limited',
  'provider-unavailable',
  'unauthenticated',
  'photo-missing',
  'storage-failed',
];

/** Any other error is a rejection, which the same request would receive again. */
export function isTransientError(error: ApiError): boolean {
  return TRANSIENT_ERROR_CODES.includes(error.code);
}

/** Doubles the delay with each failure. */
export function extendBackoff(previous: Backoff | undefined, error: ApiError): Backoff {
  const previousCount = previous?.failureCount ?? 0;
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** previousCount, MAX_RETRY_DELAY_MS);
  return { error, failureCount: previousCount + 1, retryAt: Date.now() + delayMs };
}
