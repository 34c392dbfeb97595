import type { Category } from '../posts/categories';
import { getMonthNumber } from '../time/calendar';
import { IDEAS } from './catalog';
import type { Idea } from './idea';

export interface IdeaFilter {
  isInSeason: boolean;
  maxMinutes: number | null;
  isAtHome: boolean;
  isChildFriendly: boolean;
  category: Category | null;
}

export const EMPTY_IDEA_FILTER: IdeaFilter = {
  isInSeason: false,
  maxMinutes: null,
  isAtHome: false,
  isChildFriendly: false,
  category: null,
};

export function isInSeason({ months }: Idea, date: string): boolean {
  return months?.includes(getMonthNumber(date)) ?? true;
}

/**
 * Returns the ideas that meet every condition of `filter`: those for the season of `date` first,
 * those for other seasons last, and the shortest first within each group.
 */
export function filterIdeas(filter: IdeaFilter, date: string): Idea[] {
  function getGroupIndex(idea: Idea): number {
    if (!idea.months) return 1;
    return isInSeason(idea, date) ? 0 : 2;
  }

  return IDEAS.filter(
    (idea) =>
      (!filter.isInSeason || isInSeason(idea, date)) &&
      idea.minutes <= (filter.maxMinutes ?? Infinity) &&
      (!filter.isAtHome || idea.isAtHome) &&
      (!filter.isChildFriendly || idea.isChildFriendly) &&
      (!filter.category || idea.category === filter.category),
  ).sort(
    (first, second) =>
      getGroupIndex(first) - getGroupIndex(second) || first.minutes - second.minutes,
  );
}
