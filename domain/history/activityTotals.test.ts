import { buildPostActivity } from './activity';
import { sumActivities, sumByCategory, sumByMonth } from './activityTotals';

const ACTIVITIES = [
  { activityDate: '2027-02-01', category: 'litter', minutes: 60, pointsAwarded: 16 },
  { activityDate: '2026-12-31', category: 'patrol', minutes: 90, pointsAwarded: 19 },
  {
    activityDate: '2026-12-20',
    category: 'patrol',
    minutes: 30,
    pointsAwarded: 13,
    status: 'private',
    audience: 'private',
  },
  {
    activityDate: '2026-12-20',
    category: 'animals',
    minutes: 300,
    pointsAwarded: 40,
    status: 'hidden',
  },
].map((fields) => buildPostActivity({ status: 'visible', audience: 'public', ...fields }));

test('sumActivities counts a private post without points, and no hidden post', () => {
  expect(sumActivities(ACTIVITIES)).toMatchObject({ activityCount: 3, minutes: 180, points: 35 });
});

test('sumByCategory orders the counted categories by minutes', () => {
  expect(sumByCategory(ACTIVITIES)).toMatchObject([
    { category: 'patrol', activityCount: 2, minutes: 120, barFraction: 1 },
    { category: 'litter', activityCount: 1, minutes: 60, barFraction: 0.5 },
  ]);
});

test('sumByMonth includes partial and empty months', () => {
  expect(sumByMonth(ACTIVITIES, { firstDate: '2026-12-15', lastDate: '2027-02-01' })).toMatchObject(
    [
      { month: '2026-12', minutes: 120 },
      { month: '2027-01', minutes: 0 },
      { month: '2027-02', minutes: 60 },
    ],
  );
});
