import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { RESEND_INTERVAL_SECONDS } from '@/domain/auth/emailCode';
import { useNow } from '@/shared/time/useNow';

/** Returns the seconds until a code that was sent at `sentAt` can be replaced. */
export function useResendCountdown(sentAt: Date): number {
  const elapsedSeconds = Math.max(0, differenceInSeconds(useNow(1_000), sentAt));
  return Math.max(0, RESEND_INTERVAL_SECONDS - elapsedSeconds);
}
