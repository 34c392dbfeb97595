import { arrangeDocuments, findAllowedActors } from '../support/rules';

const PATH = 'postCancellations/owner_post';

test.each([
  ['read', (database) => database.doc(PATH).get()],
  ['write', (database) => database.doc(PATH).set({ userId: 'owner' })],
])('no client can %s a post cancellation', async (_, request) => {
  await arrangeDocuments({ [PATH]: { userId: 'owner' } });

  expect(await findAllowedActors(request)).toEqual([]);
});
