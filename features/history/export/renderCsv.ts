import { unparse } from 'papaparse';

// Without it, Japanese Excel reads a CSV as Shift_JIS.
const BYTE_ORDER_MARK = '\ufeff';

// Papa Parse's `escapeFormulae` pattern misses full-width signs and text with a line break.
const FORMULA = /^\s*[=+\-@＝＋－＠]/;
// Excel converts the address `1-2-3` to a date, and `007` to 7.
const NUMBER_OR_DATE = /^[\p{Nd}\s\-－/／:.,%年月日]+$/u;

export interface CsvColumn<Row> {
  heading: string;
  getValue: (row: Row) => string | number;
  /** Lets a spreadsheet convert the values. Any other string stays text. */
  isDate?: boolean;
}

/** Returns one plain table: a row of headings, then `rows`. */
export function renderCsv<Row>(columns: CsvColumn<Row>[], rows: Row[]): string {
  const records = rows.map((row) =>
    columns.map(({ getValue, isDate }) => {
      const value = getValue(row);
      return typeof value === 'number' || isDate ? value : escapeCell(value);
    }),
  );
  return BYTE_ORDER_MARK + unparse([columns.map(({ heading }) => heading), ...records]);
}

/** Prefixes an apostrophe to `text` if a spreadsheet would not keep it as text. */
function escapeCell(text: string): string {
  return FORMULA.test(text) || NUMBER_OR_DATE.test(text) ? `'${text}` : text;
}
