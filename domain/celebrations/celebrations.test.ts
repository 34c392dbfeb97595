import { statisticsSchema } from '../users/statistics';
import { getPendingCelebrations } from './celebrations';

function getPendingIds({ rank, postCount = 0, shownIds = [] }) {
  return getPendingCelebrations(rank, statisticsSchema.parse({ postCount }), shownIds).map(
    ({ id }) => id,
  );
}

test('a new user has no pending celebration', () => {
  expect(getPendingIds({ rank: 'C' })).toEqual([]);
});

test('a rank precedes badges', () => {
  expect(getPendingIds({ rank: 'B', postCount: 10 })).toEqual([
    'rank-B',
    'activities-1',
    'activities-10',
  ]);
});

test('a shown rank or badge is not pending', () => {
  expect(getPendingIds({ rank: 'B', postCount: 1, shownIds: ['activities-1', 'rank-B'] })).toEqual(
    [],
  );
});

test('of two ranks reached together only the higher is pending', () => {
  expect(getPendingIds({ rank: 'A' })).toEqual(['rank-A']);
});

test('a demotion to a rank that was never shown is silent', () => {
  expect(getPendingIds({ rank: 'B', shownIds: ['rank-A'] })).toEqual([]);
});
