import { arrangeDocuments, findAllowedActors } from '../support/rules';

const VISIBLE = { status: 'active', isUnderReview: false };

function buildUserQuery(database, filters) {
  return Object.entries(filters).reduce(
    (source, [field, value]) => source.where(field, '==', value),
    database.collection('users'),
  );
}

describe.each([{ status: 'suspended' }, { isUnderReview: true }])(
  'for a user with %j',
  (fields) => {
    beforeEach(() =>
      arrangeDocuments({ 'users/owner': { role: 'member', ...VISIBLE, ...fields } }),
    );

    test.each(['users/owner', 'statistics/owner'])(
      '%s is readable only by them and by moderators',
      async (path) => {
        expect(await findAllowedActors((database) => database.doc(path).get())).toEqual([
          'owner',
          'moderator',
        ]);
      },
    );

    test('a member cannot query the profile by its document id', async () => {
      const allowedActors = await findAllowedActors((database) =>
        database.collection('users').where('__name__', 'in', ['owner']).limit(1).get(),
      );

      expect(allowedActors).not.toContain('member');
    });
  },
);

test.each([
  [VISIBLE, ['owner', 'member', 'moderator']],
  [{ status: 'active' }, ['moderator']],
  [{ isUnderReview: false }, ['moderator']],
  [{}, ['moderator']],
])('a query of users with the filters %j is allowed for %j', async (filters, expected) => {
  expect(
    await findAllowedActors((database) => buildUserQuery(database, filters).limit(30).get()),
  ).toEqual(expected);
});

test('a query of users is denied without a limit', async () => {
  expect(await findAllowedActors((database) => buildUserQuery(database, VISIBLE).get())).toEqual(
    [],
  );
});
