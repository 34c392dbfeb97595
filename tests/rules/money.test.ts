import { arrangeDocuments, findAllowedActors } from '../support/rules';

const DOCUMENTS = {
  'wallets/owner': { userId: 'owner', supportBalance: 100 },
  'purchases/purchase': { userId: 'owner', status: 'pending' },
  'deletedBuyers/buyer': { spentPoints: 500 },
  'refunds/purchase': { fraction: 1 },
  'tips/tip': { fromId: 'owner', toId: 'member', amount: 50 },
  'payouts/payout': { userId: 'owner', status: 'requested' },
  'payoutAccounts/owner': { userId: 'owner', status: 'pending' },
};

test.each(Object.entries(DOCUMENTS))('no client can create %s', async (path, data) => {
  expect(await findAllowedActors((database) => database.doc(path).set(data))).toEqual([]);
});

describe('with stored documents,', () => {
  beforeEach(() => arrangeDocuments(DOCUMENTS));

  test.each(Object.entries(DOCUMENTS))('no client can update or delete %s', async (path, data) => {
    expect(await findAllowedActors((database) => database.doc(path).update(data))).toEqual([]);
    expect(await findAllowedActors((database) => database.doc(path).delete())).toEqual([]);
  });

  test.each([
    ['wallets/owner', ['owner']],
    ['payoutAccounts/owner', ['owner']],
    ['purchases/purchase', []],
    ['refunds/purchase', []],
    ['deletedBuyers/buyer', []],
    ['tips/tip', []],
    ['payouts/payout', []],
  ])('a get of %s is allowed for %j', async (path, expected) => {
    expect(await findAllowedActors((database) => database.doc(path).get())).toEqual(expected);
  });

  test.each([
    ['purchases', 'userId', 'owner', 20, ['owner']],
    ['payouts', 'userId', 'owner', 20, ['owner']],
    ['tips', 'fromId', 'owner', 20, ['owner']],
    ['tips', 'toId', 'member', 20, ['member']],
    ['tips', 'toId', 'member', 51, []],
    ['tips', 'amount', 50, 20, []],
    ['wallets', 'supportBalance', 100, 20, []],
    ['payoutAccounts', 'status', 'pending', 20, []],
  ])(
    'a query of %s where %s is %j with limit %i is allowed for %j',
    async (path, field, value, limit, expected) => {
      const runQuery = (database) =>
        database.collection(path).where(field, '==', value).limit(limit).get();

      expect(await findAllowedActors(runQuery)).toEqual(expected);
    },
  );
});
