import { arrangeDocuments, findAllowedActors } from '../support/rules';

const TOTAL_PATH = 'areaTotals/2027-01_14';
const MEMBERS = ['owner', 'member', 'moderator'];

test.each([
  ['read an area total', (database) => database.doc(TOTAL_PATH).get(), MEMBERS],
  ['list 50 totals', (database) => database.collection('areaTotals').limit(50).get(), MEMBERS],
  ['list 51 totals', (database) => database.collection('areaTotals').limit(51).get(), []],
  ['write an area total', (database) => database.doc(TOTAL_PATH).set({ minutes: 1 }), []],
  ['read a town', (database) => database.doc('settings/owner').get(), ['owner']],
])('only the expected actors can %s', async (_, request, expected) => {
  await arrangeDocuments({
    [TOTAL_PATH]: { minutes: 60 },
    'settings/owner': { townCode: '14205' },
  });

  expect(await findAllowedActors(request)).toEqual(expected);
});

test.each([
  ['14205', ['owner']],
  [null, ['owner']],
  ['48205', []],
  ['142050', []],
  [14205, []],
])('townCode %j can be saved by %j', async (townCode, expected) => {
  expect(
    await findAllowedActors((database) => database.doc('settings/owner').set({ townCode })),
  ).toEqual(expected);
});
