import { statisticsSchema } from './statistics';
import { calculateCurrentStreak, calculateLongestStreak } from './streak';

// Four weeks, a week whose post was deleted, then three weeks across the new year.
const STATISTICS = statisticsSchema.parse({
  postCountByWeek: {
    '2027-01-04': 1,
    '2026-12-28': 2,
    '2026-12-21': 1,
    '2026-12-14': 0,
    '2026-12-07': 1,
    '2026-11-30': 1,
    '2026-11-23': 1,
    '2026-11-16': 1,
  },
});

test.each([
  ['2027-01-06T12:00:00+09:00', 3],
  ['2027-01-17T23:59:59+09:00', 3],
  ['2027-01-18T00:00:00+09:00', 0],
])('calculateCurrentStreak at %s is %i', (instant, expected) => {
  expect(calculateCurrentStreak(STATISTICS, new Date(instant))).toBe(expected);
});

test('calculateLongestStreak finds an earlier, longer streak', () => {
  expect(calculateLongestStreak(STATISTICS)).toBe(4);
});

test('calculateLongestStreak is 0 without posts', () => {
  expect(calculateLongestStreak(statisticsSchema.parse({}))).toBe(0);
});
