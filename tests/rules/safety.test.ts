import { buildBlock } from '@/domain/safety/block';
import { arrangeDocuments, findAllowedActors } from '../support/rules';

const BLOCK = buildBlock('owner', 'member');

describe('blocks', () => {
  test('only the blocker creates a block', async () => {
    expect(
      await findAllowedActors((database) => database.doc('blocks/owner_member').set(BLOCK)),
    ).toEqual(['owner']);
  });

  test.each([
    ['an extra field', 'owner_member', { ...BLOCK, note: 'text' }],
    ['the id of another pair', 'member_moderator', BLOCK],
    ['other userIds', 'owner_member', { ...BLOCK, userIds: ['member', 'moderator'] }],
    ['the blocker as its target', 'owner_owner', buildBlock('owner', 'owner')],
    ['an unknown target', 'owner_nobody', buildBlock('owner', 'nobody')],
  ])('nobody creates a block with %s', async (_, id, block) => {
    expect(await findAllowedActors((database) => database.doc(`blocks/${id}`).set(block))).toEqual(
      [],
    );
  });

  test('a suspended user creates no block', async () => {
    await arrangeDocuments({ 'users/owner': { role: 'member', status: 'suspended' } });

    expect(
      await findAllowedActors((database) => database.doc('blocks/owner_member').set(BLOCK)),
    ).toEqual([]);
  });

  test('nobody blocks a deleted account', async () => {
    await arrangeDocuments({ 'users/member': { role: 'member', status: 'deleted' } });

    expect(
      await findAllowedActors((database) => database.doc('blocks/owner_member').set(BLOCK)),
    ).toEqual([]);
  });

  test('only the blocker deletes a block', async () => {
    await arrangeDocuments({ 'blocks/moderator_owner': buildBlock('moderator', 'owner') });

    expect(
      await findAllowedActors((database) => database.doc('blocks/moderator_owner').delete()),
    ).toEqual(['moderator']);
  });

  test('nobody lists blocks', async () => {
    const listBlocks = (database) =>
      database.collection('blocks').where('userIds', 'array-contains', 'owner').get();

    expect(await findAllowedActors(listBlocks)).toEqual([]);
  });
});

describe('blockLists', () => {
  test('only the owner reads their list', async () => {
    expect(await findAllowedActors((database) => database.doc('blockLists/owner').get())).toEqual([
      'owner',
    ]);
  });

  test('nobody writes a list', async () => {
    expect(
      await findAllowedActors((database) =>
        database.doc('blockLists/owner').set({ blockerIds: [] }),
      ),
    ).toEqual([]);
  });
});

describe.each(['reports', 'moderationCases'])('%s', (path) => {
  const buildQuery = (database) => database.collection(path).where('ownerId', '!=', 'moderator');
  const listDocuments = (database) => buildQuery(database).limit(20).get();

  test('only a moderator lists them', async () => {
    expect(await findAllowedActors(listDocuments)).toEqual(['moderator']);
  });

  test('a suspended moderator cannot list them', async () => {
    await arrangeDocuments({ 'users/moderator': { role: 'moderator', status: 'suspended' } });

    expect(await findAllowedActors(listDocuments)).toEqual([]);
  });

  test('a query that could return those about the moderator is denied', async () => {
    expect(
      await findAllowedActors((database) => database.collection(path).limit(20).get()),
    ).toEqual([]);
  });

  test('a query without a limit is denied', async () => {
    expect(await findAllowedActors((database) => buildQuery(database).get())).toEqual([]);
  });
});

describe.each(['reports', 'moderationCases', 'moderationLog', 'termLists'])('%s', (path) => {
  const document = { ownerId: 'owner', reporterId: 'member', moderatorId: 'moderator' };

  test('no client writes one', async () => {
    expect(await findAllowedActors((database) => database.doc(`${path}/id`).set(document))).toEqual(
      [],
    );
  });

  test('no client gets one', async () => {
    await arrangeDocuments({ [`${path}/id`]: document });

    expect(await findAllowedActors((database) => database.doc(`${path}/id`).get())).toEqual([]);
  });
});
