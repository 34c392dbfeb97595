import { getPeriodRange, getStartYear, type Period } from '@/domain/history/period';
import { formatDate } from '@/shared/i18n/format';
import { i18n } from '@/shared/i18n/i18n';

/** Formats `period` as "March 2027", "2027" or "FY 2026". */
export function formatPeriod(period: Period): string {
  return period.kind === 'month'
    ? formatDate(getPeriodRange(period).firstDate, { year: 'numeric', month: 'long' })
    : formatStartYear(period.kind, getStartYear(period));
}

export function formatStartYear(kind: Period['kind'], year: number): string {
  return i18n.t(kind === 'fiscalYear' ? 'history.fiscalYearLabel' : 'history.yearLabel', { year });
}

export function formatMonthName(month: Period, length: 'long' | 'short' = 'long'): string {
  return formatDate(getPeriodRange(month).firstDate, { month: length });
}

export function formatFullDate(date: string): string {
  return formatDate(date, { year: 'numeric', month: 'long', day: 'numeric' });
}

/** Formats `period` as "1 April 2026 – 31 March 2027". */
export function formatPeriodRange(period: Period): string {
  const { firstDate, lastDate } = getPeriodRange(period);
  return i18n.t('history.dateRange', {
    first: formatFullDate(firstDate),
    last: formatFullDate(lastDate),
  });
}
