import { calculateEventTotals, type EventResult, type GroupEvent } from '@/domain/events/event';
import { listMonths, type MonthTotals } from '@/domain/history/activityTotals';
import type { DateRange } from '@/domain/posts/activityDate';
import type { Figure } from '@/features/history/services/totalsLabels';
import { formatDuration, formatNumber, joinDetails } from '@/shared/i18n/format';
import { i18n } from '@/shared/i18n/i18n';

export interface HostReportRow extends ReturnType<typeof calculateEventTotals> {
  event: GroupEvent;
  result: EventResult;
}

/** What the screen, the PDF and the CSV show. */
export interface HostReport extends ReturnType<typeof calculateEventTotals> {
  range: DateRange;
  /** Oldest first. */
  rows: HostReportRow[];
  /** Of `totalMinutes`. */
  months: MonthTotals[];
}

/** Names or photo addresses, by event id. */
export type ListsByEvent = Map<string, string[]>;

/** Counts the finished, visible ones of `events`. */
export function buildHostReport(events: GroupEvent[], range: DateRange): HostReport {
  const rows = events
    .flatMap((event) => {
      const { result, status } = event;
      return result && status === 'visible'
        ? { event, result, ...calculateEventTotals(result) }
        : [];
    })
    .sort((first, second) => first.event.startsAt.getTime() - second.event.startsAt.getTime());
  return {
    range,
    rows,
    peopleCount: rows.reduce((sum, row) => sum + row.peopleCount, 0),
    totalMinutes: sumMinutes(rows),
    months: listMonths(range).map((month) => ({
      month,
      minutes: sumMinutes(rows.filter(({ event }) => event.date.startsWith(month))),
      confirmedMinutes: 0,
    })),
  };
}

function sumMinutes(rows: HostReportRow[]): number {
  return rows.reduce((sum, row) => sum + row.totalMinutes, 0);
}

export function formatHostTotals({ rows, peopleCount, totalMinutes }: HostReport): Figure[] {
  return [
    { label: i18n.t('hostReport.events'), value: formatNumber(rows.length) },
    { label: i18n.t('hostReport.people'), value: formatNumber(peopleCount) },
    { label: i18n.t('hostReport.totalTime'), value: formatDuration(totalMinutes) },
  ];
}

/** Formats the sum for each unit, as "40 bags · 12 kg". Units match in any width and case. */
export function formatQuantities(rows: HostReportRow[]): string {
  const sumsByUnit = new Map<string, { amount: number; unit: string }>();
  for (const { amount, unit } of rows.flatMap(({ result }) => result.quantity ?? [])) {
    const key = unit.normalize('NFKC').toLowerCase();
    const sum = sumsByUnit.get(key) ?? { amount: 0, unit };
    sumsByUnit.set(key, { ...sum, amount: sum.amount + amount });
  }
  return joinDetails(...[...sumsByUnit.values()].map((sum) => i18n.t('hostReport.quantity', sum)));
}
