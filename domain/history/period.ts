import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import type { DateRange } from '../posts/activityDate';
import { formatLocalDate, getJstDate, getJstMonth } from '../time/calendar';

const MONTHS_PER_YEAR = 12;
const FIRST_FISCAL_MONTH = 4;

export const PERIOD_KINDS = ['month', 'year', 'fiscalYear'] as const;

/** The month, calendar year or Japanese fiscal year that contains `month` (1–12) of `year`. */
export interface Period {
  kind: (typeof PERIOD_KINDS)[number];
  year: number;
  month: number;
}

export function getPeriodAt(instant: Date, kind: Period['kind'] = 'month'): Period {
  const [year, month] = getJstMonth(instant).split('-');
  return { kind, year: Number(year), month: Number(month) };
}

/** Returns the year that names `period`: March 2027 is in fiscal year 2026. */
export function getStartYear({ kind, year, month }: Period): number {
  return kind === 'fiscalYear' && month < FIRST_FISCAL_MONTH ? year - 1 : year;
}

/** Returns the period of the same kind that is `offset` periods later. */
export function shiftPeriod(period: Period, offset: number): Period {
  const day = new Date(period.year, period.month - 1 + offset * countMonths(period));
  return { ...period, year: day.getFullYear(), month: day.getMonth() + 1 };
}

export function hasStarted(period: Period, now: Date): boolean {
  return getPeriodRange(period).firstDate <= getJstDate(now);
}

/**
 * Returns the years that a picker offers, newest first. They include the year before `joinedAt`,
 * which a backdated post can reach.
 */
export function listYears(joinedAt: Date, now: Date): number[] {
  const lastYear = getPeriodAt(now).year;
  const firstYear = getPeriodAt(joinedAt).year - 1;
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => lastYear - index);
}

export function getPeriodRange(period: Period): DateRange {
  const firstDay = getFirstDay(period);
  const lastDay = endOfMonth(addMonths(firstDay, countMonths(period) - 1));
  return { firstDate: formatLocalDate(firstDay), lastDate: formatLocalDate(lastDay) };
}

/** Returns the months of `period`, oldest first. */
export function splitIntoMonths(period: Period): Period[] {
  return Array.from({ length: countMonths(period) }, (_, index) => {
    const day = addMonths(getFirstDay(period), index);
    return { kind: 'month', year: day.getFullYear(), month: day.getMonth() + 1 };
  });
}

function getFirstDay(period: Period): Date {
  const firstMonth = { month: period.month, year: 1, fiscalYear: FIRST_FISCAL_MONTH }[period.kind];
  return new Date(getStartYear(period), firstMonth - 1);
}

function countMonths({ kind }: Period): number {
  return kind === 'month' ? 1 : MONTHS_PER_YEAR;
}
