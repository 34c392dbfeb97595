import { arrangeDocuments, findAllowedActors } from '../support/rules';

describe.each(['uploads/photo', 'uploadFiles/photo_card'])('%s', (path) => {
  beforeEach(() => arrangeDocuments({ [path]: { ownerId: 'owner' } }));

  test.each([
    ['read', (reference) => reference.get()],
    ['listed', (reference) => reference.parent.where('ownerId', '==', 'owner').limit(1).get()],
    ['written', (reference) => reference.set({ ownerId: 'owner', target: null })],
    ['deleted', (reference) => reference.delete()],
  ])('cannot be %s by any client', async (_, request) => {
    expect(await findAllowedActors((database) => request(database.doc(path)))).toEqual([]);
  });
});
