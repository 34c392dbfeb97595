import { arrangeDocuments, findAllowedActors } from '../support/rules';

const SIGNED_IN = ['owner', 'member', 'moderator'];

const DOCUMENTS = {
  'posts/visible': { authorId: 'owner', status: 'visible', likeCount: 0 },
  'posts/hidden': { authorId: 'owner', status: 'hidden' },
  'likes/visible_owner': { postId: 'visible', userId: 'owner' },
  'ledger/row': { userId: 'owner', amount: 16 },
  'leaderboards/all/scores/owner': { points: 16, isListed: true },
  'statistics/owner': { postCount: 1 },
  'dailyPostCounts/owner': { postCount: 5 },
  'notifications/row': { userId: 'owner', read: false },
  'rateLimits/counter': { userId: 'owner', callCount: 50 },
};

beforeEach(() => arrangeDocuments(DOCUMENTS));

test.each([
  ['users/owner', { totalPoints: 20_000 }],
  ['users/owner', { rank: 'S' }],
  ['users/owner', { role: 'moderator' }],
  ['users/owner', { status: 'suspended' }],
  ['posts/visible', { likeCount: 99 }],
  ['posts/hidden', { status: 'visible' }],
  ['ledger/row', { amount: 9_999 }],
  ['leaderboards/all/scores/owner', { points: 9_999 }],
  ['statistics/owner', { postCount: 99 }],
  ['dailyPostCounts/owner', { postCount: 0 }],
  ['rateLimits/counter', { callCount: 0 }],
])('no client can update %s with %j', async (path, fields) => {
  expect(await findAllowedActors((database) => database.doc(path).update(fields))).toEqual([]);
});

test.each(Object.entries(DOCUMENTS))(
  'no client can create a document beside %s',
  async (path, data) => {
    expect(await findAllowedActors((database) => database.doc(`${path}-new`).set(data))).toEqual(
      [],
    );
  },
);

test.each(['users/owner', ...Object.keys(DOCUMENTS)])('no client can delete %s', async (path) => {
  expect(await findAllowedActors((database) => database.doc(path).delete())).toEqual([]);
});

test.each([
  ['users/owner', SIGNED_IN],
  ['statistics/owner', SIGNED_IN],
  ['posts/visible', SIGNED_IN],
  ['posts/hidden', ['owner']],
  ['dailyPostCounts/owner', ['owner']],
  ['rateLimits/counter', []],
])('%s is readable by %j', async (path, expected) => {
  expect(await findAllowedActors((database) => database.doc(path).get())).toEqual(expected);
});

describe.each([
  ['posts', 'status', 'visible', SIGNED_IN],
  ['posts', 'authorId', 'owner', ['owner']],
  ['likes', 'userId', 'owner', ['owner']],
  ['ledger', 'userId', 'owner', ['owner']],
  ['notifications', 'userId', 'owner', ['owner']],
  ['leaderboards/all/scores', 'isListed', true, SIGNED_IN],
])('a query of %s where %s is %j', (path, field, value, expected) => {
  const buildQuery = (database) => database.collection(path).where(field, '==', value);

  test(`is allowed for ${expected.join(', ')}`, async () => {
    expect(await findAllowedActors((database) => buildQuery(database).limit(20).get())).toEqual(
      expected,
    );
  });

  test('is denied without a limit', async () => {
    expect(await findAllowedActors((database) => buildQuery(database).get())).toEqual([]);
  });
});
