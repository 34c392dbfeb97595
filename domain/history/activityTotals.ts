import type { DateRange } from '../posts/activityDate';
import { CATEGORIES, type Category } from '../posts/categories';
import { getMonthOfDate, shiftMonth } from '../time/calendar';
import { filterCountedActivities, type Activity } from './activity';

export interface ActivityTotals extends Pick<Activity, 'minutes' | 'confirmedMinutes' | 'points'> {
  activityCount: number;
}

export interface CategoryTotals extends ActivityTotals {
  category: Category;
  /** `minutes` relative to the largest category's, from 0 to 1. */
  barFraction: number;
}

export interface MonthTotals extends Pick<Activity, 'minutes' | 'confirmedMinutes'> {
  /** `YYYY-MM`. */
  month: string;
}

export function sumActivities(activities: Activity[]): ActivityTotals {
  const totals = { activityCount: 0, minutes: 0, confirmedMinutes: 0, points: 0 };
  for (const activity of filterCountedActivities(activities)) {
    totals.activityCount += 1;
    totals.minutes += activity.minutes;
    totals.confirmedMinutes += activity.confirmedMinutes;
    totals.points += activity.points;
  }
  return totals;
}

/** Returns the categories that have a counted activity, most minutes first. */
export function sumByCategory(activities: Activity[]): CategoryTotals[] {
  const rows = CATEGORIES.map((category) => ({
    category,
    ...sumActivities(activities.filter((activity) => activity.category === category)),
  }));
  const maxMinutes = Math.max(...rows.map((row) => row.minutes));
  return rows
    .filter((row) => row.activityCount > 0)
    .map((row) => ({ ...row, barFraction: row.minutes / maxMinutes }))
    .sort((first, second) => second.minutes - first.minutes);
}

/** Returns every month that `range` touches, oldest first. */
export function sumByMonth(activities: Activity[], range: DateRange): MonthTotals[] {
  return listMonths(range).map((month) => ({
    month,
    ...sumActivities(activities.filter(({ activityDate }) => activityDate.startsWith(month))),
  }));
}

export function listMonths({ firstDate, lastDate }: DateRange): string[] {
  const months = [];
  for (let month = getMonthOfDate(firstDate); month <= lastDate; month = shiftMonth(month, 1)) {
    months.push(month);
  }
  return months;
}
