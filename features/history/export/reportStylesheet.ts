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
  word-break: auto-phrase;
  -webkit-text-size-adjust: none;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  border-bottom: 2pt solid ${COLORS.primary};
}
svg { flex: none; }
h1 { margin: 0; font-size: 20pt; line-height: 1.4; }
h2 { margin: 14pt 0 6pt; font-size: 11pt; break-after: avoid; }
p, dt, .source, .axis, .seal { color: ${COLORS['text-muted']}; }
p { margin: 6pt 0 0; font-size: 8pt; }
section, dl, tr { break-inside: avoid; }
dl { display: flex; gap: 12pt; margin: 8pt 0 0; }
dl > div { flex: 1; }
dt { font-size: 8pt; }
dd { margin: 0; min-height: 17pt; font-size: 10.5pt; font-weight: bold; }
.brand { display: flex; align-items: center; gap: 4pt; color: ${COLORS.primary}; }
.details > div { border-bottom: 0.5pt solid ${COLORS['text-muted']}; }
.totals { gap: 8pt; margin-top: 14pt; }
.totals > div { flex: auto; padding: 7pt 12pt; border-radius: 8pt; background: ${COLORS['primary-soft']}; }
.totals dd { font-size: 15pt; }

.months, .axis { display: flex; font-size: 7.5pt; text-align: center; white-space: nowrap; }
.months > div { display: flex; flex: 1; flex-direction: column; align-items: center; justify-content: flex-end; min-width: 0; }
.axis > div { min-width: 0; border-top: 0.75pt solid; border-right: 1.5pt solid white; }
.column { display: flex; align-items: flex-end; width: 72%; max-width: 40pt; overflow: hidden; border-radius: 3pt 3pt 0 0; background: ${COLORS.petal}; }
.column > div { flex: 1; background: ${COLORS.success}; }
.legend { float: right; color: ${COLORS.success}; font-size: 8pt; font-weight: normal; }

.categories { display: grid; grid-template-columns: 1fr 1fr; gap: 4pt 20pt; }
.categories > div { display: flex; align-items: center; gap: 6pt; }
.categories > div > div { flex: 1; }
.categories span { float: right; }
.bar { min-width: 2pt; height: 4pt; border-radius: 2pt; }

.seal-box { display: flex; align-items: center; gap: 14pt; margin-top: 16pt; padding: 9pt 12pt 12pt; border: 0.75pt solid; border-radius: 8pt; }
.seal-box > :first-child { flex: 1; }
.seal-box h2 { margin: 0; }
.seal-box dl { margin-top: 4pt; }
.seal { display: flex; align-items: center; justify-content: center; width: 76pt; height: 76pt; border: 0.5pt dashed; }

.list { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 8.5pt; }
.list th, .list td { padding: 4pt 5pt; text-align: left; }
.list th { background: ${COLORS['surface-muted']}; overflow-wrap: normal; }
.list td { border-bottom: 0.5pt solid ${COLORS.border}; vertical-align: top; }
.list tbody tr:last-child { break-before: avoid; }
.list .date { width: 12%; white-space: nowrap; }
.list .category { width: 15%; }
.list .place { width: 16%; }
.list .description { white-space: pre-wrap; }
.list .duration { width: 14%; text-align: right; }
.list .number { width: 10%; text-align: right; }
.list img { float: right; width: 56pt; height: 42pt; margin-left: 6pt; border-radius: 3pt; object-fit: cover; }
.confirmed { color: ${COLORS.success}; font-size: 8pt; font-weight: bold; }
.note { color: ${COLORS['text-muted']}; font-size: 8pt; }
.photos { display: grid; grid-template-columns: repeat(3, 1fr); gap: 6pt; margin-bottom: 4pt; }
.photos figure { margin: 0; }
.photos img { width: 100%; height: 122pt; border-radius: 5pt; object-fit: cover; }
`;
