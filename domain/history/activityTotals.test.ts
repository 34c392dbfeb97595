import { sumActivities, sumByCategory } from './activityTotals';

const POSTS = [
  { status: 'visible', category: 'litter', minutes: 60, pointsAwarded: 16 },
  { status: 'visible', category: 'patrol', minutes: 90, pointsAwarded: 19 },
  { status: 'visible', category: 'patrol', minutes: 30, pointsAwarded: 0 },
  { status: 'hidden', category: 'animals', minutes: 300, pointsAwarded: 40 },
];

test('sumActivities counts visible posts only', () => {
  expect(sumActivities(POSTS)).toEqual({ postCount: 3, minutes: 180, points: 35 });
});

test('sumByCategory orders the counted categories by minutes', () => {
  expect(sumByCategory(POSTS)).toEqual([
    { category: 'patrol', postCount: 2, minutes: 120, points: 19, barFraction: 1 },
    { category: 'litter', postCount: 1, minutes: 60, points: 16, barFraction: 0.5 },
  ]);
});
