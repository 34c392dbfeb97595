import { getRankForPoints, getRankProgress } from './ranks';

test.each([
  [0, 'C'],
  [999, 'C'],
  [1_000, 'B'],
  [4_999, 'B'],
  [5_000, 'A'],
  [19_999, 'A'],
  [20_000, 'S'],
])('getRankForPoints(%i) is %s', (totalPoints, expected) => {
  expect(getRankForPoints(totalPoints)).toBe(expected);
});

test.each([
  [0, { rank: 'C', nextRank: 'B', remainingPoints: 1_000, fraction: 0 }],
  [999, { rank: 'C', nextRank: 'B', remainingPoints: 1, fraction: 0.999 }],
  [1_000, { rank: 'B', nextRank: 'A', remainingPoints: 4_000, fraction: 0 }],
  [12_500, { rank: 'A', nextRank: 'S', remainingPoints: 7_500, fraction: 0.5 }],
  [20_000, { rank: 'S', nextRank: null, remainingPoints: 0, fraction: 1 }],
])('getRankProgress(%i) is %j', (totalPoints, expected) => {
  expect(getRankProgress(totalPoints)).toEqual(expected);
});
