import { A4_PAGE } from '@/shared/services/fileSharer/fileSharer';
import { LIGHT_COLORS as COLORS } from '@/shared/theme/tokens';

export const REPORT_STYLESHEET = `
@page {
  size: A4;
  margin: ${A4_PAGE.margin}pt;
  @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; }
}
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  margin: 0;
  color: ${COLORS.text};
  font: 9pt/1.5 -apple-system, Roboto, 'Hiragino Sans', 'Noto Sans CJK JP', sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-bottom: 8pt;
  border-bottom: 2pt solid ${COLORS.primary};
}
h1 { margin: 0; font-size: 20pt; }
h2 { margin: 18pt 0 6pt; font-size: 12pt; break-after: avoid; }
p, dt { color: ${COLORS['text-muted']}; }
dl { display: flex; gap: 10pt; margin: 12pt 0 0; break-inside: avoid; }
dl > div { flex: 1; }
dd { margin: 0; font-size: 10.5pt; font-weight: bold; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr { break-inside: avoid; }
tbody tr:last-child { break-before: avoid; }
th, td { padding: 4pt 5pt; text-align: left; }
.brand, .stamp { color: ${COLORS.primary}; font-size: 11pt; font-weight: bold; }
.stamp { padding: 3pt 10pt; border: 1.5pt solid; border-radius: 5pt; }
.details > div { flex: auto; }
.totals > div { padding: 8pt 12pt; border-radius: 8pt; background: ${COLORS['primary-soft']}; }
.totals dd { font-size: 16pt; }
.signatures dd { height: 22pt; border-bottom: 0.75pt solid ${COLORS['text-muted']}; }
.chart td { padding: 2.5pt 0; }
.chart .label { width: 24%; }
.chart .value { width: 15%; text-align: right; }
.bar { min-width: 2pt; height: 9pt; border-radius: 2pt; }
.activities th { background: ${COLORS['surface-muted']}; white-space: nowrap; }
.activities td { border-bottom: 0.5pt solid ${COLORS.border}; vertical-align: top; }
.date { width: 12%; white-space: nowrap; }
.category, .place { width: 17%; }
.description { white-space: pre-wrap; }
.minutes, .points { width: 10%; text-align: right; }
`;
