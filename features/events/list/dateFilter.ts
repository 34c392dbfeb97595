import { getStartDateRange } from '@/domain/events/schedule';
import type { DateRange } from '@/domain/posts/activityDate';
import { getJstDate, getWeekStart, shiftDate } from '@/domain/time/calendar';

export const DATE_PRESETS = ['any', 'today', 'weekend', 'nextWeekend'] as const;

export type DateFilter = (typeof DATE_PRESETS)[number] | { date: string };

export function resolveDateFilter(filter: DateFilter, now: Date): DateRange {
  const today = getJstDate(now);
  if (typeof filter === 'object') return { firstDate: filter.date, lastDate: filter.date };
  if (filter === 'any') return getStartDateRange(now);
  if (filter === 'today') return { firstDate: today, lastDate: today };
  const saturday = shiftDate(getWeekStart(today), filter === 'weekend' ? 5 : 12);
  return { firstDate: saturday, lastDate: shiftDate(saturday, 1) };
}
