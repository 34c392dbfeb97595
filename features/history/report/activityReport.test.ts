import { parse } from 'papaparse';
import { i18n } from '@/shared/i18n/i18n';
import { buildActivityReport, DEFAULT_REPORT_OPTIONS } from './activityReport';
import { renderReportCsv } from './renderReportCsv';
import { renderReportHtml } from './renderReportHtml';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));

const RANGE = { firstDate: '2026-04-01', lastDate: '2027-03-31' };
const POST = {
  id: 'post',
  status: 'visible',
  audience: 'public',
  eventId: null,
  category: 'patrol',
  text: 'Night round',
  place: null,
  minutes: 90,
  pointsAwarded: 19,
  activityDate: '2026-12-31',
};
const PRIVATE_FIELDS = { status: 'private', audience: 'private' };
const CONFIRMATION = {
  eventId: 'watch',
  eventTitle: 'Fire watch',
  hostName: 'Takeshi',
  groupName: 'Honmachi Association',
  category: 'patrol',
  place: { label: 'Honmachi' },
  minutes: 120,
  activityDate: '2026-12-31',
};

afterEach(() => i18n.changeLanguage('en'));

function buildReport({ posts = [{}], confirmations = [], ...options } = {}) {
  return buildActivityReport(
    posts.map((fields) => ({ ...POST, ...fields })),
    confirmations,
    { ...DEFAULT_REPORT_OPTIONS, range: RANGE, ...options },
  );
}

function parseCsv(input) {
  return parse(renderReportCsv(buildReport(input)), { header: true }).data;
}

function renderHtml(input, details) {
  return renderReportHtml(buildReport(input), {
    fullName: 'Haruka Sato',
    affiliation: 'Shonan High School',
    issueDate: '2027-04-02',
    photoUris: new Map(),
    ...details,
  });
}

describe('buildActivityReport', () => {
  test('lists the oldest activity first', () => {
    const posts = [{ activityDate: '2027-01-01' }, { activityDate: '2026-12-31' }];

    expect(buildReport({ posts }).activities).toMatchObject([posts[1], posts[0]]);
  });

  test.each([
    ['omits a hidden post', { posts: [{ status: 'hidden' }], hasPrivatePosts: true }, 0],
    ['omits a private post by default', { posts: [PRIVATE_FIELDS] }, 0],
    ['lists a private post on request', { posts: [PRIVATE_FIELDS], hasPrivatePosts: true }, 1],
    ['omits an unselected category', { categories: ['litter'] }, 0],
    ['lists a selected category', { categories: ['litter', 'patrol'] }, 1],
  ])('%s', (_name, input, activityCount) => {
    expect(buildReport(input).activities).toHaveLength(activityCount);
  });

  test("keeps an omitted private post's confirmed time, without its text", () => {
    const posts = [{ ...PRIVATE_FIELDS, eventId: 'watch' }];

    const { activities } = buildReport({ posts, confirmations: [CONFIRMATION] });

    expect(activities).toMatchObject([{ text: 'Fire watch', minutes: 120, post: null }]);
  });
});

describe('renderReportCsv', () => {
  test('writes a byte order mark, Japanese headings and CRLF for Japanese Excel', async () => {
    await i18n.changeLanguage('ja');

    const csv = renderReportCsv(
      buildReport({ posts: [{ text: '𠮷田さんと夜回り', place: { label: '本町' } }] }),
    );

    expect(csv).toBe(
      '\ufeff活動日,カテゴリー,活動内容,場所,時間（分）,時間数,確認済み時間数,イベント,確認した主催者\r\n' +
        '2026-12-31,防犯パトロール,𠮷田さんと夜回り,本町,90,1.5,0,,',
    );
  });

  test('adds points on request', () => {
    expect(parseCsv({ hasPoints: true })).toMatchObject([{ Points: '19' }]);
  });

  test('names the event and the host of confirmed time', () => {
    expect(parseCsv({ posts: [], confirmations: [CONFIRMATION] })).toMatchObject([
      {
        'Confirmed hours': '2',
        Event: 'Fire watch',
        'Confirmed by': 'Takeshi (Honmachi Association)',
      },
    ]);
  });

  test.each(['Cans, bottles', 'She said "thanks"', 'First\nSecond', '<b>Bold</b>', '3 bags'])(
    'keeps the description %j in one cell',
    (text) => {
      expect(parseCsv({ posts: [{ text }] })).toMatchObject([{ Description: text, Minutes: '90' }]);
    },
  );

  test.each(['=1+1', '=SUM(A1)\nSecond', '+1', '-1+2', '@SUM(A1)', '＝1+1', '1-2-3', '007'])(
    'marks %j as text',
    (text) => {
      expect(parseCsv({ posts: [{ text, place: { label: text } }] })).toMatchObject([
        { Description: `'${text}`, Place: `'${text.replace('\n', ' ')}` },
      ]);
    },
  );
});

describe('renderReportHtml', () => {
  test.each([
    'Self-reported',
    'Haruka Sato',
    'Shonan High School',
    '1 April 2026 – 31 March 2027',
    'Hours by month',
    'Patrol',
    'Seal',
  ])('states %j', (expected) => {
    expect(renderHtml()).toContain(`>${expected}<`);
  });

  test('has no points by default', () => {
    expect(renderHtml()).not.toContain('Points');
  });

  test.each([
    [
      'a hidden host and event',
      { hostName: '', eventTitle: '' },
      'by a neighbour, host of “Group event”',
    ],
    ['a right-to-left name', { hostName: 'علي' }, 'by \u2068علي\u2069, host of'],
  ])('keeps the sentence of confirmed time readable with %s', (_name, fields, expectedText) => {
    const confirmations = [{ ...CONFIRMATION, groupName: null, ...fields }];

    expect(renderHtml({ confirmations })).toContain(expectedText);
  });

  test('names the event and the host of confirmed time', () => {
    expect(renderHtml({ confirmations: [CONFIRMATION] })).toContain(
      '2 h confirmed by Takeshi (Honmachi Association), host of “Fire watch”',
    );
  });

  test.each([
    ['Cans, bottles\n=1+1', 'Cans, bottles\n=1+1'],
    ['<b>"Bold"</b>', '&#60;b&#62;&#34;Bold&#34;&#60;/b&#62;'],
    ['&lt;', '&#38;lt;'],
  ])('writes the description %j as text', (text, expected) => {
    expect(renderHtml({ posts: [{ text }] })).toContain(`<td class="description">${expected}</td>`);
  });

  test('creates no element from a name, a place or an event', () => {
    const text = '<img src=x>';
    const confirmations = [{ ...CONFIRMATION, eventTitle: text, hostName: text, groupName: text }];

    const html = renderHtml(
      { posts: [{ place: { label: text } }], confirmations },
      { fullName: text, affiliation: text },
    );

    expect(html).not.toContain('<img');
  });
});
