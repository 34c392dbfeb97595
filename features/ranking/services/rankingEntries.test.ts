import { buildRankingEntries } from './rankingEntries';

test('buildRankingEntries lists a user once who appears on two pages', () => {
  const scores = [
    { userId: 'aoi', points: 50 },
    { userId: 'ren', points: 40 },
    { userId: 'aoi', points: 30 },
  ];

  expect(buildRankingEntries(scores)).toEqual([
    { userId: 'ren', points: 40, position: 1 },
    { userId: 'aoi', points: 30, position: 2 },
  ]);
});
