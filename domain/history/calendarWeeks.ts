import { daysInWeek } from 'date-fns/constants';
import { isDateInRange } from '../posts/activityDate';
import type { Post } from '../posts/post';
import { getWeekStart, shiftDate } from '../time/calendar';
import { filterCountedPosts } from './activityTotals';
import { getPeriodRange, type Period } from './period';

export interface CalendarDay {
  date: string;
  dayOfMonth: number;
  /** `false` for the days that pad the first and last week. */
  isInMonth: boolean;
  posts: Post[];
}

/** Returns the Monday-start weeks of `month`, with each day's counted posts. */
export function buildCalendarWeeks(month: Period, posts: Post[]): CalendarDay[][] {
  const range = getPeriodRange(month);
  const countedPosts = filterCountedPosts(posts);

  function buildDay(date: string): CalendarDay {
    return {
      date,
      dayOfMonth: Number(date.slice('YYYY-MM-'.length)),
      isInMonth: isDateInRange(date, range),
      posts: countedPosts.filter((post) => post.activityDate === date),
    };
  }

  const weeks: CalendarDay[][] = [];
  let monday = getWeekStart(range.firstDate);
  while (monday <= range.lastDate) {
    weeks.push(
      Array.from({ length: daysInWeek }, (_, index) => buildDay(shiftDate(monday, index))),
    );
    monday = shiftDate(monday, daysInWeek);
  }
  return weeks;
}
