import { getRankForPoints } from './ranks';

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
