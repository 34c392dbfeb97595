import { getJstDate } from '../time/calendar';
import { listMonthlyCelebrations } from './monthlyCelebrations';

const FIVE_DECEMBER_DATES = [27, 28, 29, 30, 31].map((day) => `2026-12-${day}`);

function listIds(instant, activeDates) {
  return listMonthlyCelebrations(getJstDate(new Date(instant)), activeDates).map(({ id }) => id);
}

test.each([
  ['2026-12-31T23:59:59+09:00', ['stamp-2026-12']],
  ['2027-01-01T00:00:00+09:00', ['stamp-2026-12', 'recap-2026-12']],
  ['2027-02-01T00:00:00+09:00', []],
])('listMonthlyCelebrations at %s returns %j for five days of December', (instant, expected) => {
  expect(listIds(instant, FIVE_DECEMBER_DATES)).toEqual(expected);
});

test('listMonthlyCelebrations returns a recap without a stamp for one day of last month', () => {
  expect(listIds('2027-03-01T00:00:00+09:00', ['2027-02-28'])).toEqual(['recap-2027-02']);
});
