import { deleteField } from 'firebase/firestore';
import { MAX_ROUTINE_COUNT } from '@/domain/habits/routines';
import { CATEGORIES } from '@/domain/posts/categories';
import { arrangeDocuments, findAllowedActors } from '../support/rules';

const ROUTINE = {
  category: 'traffic',
  text: 'Morning flag duty',
  minutes: 30,
  place: { label: 'School gate', landmark: null, isNearby: false },
  audience: 'private',
  sortIndex: 0,
  lastPostedDate: '2027-03-26',
};

function buildRoutines(count) {
  return Object.fromEntries(Array.from({ length: count }, (_, index) => [`id${index}`, ROUTINE]));
}

function findRoutineWriters(routines) {
  return findAllowedActors((database) =>
    database.doc('settings/owner').set({ routines }, { merge: true }),
  );
}

test('only the owner can save MAX_ROUTINE_COUNT routines', async () => {
  expect(await findRoutineWriters(buildRoutines(MAX_ROUTINE_COUNT))).toEqual(['owner']);
});

test('a routine can have any category', async () => {
  for (const category of CATEGORIES) {
    expect(await findRoutineWriters({ id0: { ...ROUTINE, category } })).toEqual(['owner']);
  }
});

test('a second device cannot exceed MAX_ROUTINE_COUNT', async () => {
  await arrangeDocuments({ 'settings/owner': { routines: buildRoutines(MAX_ROUTINE_COUNT) } });

  expect(await findRoutineWriters({ extra: ROUTINE })).toEqual([]);
});

test('the owner can remove a routine', async () => {
  await arrangeDocuments({ 'settings/owner': { routines: buildRoutines(1) } });

  expect(await findRoutineWriters({ id0: deleteField() })).toEqual(['owner']);
});

test.each([
  ['only a sortIndex, as after a removal on another device', { sortIndex: 1 }],
  ['an unknown category', { ...ROUTINE, category: 'litterbug' }],
  ['721 minutes', { ...ROUTINE, minutes: 721 }],
  ['an unknown audience', { ...ROUTINE, audience: 'friends' }],
  ['another field', { ...ROUTINE, points: 40 }],
])('nobody can save a routine with %s', async (_name, routine) => {
  expect(await findRoutineWriters({ id0: routine })).toEqual([]);
});
