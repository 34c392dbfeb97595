import type { Category } from '../posts/categories';
import { getMonthNumber, getMonthOfDate, shiftMonth } from '../time/calendar';

export const CHALLENGE_DAY_COUNT = 5;

/** From January. `category` chooses only the picture and the tint: a deed of any category counts. */
const THEMES = [
  { name: 'sunrise', category: 'helping' },
  { name: 'snowman', category: 'animals' },
  { name: 'dango', category: 'environment' },
  { name: 'blossom', category: 'traffic' },
  { name: 'carp', category: 'litter' },
  { name: 'hydrangea', category: 'helping' },
  { name: 'windChime', category: 'children' },
  { name: 'fireworks', category: 'community' },
  { name: 'moon', category: 'elderly' },
  { name: 'persimmon', category: 'education' },
  { name: 'maple', category: 'disaster' },
  { name: 'yuzu', category: 'patrol' },
] as const satisfies { name: string; category: Category }[];

export type ChallengeName = (typeof THEMES)[number]['name'];

export interface Challenge {
  /** `YYYY-MM`. */
  month: string;
  name: ChallengeName;
  category: Category;
  /** At most CHALLENGE_DAY_COUNT. */
  dayCount: number;
  isCompleted: boolean;
}

/** `activeDates` come from listActiveDates. */
export function getChallenge(month: string, activeDates: string[]): Challenge {
  const theme = THEMES[getMonthNumber(month) - 1];
  if (!theme) throw new Error(`month (${month}) is not YYYY-MM`);
  const activeDayCount = activeDates.filter((date) => getMonthOfDate(date) === month).length;
  const dayCount = Math.min(activeDayCount, CHALLENGE_DAY_COUNT);
  return { ...theme, month, dayCount, isCompleted: dayCount === CHALLENGE_DAY_COUNT };
}

export function listChallenges(year: number, activeDates: string[]): Challenge[] {
  return THEMES.map((_theme, index) => getChallenge(shiftMonth(`${year}-01`, index), activeDates));
}
