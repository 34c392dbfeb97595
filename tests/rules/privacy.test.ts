import { arrangeDocuments, findAllowedActors, getDatabase } from '../support/rules';

beforeEach(() =>
  arrangeDocuments({
    'posts/secret': { id: 'secret', authorId: 'owner', status: 'private', audience: 'private' },
    'comments/earlier': { postId: 'secret', authorId: 'commenter', status: 'visible' },
    'ownStatistics/owner': { postCount: 1 },
    'uploads/photo': { ownerId: 'owner' },
    'uploadFiles/photo_card': {},
    'rateLimits/counter': { userId: 'owner' },
    'latestChanges/change': { userId: 'owner' },
  }),
);

function listDocuments(database, path, filters) {
  return Object.entries(filters)
    .reduce((query, [field, value]) => query.where(field, '==', value), database.collection(path))
    .limit(20)
    .get();
}

test.each([
  ['posts/secret', ['owner']],
  ['comments/earlier', ['owner']],
  ['ownStatistics/owner', ['owner']],
  ['uploads/photo', []],
  ['uploadFiles/photo_card', []],
  ['rateLimits/counter', []],
  ['latestChanges/change', []],
])('%s is readable by id for %j', async (path, expected) => {
  expect(await findAllowedActors((database) => database.doc(path).get())).toEqual(expected);
});

test.each([
  ['posts', { authorId: 'owner' }, ['owner']],
  ['posts', { authorId: 'owner', status: 'private' }, ['owner']],
  ['posts', { status: 'private' }, []],
  ['posts', { audience: 'private' }, []],
  ['posts', { id: 'secret' }, []],
  ['comments', { postId: 'secret', status: 'visible' }, ['owner']],
  ['comments', { status: 'visible' }, []],
  ['comments', { authorId: 'commenter', status: 'visible' }, []],
  ['likes', { postId: 'secret' }, []],
  ['ownStatistics', {}, []],
])('%s filtered by %j can be listed by %j', async (path, filters, expected) => {
  const actors = await findAllowedActors((database) => listDocuments(database, path, filters));

  expect(actors).toEqual(expected);
});

test('the list of visible posts omits a private post', async () => {
  expect((await listDocuments(getDatabase('member'), 'posts', { status: 'visible' })).size).toBe(0);
});

test.each([
  ['posts/secret', { audience: 'public' }, []],
  ['posts/secret', { isSharedOnWeb: true }, []],
  ['users/owner', { acceptsTips: false }, []],
  ['ownStatistics/owner', { postCount: 99 }, []],
  ['settings/owner', { defaultAudience: 'private' }, ['owner']],
  ['settings/owner', { defaultAudience: 'friends' }, []],
])('%s can be given %j by %j', async (path, fields, expected) => {
  const actors = await findAllowedActors((database) =>
    database.doc(path).set(fields, { merge: true }),
  );

  expect(actors).toEqual(expected);
});
