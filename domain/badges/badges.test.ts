import { statisticsSchema } from '../users/statistics';
import { getEarnedBadges } from './badges';

test.each([
  [{}, []],
  [{ postCount: 9 }, ['activities-1']],
  [{ postCount: 10 }, ['activities-1', 'activities-10']],
  [{ minutes: 599 }, []],
  [{ minutes: 600 }, ['hours-10']],
  [{ likeCount: 100 }, ['likes-10', 'likes-100']],
  [{ tipCount: 1_000 }, []],
  [{ postCountByCategory: { litter: 4, patrol: 1, animals: 0 } }, []],
  [{ postCountByCategory: { litter: 4, patrol: 1, animals: 1 } }, ['categories-3']],
  [
    { postCountByWeek: { '2026-03-02': 1, '2026-03-09': 1, '2026-03-16': 1, '2026-03-23': 1 } },
    ['streak-4'],
  ],
])('getEarnedBadges of %j is %j', (fields, expected) => {
  expect(getEarnedBadges(statisticsSchema.parse(fields)).map(({ id }) => id)).toEqual(expected);
});
