import { cashOutPoints, purchasePack, refundPurchase } from '@/dev/billing/moneyActions';
import { getCaseId } from '@/domain/moderation/moderationCase';
import { syncLikeNotification } from '@/functions/src/notifications/syncLikeNotification';
import { processPayout } from '@/functions/src/payouts/processPayout';
import { refreshPayoutAccount } from '@/functions/src/payouts/refreshPayoutAccount';
import { editPost } from '@/functions/src/posts/editPost';
import { getPurchaseId } from '@/functions/src/purchases/identifiers';
import { runTransaction } from '@/functions/src/runtime/database';
import { saveChanges } from '@/functions/src/runtime/saveChanges';
import { addReports, buildTarget } from '../support/moderation';
import { createHero } from '../support/money';
import { createTestPost } from '../support/posts';
import { server } from '../support/server';

const PLACE = { label: 'Riverbank', landmark: null, isNearby: false };

let author;
let post;

beforeEach(async () => {
  author = await createHero(1_000);
  post = await createTestPost(author, { place: PLACE });
});

/** Asserts that `changeDocument` writes the document at `path`, and keeps its unknown `field`. */
async function expectFieldKept(path, changeDocument, field = 'futureField') {
  const reference = server.firestore.doc(path);
  await reference.update({ [field]: 'kept' });
  const before = await reference.get();

  await changeDocument();

  const after = await reference.get();
  expect(after.data()).not.toEqual(before.data());
  expect(after.get(field)).toBe('kept');
}

test.each(['futureField', 'place.futureField'])('an edit keeps %s of a post', (field) =>
  expectFieldKept(
    `posts/${post.id}`,
    () => author.call(editPost, { ...post, postId: post.id, text: 'Edited' }),
    field,
  ),
);

test('a new post keeps an unknown field of the daily count', () =>
  expectFieldKept(`dailyPostCounts/${author.id}`, () => createTestPost(author)));

test('a like keeps an unknown field of its notification', async () => {
  await syncLikeNotification(server, {
    post,
    like: { userId: 'first', createdAt: server.getNow() },
  });

  await expectFieldKept(`notifications/like_${post.id}`, () =>
    syncLikeNotification(server, { post, like: { userId: 'second', createdAt: server.getNow() } }),
  );
});

test('a report keeps an unknown field of its case', async () => {
  const target = buildTarget('post', post);
  await addReports(target, 1);

  await expectFieldKept(`moderationCases/${getCaseId(target)}`, () => addReports(target, 1));
});

test('a refund keeps an unknown field of its purchase', async () => {
  const storeTxId = await purchasePack(server, author.id, 'points_500');

  await expectFieldKept(`purchases/${getPurchaseId('googlePlay', storeTxId)}`, () =>
    refundPurchase(server, storeTxId),
  );
});

test('a transfer keeps an unknown field of its payout', async () => {
  const payoutId = await cashOutPoints(server, author.id, 1_000);

  await expectFieldKept(`payouts/${payoutId}`, () => processPayout(server, payoutId));
});

test('a refresh keeps an unknown field of the payout account', () =>
  expectFieldKept(`payoutAccounts/${author.id}`, () => author.call(refreshPayoutAccount, null)));

test('saveChanges removes a field and a map key that `after` lacks', async () => {
  const reference = server.firestore.doc('items/a');
  const before = { counts: { a: 1, b: 2 }, note: 'optional' };
  const after = { counts: { a: 1 } };
  await reference.set(before);

  await runTransaction(server, async (transaction) =>
    saveChanges(transaction, reference, { before, after }),
  );

  expect((await reference.get()).data()).toEqual(after);
});
