import { calculateActivityPoints, calculatePostAward } from './activityPoints';

test.each([
  [5, 10],
  [59, 15],
  [60, 16],
  [300, 40],
  [720, 40],
])('calculateActivityPoints(%i) is %i', (minutes, expected) => {
  expect(calculateActivityPoints(minutes)).toBe(expected);
});

test.each([
  [4, 16],
  [5, 0],
])('calculatePostAward for 60 minutes after %i posts is %i', (publishedTodayCount, expected) => {
  expect(calculatePostAward(60, publishedTodayCount)).toBe(expected);
});
