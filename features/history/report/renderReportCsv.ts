import { unparse } from 'papaparse';
import { i18n } from '@/shared/i18n/i18n';
import { REPORT_COLUMNS, type ActivityReport } from './activityReport';

// Without it, Japanese Excel reads a CSV as Shift_JIS.
const BYTE_ORDER_MARK = '\ufeff';

// Papa Parse's `escapeFormulae` pattern misses full-width signs and text with a line break.
const FORMULA = /^\s*[=+\-@＝＋－＠]/;
// Excel converts the address `1-2-3` to a date, and `007` to 7.
const NUMBER_OR_DATE = /^[\p{Nd}\s\-－/／:.,%年月日]+$/u;

export function renderReportCsv({ rows }: ActivityReport): string {
  const header = REPORT_COLUMNS.map((column) => i18n.t(`activityReport.columns.${column}`));
  const records = rows
    .map((row) => ({
      ...row,
      description: escapeCell(row.description),
      place: escapeCell(row.place),
    }))
    .map((row) => REPORT_COLUMNS.map((column) => row[column]));
  return BYTE_ORDER_MARK + unparse([header, ...records]);
}

/** Prefixes an apostrophe to `text` if a spreadsheet would not keep it as text. */
function escapeCell(text: string): string {
  return FORMULA.test(text) || NUMBER_OR_DATE.test(text) ? `'${text}` : text;
}
