import { tipUser } from '@/dev/billing/moneyActions';
import { getOwnPosition } from '@/functions/src/ranking/getOwnPosition';
import { onUserWritten } from '@/functions/src/users/onUserWritten';
import { createTestComment } from '../support/comments';
import { createSupporter, expectBalances } from '../support/money';
import { expectHeroPoints } from '../support/points';
import { createTestPost } from '../support/posts';
import { setOption } from '../support/privacy';
import { server } from '../support/server';
import { createTestUser } from '../support/users';

let author;
let post;

beforeEach(async () => {
  author = await createTestUser();
  post = await createTestPost(author);
});

async function setRanked(isRanked) {
  const before = await author.readProfile();
  await setOption(author, 'isRanked', isRanked);
  await onUserWritten.handle(server, { before, after: await author.readProfile() });
}

function fetchPosition() {
  return author.call(getOwnPosition, { period: 'all', prefecture: null });
}

test('leaving the rankings removes the position and keeps the points', async () => {
  await setRanked(false);

  expect(await fetchPosition()).toBeNull();
  await expectHeroPoints(author, 16);
});

test('a later post does not list a member who left the rankings', async () => {
  await setRanked(false);

  await createTestPost(author);

  expect(await fetchPosition()).toBeNull();
});

test('rejoining the rankings restores the position', async () => {
  await setRanked(false);

  await setRanked(true);

  expect(await fetchPosition()).toMatchObject({ position: 1, points: 16 });
});

test("createComment rejects another member's comment after the opt-out", async () => {
  await setOption(author, 'acceptsComments', false);

  await expect(createTestComment(await createTestUser(), post)).rejects.toMatchObject({
    code: 'comments-disabled',
  });
});

test("createComment accepts the author's own comment after the opt-out", async () => {
  await setOption(author, 'acceptsComments', false);

  expect(await createTestComment(author, post)).toMatchObject({ status: 'visible' });
});

test('sendTip rejects a tip after the opt-out, and debits nothing', async () => {
  const sender = await createSupporter(100);
  await setOption(author, 'acceptsTips', false);

  const request = tipUser(server, sender.id, { toId: author.id, postId: post.id, amount: 60 });

  await expect(request).rejects.toMatchObject({ code: 'tips-disabled' });
  await expectBalances(sender, { supportBalance: 100 });
});

test('sendTip confirms a retried tip that preceded the opt-out', async () => {
  const sender = await createSupporter(100);
  const tip = { id: 'key', toId: author.id, amount: 60 };
  await tipUser(server, sender.id, tip);
  await setOption(author, 'acceptsTips', false);

  expect(await tipUser(server, sender.id, tip)).toMatchObject({ isReplay: true });
});
