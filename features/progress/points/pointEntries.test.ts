import { buildPointEntries, splitReversal } from './pointEntries';

const LIKE = {
  id: 'like',
  reason: 'like-added',
  refId: 'beach',
  amount: 1,
  month: '2027-03',
  createdAt: new Date('2027-03-02T00:00:00+09:00'),
};

test("buildPointEntries merges a day's likes on one post across other rows", () => {
  const rows = [LIKE, { ...LIKE, refId: 'patrol' }, LIKE, LIKE];

  expect(buildPointEntries(rows)).toMatchObject([
    { refId: 'beach', amount: 3, rowCount: 3 },
    { refId: 'patrol', amount: 1, rowCount: 1 },
  ]);
});

test.each([
  ['the previous JST day', { createdAt: new Date('2027-03-01T23:59:00+09:00') }],
  ['an unlike', { reason: 'like-removed', amount: -1 }],
  ['the publication', { id: 'post', reason: 'post-published', amount: 16 }],
])('buildPointEntries keeps %s separate from a like', (_name, fields) => {
  expect(buildPointEntries([LIKE, { ...LIKE, ...fields }])).toHaveLength(2);
});

test.each([
  ['2027-01', -19, { activityPoints: 16, likePoints: 3 }],
  ['2027-02', -20, { activityPoints: 0, likePoints: 20 }],
  ['2027-01', -1, { activityPoints: 0, likePoints: 1 }],
])('splitReversal splits the %s row of %d points', (month, amount, expected) => {
  const post = { pointsAwarded: 16, earnedPoints: { '2027-02': 20, '2027-01': 19 } };

  expect(splitReversal({ month, amount }, post)).toEqual(expected);
});
