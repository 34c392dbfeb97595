import { parse } from 'papaparse';
import { i18n } from '@/shared/i18n/i18n';
import { buildActivityReport } from './activityReport';
import { renderReportCsv } from './renderReportCsv';
import { renderReportHtml } from './renderReportHtml';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));

const FISCAL_YEAR = { kind: 'fiscalYear', year: 2026, month: 4 };
const POST = {
  status: 'visible',
  category: 'patrol',
  text: 'Night round',
  place: null,
  minutes: 60,
  pointsAwarded: 16,
  activityDate: '2026-12-31',
};

afterEach(() => i18n.changeLanguage('en'));

function buildReport(...overrides) {
  return buildActivityReport(
    FISCAL_YEAR,
    overrides.map((fields) => ({ ...POST, ...fields })),
  );
}

function parseCsv(...overrides) {
  return parse(renderReportCsv(buildReport(...overrides)), { header: true }).data;
}

function renderHtml(fields, displayName = 'Haruka') {
  return renderReportHtml(buildReport(fields), { displayName, issueDate: '2027-04-02' });
}

describe('buildActivityReport', () => {
  test('lists the oldest activity first', () => {
    const { rows } = buildReport({ activityDate: '2027-01-01' }, { activityDate: '2026-12-31' });

    expect(rows.map((row) => row.date)).toEqual(['2026-12-31', '2027-01-01']);
  });

  test('omits a hidden post', () => {
    expect(buildReport({ status: 'hidden' }).rows).toEqual([]);
  });
});

describe('renderReportCsv', () => {
  test('writes a byte order mark, Japanese headings and CRLF for Japanese Excel', async () => {
    await i18n.changeLanguage('ja');

    const csv = renderReportCsv(
      buildReport({ text: '𠮷田さんと夜回り', place: { label: '本町' } }),
    );

    expect(csv).toBe(
      '\ufeff活動日,カテゴリー,活動内容,場所,時間（分）,ポイント\r\n' +
        '2026-12-31,防犯パトロール,𠮷田さんと夜回り,本町,60,16',
    );
  });

  test.each(['Cans, bottles', 'She said "thanks"', 'First\nSecond', '<b>Bold</b>', '3 bags'])(
    'keeps the description %j in one cell',
    (text) => {
      expect(parseCsv({ text })).toMatchObject([{ Description: text, Minutes: '60' }]);
    },
  );

  test.each(['=1+1', '=SUM(A1)\nSecond', '+1', '-1+2', '@SUM(A1)', '＝1+1', '1-2-3', '007'])(
    'marks %j as text',
    (text) => {
      expect(parseCsv({ text, place: { label: text } })).toMatchObject([
        { Description: `'${text}`, Place: `'${text}` },
      ]);
    },
  );
});

describe('renderReportHtml', () => {
  test.each(['Self-reported', 'Haruka', '1 April 2026 – 31 March 2027', 'Crime-prevention patrol'])(
    'states %j',
    (expected) => {
      expect(renderHtml({})).toContain(`>${expected}<`);
    },
  );

  test.each([
    ['Cans, bottles\n=1+1', 'Cans, bottles\n=1+1'],
    ['<b>"Bold"</b>', '&#60;b&#62;&#34;Bold&#34;&#60;/b&#62;'],
    ['&lt;', '&#38;lt;'],
  ])('writes the description %j as text', (text, expected) => {
    expect(renderHtml({ text })).toContain(`<td class="description">${expected}</td>`);
  });

  test('creates no element from a display name or a place', () => {
    expect(renderHtml({ place: { label: '<img src=x>' } }, '<img src=y>')).not.toContain('<img');
  });
});
