import { getJstDate, getJstMonth, getWeekStart, shiftDate } from './calendar';

test.each([
  ['2027-03-31T14:59:59.999Z', '2027-03-31'],
  ['2027-03-31T15:00:00.000Z', '2027-04-01'],
  ['2026-12-31T23:50:00.000Z', '2027-01-01'],
])('getJstDate(%s) is %s', (instant, expected) => {
  expect(getJstDate(new Date(instant))).toBe(expected);
});

test('getJstMonth changes at 00:00 JST', () => {
  expect(getJstMonth(new Date('2027-01-31T15:00:00Z'))).toBe('2027-02');
});

test.each([
  ['2027-01-03', -7, '2026-12-27'],
  ['2028-02-28', 1, '2028-02-29'],
])('shiftDate(%s, %i) is %s', (date, dayCount, expected) => {
  expect(shiftDate(date, dayCount)).toBe(expected);
});

test.each([
  ['2027-01-03', '2026-12-28'],
  ['2027-01-04', '2027-01-04'],
])('getWeekStart(%s) is Monday %s', (date, expected) => {
  expect(getWeekStart(date)).toBe(expected);
});
