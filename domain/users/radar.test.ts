import { calculateRadarScores } from './radar';
import { statisticsSchema } from './statistics';

const NOW = new Date('2027-03-10T12:00:00+09:00');
const EMPTY_HISTOGRAM = { userCountByLikeCount: {} };

function buildStatistics(day, fields = {}) {
  return statisticsSchema.parse({ days: { '2027-03-10': day }, ...fields });
}

test('calculateRadarScores returns 0 on every axis without data', () => {
  expect(calculateRadarScores(buildStatistics({}), EMPTY_HISTOGRAM, NOW)).toEqual({
    contribution: 0,
    continuity: 0,
    popularity: 0,
    speed: 0,
  });
});

test('contribution stops at 100', () => {
  const statistics = buildStatistics({ minutes: 101 * 60 });

  expect(calculateRadarScores(statistics, EMPTY_HISTOGRAM, NOW).contribution).toBe(100);
});

test.each([
  ['2027-06-07T23:59:59+09:00', 2],
  ['2027-06-08T00:00:00+09:00', 0],
])('two hours on 10 March give a contribution at %s of %i', (instant, expected) => {
  const statistics = buildStatistics({ minutes: 120 });

  expect(calculateRadarScores(statistics, EMPTY_HISTOGRAM, new Date(instant)).contribution).toBe(
    expected,
  );
});

test.each([
  { likeCount: 0, ownBin: 0, bins: { 0: 1 }, expected: 0 },
  { likeCount: 3, ownBin: 3, bins: { 3: 1 }, expected: 100 },
  { likeCount: 3, ownBin: 3, bins: { 1: 1, 3: 2, 9: 2 }, expected: 25 },
  { likeCount: 5, ownBin: 0, bins: { 0: 1, 9: 1 }, expected: 0 },
  { likeCount: 5, ownBin: null, bins: { 0: 1, 9: 1 }, expected: 50 },
])(
  'popularity is $expected for $likeCount likes, counted in bin $ownBin of $bins',
  ({ likeCount, ownBin, bins, expected }) => {
    const statistics = buildStatistics({ postCount: 1, likeCount }, { histogramLikeCount: ownBin });

    expect(calculateRadarScores(statistics, { userCountByLikeCount: bins }, NOW).popularity).toBe(
      expected,
    );
  },
);
