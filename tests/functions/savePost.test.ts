import { LEDGER } from '@/domain/points/ledger';
import { STATISTICS } from '@/domain/users/statistics';
import { expectHeroPoints, readScorePoints } from '../support/points';
import { changeTestPost, createTestPost, likePost } from '../support/posts';
import { readDocument, readDocuments, setServerTime } from '../support/server';
import { createTestUsers } from '../support/users';

let author;
let post;

// The post earns 16 points in January and 1 like in February.
beforeEach(async () => {
  setServerTime('2027-01-31T12:00:00+09:00');
  const users = await createTestUsers(2);
  author = users[0];
  post = await createTestPost(author, { minutes: 60 });
  setServerTime('2027-02-01T12:00:00+09:00');
  await likePost(users[1], post);
  setServerTime('2027-03-01T12:00:00+09:00');
});

function hidePost(hiddenReason) {
  return changeTestPost(author, post, { status: 'hidden', hiddenReason });
}

function restorePost() {
  return changeTestPost(author, post, { status: 'visible', hiddenReason: null });
}

test.each(['reports', 'author'])(
  'savePost keeps the points of a post with hiddenReason %s',
  async (hiddenReason) => {
    await hidePost(hiddenReason);

    await expectHeroPoints(author, 17);
  },
);

test("savePost reverses the points once for a moderator's repeated hide", async () => {
  await hidePost('moderator');
  await hidePost('moderator');

  await expectHeroPoints(author, 0);
  expect(await readDocuments(LEDGER, { reason: 'post-hidden' })).toMatchObject([
    { month: '2027-01', amount: -16 },
    { month: '2027-02', amount: -1 },
  ]);
});

test('savePost credits a restored post in the months in which it earned', async () => {
  await hidePost('moderator');

  await restorePost();

  await expectHeroPoints(author, 17);
  expect(await readScorePoints(author, '2027-01')).toBe(16);
  expect(await readScorePoints(author, '2027-02')).toBe(1);
});

test('savePost credits nothing for restoring a post that kept its points', async () => {
  await hidePost('reports');

  await restorePost();

  await expectHeroPoints(author, 17);
});

test('savePost removes a hidden post from the statistics once', async () => {
  await hidePost('reports');
  await hidePost('moderator');

  expect(await readDocument(STATISTICS, author.id)).toMatchObject({
    postCount: 0,
    minutes: 0,
    likeCount: 0,
  });
});

test('savePost returns a restored post to the statistics', async () => {
  const expected = await readDocument(STATISTICS, author.id);
  await hidePost('moderator');

  await restorePost();

  expect(await readDocument(STATISTICS, author.id)).toEqual(expected);
});
