import { arrangeDocuments, findAllowedActors } from '../support/rules';

const SERVER_COLLECTIONS = ['emailCodes', 'quotas', 'attestationChallenges', 'attestedKeys'];

function findSettingsWriters(fields) {
  return findAllowedActors((database) =>
    database.doc('settings/owner').set(fields, { merge: true }),
  );
}

test('only the owner reads their settings', async () => {
  expect(await findAllowedActors((database) => database.doc('settings/owner').get())).toEqual([
    'owner',
  ]);
});

test('only the owner creates their settings', async () => {
  expect(await findSettingsWriters({ language: 'en' })).toEqual(['owner']);
});

test('only the owner updates their settings', async () => {
  await arrangeDocuments({ 'settings/owner': { language: 'ja' } });

  expect(
    await findSettingsWriters({
      pushLikes: false,
      pushComments: false,
      pushTips: false,
      pushRankUps: false,
    }),
  ).toEqual(['owner']);
});

test.each([{ role: 'moderator' }, { language: 'fr' }, { pushLikes: 'no' }])(
  'nobody writes %j to settings',
  async (fields) => {
    expect(await findSettingsWriters(fields)).toEqual([]);
  },
);

test.each(['suspended', 'deleted'])('a %s owner cannot write settings', async (status) => {
  await arrangeDocuments({ 'users/owner': { status } });

  expect(await findSettingsWriters({ pushLikes: false })).toEqual([]);
});

test.each(['settings', ...SERVER_COLLECTIONS])('nobody lists %s', async (path) => {
  expect(await findAllowedActors((database) => database.collection(path).limit(1).get())).toEqual(
    [],
  );
});

describe.each(SERVER_COLLECTIONS)('a document in %s', (collectionPath) => {
  const path = `${collectionPath}/owner`;

  beforeEach(() => arrangeDocuments({ [path]: { userId: 'owner' } }));

  test('is read by nobody', async () => {
    expect(await findAllowedActors((database) => database.doc(path).get())).toEqual([]);
  });

  test('is written by nobody', async () => {
    expect(
      await findAllowedActors((database) => database.doc(path).set({ userId: 'owner' })),
    ).toEqual([]);
  });
});
