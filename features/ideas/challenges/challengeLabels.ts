import { CHALLENGE_DAY_COUNT, type Challenge } from '@/domain/habits/challenges';
import { formatDate } from '@/shared/i18n/format';
import { i18n } from '@/shared/i18n/i18n';

export function formatChallengeMonth(
  { month }: Challenge,
  length: 'long' | 'short' = 'long',
): string {
  return formatDate(`${month}-01`, { month: length });
}

/** Formats `challenge` as "March challenge". */
export function formatChallengeName(challenge: Challenge): string {
  return i18n.t('challenges.label', { month: formatChallengeMonth(challenge) });
}

/** Formats `challenge` as "4 of 5 days", or "Stamp earned". */
export function formatChallengeProgress({ dayCount, isCompleted }: Challenge): string {
  return isCompleted
    ? i18n.t('challenges.completed')
    : i18n.t('challenges.progress', { dayCount, count: CHALLENGE_DAY_COUNT });
}
