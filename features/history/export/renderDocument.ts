import { renderSvg } from '@/domain/illustrations/illustration';
import { LOGO } from '@/domain/illustrations/marks';
import { SCENES, type SceneName } from '@/domain/illustrations/scenes';
import { WORDMARK } from '@/domain/illustrations/wordmark';
import { escapeHtml } from '@/domain/text/escapeHtml';
import { i18n } from '@/shared/i18n/i18n';
import type { Figure } from '../services/totalsLabels';
import { REPORT_STYLESHEET } from './reportStylesheet';

interface ReportDocument {
  title: string;
  /** States who is responsible for the content. It is repeated in each page's footer. */
  source: string;
  scene: SceneName;
  /** HTML. */
  sections: string[];
}

/** Returns an HTML document for printing on A4. `title` and `source` must not be user text. */
export function renderDocument({ title, source, scene, sections }: ReportDocument): string {
  return `<!doctype html>
<html lang="${i18n.language}">
<head>
  <meta charset="utf-8">
  <title>${title}</title>
  <style>
    ${REPORT_STYLESHEET}
    @page { @bottom-left { content: "Ichizen · ${source}"; font: 8pt sans-serif; } }
  </style>
</head>
<body>
  <header>
    <div>
      <div class="brand">${renderSvg(LOGO, 20)}${renderSvg(WORDMARK, 58)}</div>
      <h1>${title}</h1>
      <div class="source">${source}</div>
    </div>
    ${renderSvg(SCENES[scene], 150)}
  </header>
  ${sections.join('\n')}
</body>
</html>`;
}

/** Renders a row of labelled values. An empty value leaves a line to fill in by hand. */
export function renderFields(className: 'details' | 'totals', fields: Figure[]): string {
  const items = fields.map(
    ({ label, value }) => `<div><dt>${label}</dt><dd>${escapeHtml(value)}</dd></div>`,
  );
  return `<dl class="${className}">${items.join('')}</dl>`;
}

export interface TableColumn<Row> {
  className: string;
  heading: string;
  /** Returns HTML. */
  renderCell: (row: Row) => string;
  total?: string;
}

export function renderTable<Row>(title: string, columns: TableColumn<Row>[], rows: Row[]): string {
  function renderRow(tag: 'th' | 'td', getContent: (column: TableColumn<Row>) => string): string {
    const cells = columns.map(
      (column) => `<${tag} class="${column.className}">${getContent(column)}</${tag}>`,
    );
    return `<tr>${cells.join('')}</tr>`;
  }

  // The total is not a <tfoot>, which would repeat on every page.
  return `<h2>${title}</h2>
  <table class="list">
    <thead>${renderRow('th', ({ heading }) => heading)}</thead>
    <tbody>
      ${rows.map((row) => renderRow('td', ({ renderCell }) => renderCell(row))).join('\n')}
      ${renderRow('th', ({ total = '' }) => total)}
    </tbody>
  </table>`;
}

/** Renders the box that an organisation fills in and seals by hand. */
export function renderSealBox(title: string): string {
  function renderLines(names: ('name' | 'representative' | 'contact' | 'date')[]): string {
    const fields = names.map((name) => ({
      label: i18n.t(`activityReport.organisation.${name}`),
      value: '',
    }));
    return renderFields('details', fields);
  }

  return `<section class="seal-box">
    <div>
      <h2>${title}</h2>
      ${renderLines(['name', 'representative'])}
      ${renderLines(['contact', 'date'])}
    </div>
    <div class="seal">${i18n.t('activityReport.organisation.seal')}</div>
  </section>`;
}
