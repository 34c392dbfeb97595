import { buildRankingEntries, findListedPosition } from './rankingEntries';

function buildScore(userId, points, reachedAtMs = 0) {
  return { userId, points, reachedAt: new Date(reachedAtMs) };
}

test('buildRankingEntries lists a user once who appears on two pages', () => {
  const scores = [buildScore('aoi', 50), buildScore('ren', 40), buildScore('aoi', 30, 1)];

  expect(buildRankingEntries(scores, true)).toMatchObject([
    { userId: 'ren', points: 40, position: 1 },
    { userId: 'aoi', points: 30, position: 2 },
  ]);
});

test('buildRankingEntries breaks ties by reachedAt, then by userId', () => {
  const scores = [buildScore('aoi', 50, 2), buildScore('ren', 50, 1), buildScore('mei', 50, 1)];

  expect(buildRankingEntries(scores, true).map(({ userId }) => userId)).toEqual([
    'mei',
    'ren',
    'aoi',
  ]);
});

test("findListedPosition returns the numbers of the user's row", () => {
  const entries = buildRankingEntries([buildScore('aoi', 50), buildScore('ren', 40)], true);

  expect(findListedPosition(entries, 'ren')).toEqual({ position: 2, points: 40, pointsBehind: 10 });
});
