import { daysInWeek } from 'date-fns/constants';
import { listWeekDates } from '../habits/activeDays';
import { isDateInRange } from '../posts/activityDate';
import { getWeekStart, shiftDate } from '../time/calendar';
import { filterCountedActivities, type Activity } from './activity';
import { getPeriodRange, type Period } from './period';

export interface CalendarDay {
  date: string;
  dayOfMonth: number;
  /** `false` for the days that pad the first and last week. */
  isInMonth: boolean;
  activities: Activity[];
}

/** Returns the Monday-start weeks of `month`, with each day's counted activities. */
export function buildCalendarWeeks(month: Period, activities: Activity[]): CalendarDay[][] {
  const range = getPeriodRange(month);
  const countedActivities = filterCountedActivities(activities);

  function buildDay(date: string): CalendarDay {
    return {
      date,
      dayOfMonth: Number(date.slice('YYYY-MM-'.length)),
      isInMonth: isDateInRange(date, range),
      activities: countedActivities.filter(({ activityDate }) => activityDate === date),
    };
  }

  const weeks: CalendarDay[][] = [];
  let monday = getWeekStart(range.firstDate);
  while (monday <= range.lastDate) {
    weeks.push(listWeekDates(monday).map(buildDay));
    monday = shiftDate(monday, daysInWeek);
  }
  return weeks;
}
