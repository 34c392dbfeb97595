import { parse } from 'papaparse';
import { buildHostReport, formatQuantities } from './hostReport';
import { renderHostReportCsv } from './renderHostReportCsv';
import { renderHostReportHtml } from './renderHostReportHtml';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));

const RANGE = { firstDate: '2027-02-01', lastDate: '2027-03-31' };
const RESULT = {
  minutes: 120,
  checkedInCount: 15,
  guestCount: 10,
  quantity: { amount: 22, unit: 'bags' },
};
const EVENT = {
  id: 'river',
  title: 'River clean-up',
  category: 'litter',
  groupName: null,
  place: { label: 'Ishikawa Bridge' },
  date: '2027-03-28',
  startsAt: new Date('2027-03-28T09:00:00+09:00'),
  status: 'visible',
  result: RESULT,
};

test('buildHostReport counts each person once per event', () => {
  const report = buildHostReport([EVENT, { ...EVENT, result: { ...RESULT, minutes: 60 } }], RANGE);

  expect(report).toMatchObject({ peopleCount: 50, totalMinutes: 75 * 60 });
});

test.each([{ result: null }, { status: 'hidden' }])(
  'buildHostReport omits an event with %j',
  (fields) => {
    expect(buildHostReport([{ ...EVENT, ...fields }], RANGE).rows).toEqual([]);
  },
);

test('formatQuantities sums each unit, however it was typed', () => {
  const rows = ['kg', 'bags', 'ＫＧ'].map((unit) => ({
    result: { quantity: { amount: 6, unit } },
  }));

  expect(formatQuantities(rows)).toBe('12 kg · 6 bags');
});

test('renderHostReportCsv writes 25 people for 2 hours as 50 hours', () => {
  const csv = renderHostReportCsv(buildHostReport([EVENT], RANGE), null);

  expect(parse(csv, { header: true }).data).toMatchObject([
    {
      Date: '2027-03-28',
      Start: '09:00',
      'People in total': '25',
      'Hours in total': '50',
      Quantity: '22',
    },
  ]);
});

test("renderHostReportHtml creates no element from a member's text", () => {
  const text = '<script>';
  const result = { ...RESULT, quantity: { amount: 1, unit: text } };
  const event = { ...EVENT, title: text, groupName: text, place: { label: text }, result };
  const lists = new Map([[event.id, [text]]]);

  const html = renderHostReportHtml(buildHostReport([event], RANGE), {
    hostName: text,
    issueDate: '2027-04-01',
    names: lists,
    photoUris: lists,
  });

  expect(html).not.toContain(text);
});
