import { arrangeDocuments, findAllowedActors } from '../support/rules';

const PATH = 'minimumVersions/ios';

beforeEach(() => arrangeDocuments({ [PATH]: { version: '2.0.0' } }));

test('a signed-out client can read a minimum version', async () => {
  expect(await findAllowedActors((database) => database.doc(PATH).get())).toContain('signed-out');
});

test('no client can write a minimum version', async () => {
  expect(
    await findAllowedActors((database) => database.doc(PATH).set({ version: '9.0.0' })),
  ).toEqual([]);
});
