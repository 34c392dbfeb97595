import { purchasePack, refundPurchase, tipUser } from '@/dev/billing/moneyActions';
import { PURCHASES } from '@/domain/money/purchase';
import { WALLETS } from '@/domain/money/wallet';
import { getPurchaseId } from '@/functions/src/purchases/identifiers';
import { preparePurchase } from '@/functions/src/purchases/preparePurchase';
import { createProductionStores } from '@/functions/src/purchases/stores/productionStores';
import { verifyReceipt } from '@/functions/src/purchases/verifyReceipt';
import { getCollection } from '@/functions/src/runtime/database';
import {
  buildReceiptInput,
  createHero,
  createSupporter,
  expectBalances,
  readWallet,
  replaceStores,
} from '../support/money';
import { readDocuments, server, writeDocument } from '../support/server';
import { createTestUser } from '../support/users';

let buyer;

beforeEach(async () => {
  buyer = await createSupporter();
});

test('preparePurchase returns an account token that is a UUID', async () => {
  const { accountToken } = await buyer.call(preparePurchase, null);

  expect(accountToken).toMatch(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
});

test('preparePurchase rejects an anonymous member', async () => {
  const member = await createTestUser();

  await expect(member.call(preparePurchase, null)).rejects.toMatchObject({
    code: 'email-required',
  });
});

test.each([
  ['points_100', 100],
  ['points_500', 525],
  ['points_1200', 1_300],
  ['points_3000', 3_400],
])('verifyReceipt credits %s with %i points', async (productId, expected) => {
  await buyer.call(verifyReceipt, buildReceiptInput(buyer, { productId }));

  await expectBalances(buyer, { supportBalance: expected });
});

test('verifyReceipt credits simultaneous copies of a receipt once', async () => {
  const input = buildReceiptInput(buyer);

  await Promise.all([buyer.call(verifyReceipt, input), buyer.call(verifyReceipt, input)]);

  await expectBalances(buyer, { supportBalance: 525 });
});

test.each([
  ['an unknown product', { productId: 'points_9999' }, 'receipt-invalid'],
  ['a test purchase', { isTest: true }, 'test-purchase-refused'],
])('verifyReceipt rejects %s', async (_name, overrides, code) => {
  await expect(
    buyer.call(verifyReceipt, buildReceiptInput(buyer, overrides)),
  ).rejects.toMatchObject({ code });
});

test("verifyReceipt credits a reviewer's test purchase as test points", async () => {
  const services = replaceStores({ reviewerIds: [buyer.id] });

  await buyer.call(verifyReceipt, buildReceiptInput(buyer, { isTest: true }), services);

  expect(await readWallet(buyer)).toMatchObject({ supportBalance: 525, hasTestPoints: true });
});

test.each(['appStore', 'googlePlay'])(
  'verifyReceipt fails closed for an unconfigured %s',
  async (store) => {
    const services = replaceStores(createProductionStores());
    delete process.env.IOS_BUNDLE_ID;
    delete process.env.ANDROID_PACKAGE_NAME;

    await expect(
      buyer.call(verifyReceipt, { ...buildReceiptInput(buyer), store }, services),
    ).rejects.toThrow(/environment variables are missing/);
  },
);

test('a refund of spent points makes the balance negative, and the hero keeps the tip', async () => {
  const hero = await createHero();
  const storeTxId = await purchasePack(server, buyer.id, 'points_500');
  await tipUser(server, buyer.id, { toId: hero.id, amount: 500 });

  await refundPurchase(server, storeTxId);

  await expectBalances(buyer, { supportBalance: -500 });
  await expectBalances(hero, { receivedBalance: 500 });
});

test('verifyReceipt credits nothing for the replay of a refunded receipt', async () => {
  const storeTxId = await purchasePack(server, buyer.id, 'points_500');
  await refundPurchase(server, storeTxId);

  const outcome = await buyer.call(verifyReceipt, buildReceiptInput(buyer, { storeTxId }));

  expect(outcome).toEqual({ status: 'refunded', creditedPoints: 0 });
  await expectBalances(buyer, { supportBalance: 0 });
});

test('verifyReceipt credits nothing for a receipt whose refund arrived first', async () => {
  await refundPurchase(server, 'tx-refunded');

  await buyer.call(verifyReceipt, buildReceiptInput(buyer, { storeTxId: 'tx-refunded' }));

  await expectBalances(buyer, { supportBalance: 0 });
});

test('a refund does not recreate the wallet of a deleted account', async () => {
  const storeTxId = await purchasePack(server, buyer.id, 'points_500');
  await writeDocument(PURCHASES, getPurchaseId('googlePlay', storeTxId), { userId: null });
  await getCollection(server, WALLETS).doc(buyer.id).delete();

  await refundPurchase(server, storeTxId);

  expect(await readDocuments(WALLETS)).toEqual([]);
});
