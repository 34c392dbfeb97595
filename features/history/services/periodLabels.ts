import { getPeriodRange, getStartYear, type Period } from '@/domain/history/period';
import type { DateRange } from '@/domain/posts/activityDate';
import { shiftDate } from '@/domain/time/calendar';
import { formatDate } from '@/shared/i18n/format';
import { i18n } from '@/shared/i18n/i18n';

// The share of a chart's width that four digits need.
const MIN_YEAR_LABEL_FRACTION = 0.1;

/** Formats `period` as "March 2027", "2027" or "Fiscal year 2026". */
export function formatPeriod(period: Period): string {
  if (period.kind === 'month') {
    return formatDate(getPeriodRange(period).firstDate, { year: 'numeric', month: 'long' });
  }
  return i18n.t(`history.${period.kind}Label`, { year: getStartYear(period) });
}

export function formatMonthName(month: Period): string {
  return formatDate(getPeriodRange(month).firstDate, { month: 'long' });
}

export function formatFullDate(date: string): string {
  return formatDate(date, { year: 'numeric', month: 'long', day: 'numeric' });
}

/** Formats `range` as "1 April 2026 – 31 March 2027". */
export function formatFullRange(range: DateRange): string {
  return formatRange(range, formatFullDate);
}

/** Formats `range` as "Apr 2026 – Mar 2027", with the days unless it consists of whole months. */
export function formatShortRange(range: DateRange): string {
  const isWholeMonths = [range.firstDate, shiftDate(range.lastDate, 1)].every((date) =>
    date.endsWith('-01'),
  );
  const day = isWholeMonths ? undefined : 'numeric';
  return formatRange(range, (date) => formatDate(date, { year: 'numeric', month: 'short', day }));
}

function formatRange(range: DateRange, formatEnd: (date: string) => string): string {
  const first = formatEnd(range.firstDate);
  const last = formatEnd(range.lastDate);
  return first === last ? first : i18n.t('history.dateRange', { first, last });
}

/** Returns the labels under a chart of `months`, each with the number of bars that it spans. */
export function buildAxisLabels(
  months: { month: string }[],
  format: 'narrow' | 'short' | 'year',
): { label: string; barCount: number }[] {
  if (format !== 'year') {
    return months.map(({ month }, index) => {
      const name = formatDate(`${month}-01`, { month: format });
      // "10月" is wider than a bar on a phone, so only the first label keeps the unit.
      const hasUnit = format === 'short' || index === 0;
      return { label: hasUnit ? name : name.replace('月', ''), barCount: 1 };
    });
  }
  const years = months.map(({ month }) => month.slice(0, 'YYYY'.length));
  return [...new Set(years)].map((year) => {
    const barCount = years.filter((other) => other === year).length;
    return { label: barCount / years.length < MIN_YEAR_LABEL_FRACTION ? '' : year, barCount };
  });
}
