import { arrangeDocuments, findAllowedActors } from '../support/rules';

const SIGNED_IN = ['owner', 'member', 'moderator'];
const COMMENT = { postId: 'visible', authorId: 'owner', status: 'visible', text: 'Thanks' };

const SERVER_DOCUMENTS = {
  'comments/visible': COMMENT,
  'deviceTokens/token': { userId: 'owner', token: 'token', platform: 'ios' },
  'pushAttempts/event': { userId: 'owner' },
};

beforeEach(() =>
  arrangeDocuments({
    ...SERVER_DOCUMENTS,
    'posts/visible': { authorId: 'member', status: 'visible' },
    'posts/hidden': { authorId: 'member', status: 'hidden' },
    'posts/deleted': { authorId: 'member', status: 'deleted' },
    'comments/hidden': { ...COMMENT, status: 'hidden' },
    'comments/on-hidden-post': { ...COMMENT, postId: 'hidden' },
    'notifications/row': { userId: 'owner', type: 'tip', amount: 10, read: false },
  }),
);

test.each([
  ['comments/visible', SIGNED_IN],
  ['comments/hidden', ['owner']],
  ['comments/on-hidden-post', ['owner', 'member']],
  ['deviceTokens/token', []],
  ['pushAttempts/event', []],
])('%s is readable by %j', async (path, expected) => {
  expect(await findAllowedActors((database) => database.doc(path).get())).toEqual(expected);
});

test.each([
  [{ postId: 'visible', status: 'visible' }, 100, SIGNED_IN],
  [{ postId: 'visible', status: 'visible' }, 101, []],
  [{ postId: 'visible' }, 20, []],
  [{ postId: 'visible', status: 'hidden' }, 20, []],
  [{ postId: 'visible', status: 'hidden', authorId: 'owner' }, 20, ['owner']],
  [{ postId: 'hidden', status: 'visible' }, 20, ['member']],
  [{ postId: 'deleted', status: 'visible' }, 20, []],
])(
  'a query of comments with %j and limit %i is allowed for %j',
  async (filters, limit, expected) => {
    const fetchComments = (database) =>
      Object.entries(filters)
        .reduce(
          (query, [field, value]) => query.where(field, '==', value),
          database.collection('comments'),
        )
        .limit(limit)
        .get();

    expect(await findAllowedActors(fetchComments)).toEqual(expected);
  },
);

test.each(Object.entries(SERVER_DOCUMENTS))('no client can write %s', async (path, data) => {
  expect(await findAllowedActors((database) => database.doc(`${path}-new`).set(data))).toEqual([]);
  expect(await findAllowedActors((database) => database.doc(path).update(data))).toEqual([]);
  expect(await findAllowedActors((database) => database.doc(path).delete())).toEqual([]);
});

test.each([
  [{ read: true }, ['owner']],
  [{ read: 'yes' }, []],
  [{ read: true, amount: 9_999 }, []],
  [{ read: true, userId: 'member' }, []],
])('updating a notification with %j is allowed for %j', async (fields, expected) => {
  expect(
    await findAllowedActors((database) => database.doc('notifications/row').update(fields)),
  ).toEqual(expected);
});
