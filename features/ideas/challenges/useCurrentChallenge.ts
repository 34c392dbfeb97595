import { getChallenge, type Challenge } from '@/domain/habits/challenges';
import { getMonthOfDate } from '@/domain/time/calendar';
import { useOwnActivity } from '../today/useOwnActivity';

export function useCurrentChallenge(): Challenge {
  const { today, activeDates } = useOwnActivity();
  return getChallenge(getMonthOfDate(today), activeDates);
}
