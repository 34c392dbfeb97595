import { getJstDate } from '../time/calendar';
import { calculateOwnStreak, listActiveDates, listWeekDates } from './activeDays';

test('listActiveDates merges saved and unsent dates, and omits a count of 0', () => {
  const postCountByDay = { '2027-03-03': 2, '2027-03-02': 0 };

  expect(listActiveDates({ postCountByDay }, ['2027-03-03', '2027-03-01'])).toEqual([
    '2027-03-01',
    '2027-03-03',
  ]);
});

test.each([
  ['2027-01-03T23:59:59+09:00', '2026-12-28', '2027-01-03'],
  ['2027-01-04T00:00:00+09:00', '2027-01-04', '2027-01-10'],
])('listWeekDates at %s runs from %s to %s', (instant, firstDate, lastDate) => {
  const dates = listWeekDates(getJstDate(new Date(instant)));

  expect([dates.length, dates.at(0), dates.at(-1)]).toEqual([7, firstDate, lastDate]);
});

test('calculateOwnStreak counts the week of an unsent post', () => {
  const postCountByWeek = { '2026-12-28': 1, '2027-01-04': 0 };
  const now = new Date('2027-01-05T12:00:00+09:00');

  expect(calculateOwnStreak({ postCountByWeek }, ['2027-01-05'], now)).toBe(2);
});
