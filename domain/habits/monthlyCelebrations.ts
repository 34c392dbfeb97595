import { getMonthOfDate, shiftMonth } from '../time/calendar';
import { getChallenge, type Challenge } from './challenges';

export interface MonthlyCelebration {
  /** Stored with the account's shown celebrations. */
  id: string;
  type: 'stamp' | 'recap';
  challenge: Challenge;
}

/**
 * Returns what is due on `today`, shown or not: this month's stamp, last month's, which a backdated
 * post can complete, and the recap of last month if it has a deed.
 */
export function listMonthlyCelebrations(
  today: string,
  activeDates: string[],
): MonthlyCelebration[] {
  const current = getChallenge(getMonthOfDate(today), activeDates);
  const previous = getChallenge(shiftMonth(current.month, -1), activeDates);
  const stamps = [current, previous]
    .filter(({ isCompleted }) => isCompleted)
    .map((challenge) => buildCelebration('stamp', challenge));
  return previous.dayCount > 0 ? [...stamps, buildCelebration('recap', previous)] : stamps;
}

function buildCelebration(
  type: MonthlyCelebration['type'],
  challenge: Challenge,
): MonthlyCelebration {
  return { id: `${type}-${challenge.month}`, type, challenge };
}
