import { getNextSortIndex, listRoutines, reorderRoutines } from './routines';

const ROUTINES = listRoutines({ c: { sortIndex: 4 }, b: { sortIndex: 4 }, a: { sortIndex: 0 } });

test('listRoutines orders by id the routines to which two devices gave one sortIndex', () => {
  expect(ROUTINES.map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});

test('reorderRoutines gives each routine its own sortIndex', () => {
  expect(reorderRoutines(ROUTINES, 2, 1)).toEqual({
    a: { sortIndex: 0 },
    c: { sortIndex: 1 },
    b: { sortIndex: 2 },
  });
});

test('getNextSortIndex exceeds every sortIndex', () => {
  expect(getNextSortIndex(ROUTINES)).toBe(5);
});
