import { once } from 'node:events';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import express from 'express';
import { PURCHASES } from '@/domain/money/purchase';
import { getAccountToken } from '@/functions/src/purchases/identifiers';
import { createGooglePlay } from '@/functions/src/purchases/stores/googlePlay';
import { syncPlayPurchases } from '@/functions/src/purchases/syncPlayPurchases';
import { verifyReceipt } from '@/functions/src/purchases/verifyReceipt';
import {
  buildReceiptInput,
  createSupporter,
  expectBalances,
  replaceStores,
} from '../support/money';
import { readDocuments } from '../support/server';

const PACKAGE_NAME = 'jp.ichizen.app';
const API_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const TOKEN = 'abcdef.AO-J1Oz';

let httpServer;
let services;
let buyer;
let play;

beforeAll(async () => {
  httpServer = express()
    .get(`${API_PATH}/productsv2/tokens/${TOKEN}`, (_request, response) =>
      response.status(play.status).json(play.purchase),
    )
    .post(`${API_PATH}/products/points_500/tokens/${TOKEN}\\:consume`, (_request, response) => {
      play.isConsumed = true;
      response.sendStatus(204);
    })
    .get(`${API_PATH}/voidedpurchases`, ({ query }, response) =>
      response.json(
        query.token
          ? { voidedPurchases: play.voidedPurchases }
          : { tokenPagination: { nextPageToken: 'page-2' } },
      ),
    )
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  const client = new auth.OAuth2({ credentials: { access_token: 'test' } });
  const rootUrl = `http://127.0.0.1:${httpServer.address().port}`;
  // The client's default fetch is loaded with a native import(), which Jest cannot run.
  const { purchases } = androidpublisher({
    version: 'v3',
    auth: client,
    rootUrl,
    retry: false,
    fetchImplementation: fetch,
  });
  services = replaceStores({
    googlePlay: createGooglePlay(async () => ({ packageName: PACKAGE_NAME, purchases })),
  });
});

afterAll(() => httpServer.close());

beforeEach(async () => {
  buyer = await createSupporter();
  play = { status: 200, isConsumed: false, voidedPurchases: [], purchase: buildPurchase() };
});

function buildPurchase({
  purchaseState = 'PURCHASED',
  quantity = 1,
  refundableQuantity = quantity,
  ...overrides
} = {}) {
  return {
    productLineItem: [
      { productId: 'points_500', productOfferDetails: { quantity, refundableQuantity } },
    ],
    purchaseStateContext: { purchaseState },
    obfuscatedExternalAccountId: getAccountToken(buyer.id),
    ...overrides,
  };
}

function submitReceipt(receipt = TOKEN) {
  return buyer.call(verifyReceipt, { store: 'googlePlay', receipt }, services);
}

test('verifyReceipt credits and consumes a Google Play purchase', async () => {
  await submitReceipt();

  await expectBalances(buyer, { supportBalance: 525 });
  expect(play.isConsumed).toBe(true);
});

test("the Google Play verifier rejects the fake billing's receipt", async () => {
  await expect(submitReceipt(buildReceiptInput(buyer).receipt)).rejects.toMatchObject({
    code: 'receipt-invalid',
  });
});

test.each([
  [
    "another user's purchase",
    { obfuscatedExternalAccountId: getAccountToken('other') },
    'receipt-account-mismatch',
  ],
  [
    "a member's test purchase",
    { testPurchaseContext: { fopType: 'TEST' } },
    'test-purchase-refused',
  ],
  ['a quantity of 2', { quantity: 2 }, 'receipt-invalid'],
])('verifyReceipt rejects %s, and leaves it unconsumed', async (_name, overrides, code) => {
  play.purchase = buildPurchase(overrides);

  await expect(submitReceipt()).rejects.toMatchObject({ code });
  expect(play.isConsumed).toBe(false);
});

test('verifyReceipt credits nothing for a purchase that Google has refunded', async () => {
  play.purchase = buildPurchase({ refundableQuantity: 0 });

  expect(await submitReceipt()).toEqual({ status: 'cancelled', creditedPoints: 0 });
});

test('the Google Play verifier reports an outage as retryable', async () => {
  play.status = 503;

  await expect(submitReceipt()).rejects.toMatchObject({ code: 'provider-unavailable' });
});

test('syncPlayPurchases reverses a voided purchase once over two runs', async () => {
  await submitReceipt();
  play.voidedPurchases = [{ purchaseToken: TOKEN, voidedTimeMillis: '1800000000000' }];

  await syncPlayPurchases.run(services);
  await syncPlayPurchases.run(services);

  await expectBalances(buyer, { supportBalance: 0 });
});

describe('a pending payment', () => {
  beforeEach(async () => {
    play.purchase = buildPurchase({ purchaseState: 'PENDING' });
    await submitReceipt();
  });

  test('is neither credited nor consumed', async () => {
    await expectBalances(buyer, { supportBalance: 0 });
    expect(play.isConsumed).toBe(false);
  });

  test('is credited by syncPlayPurchases once it completes', async () => {
    play.purchase = buildPurchase();

    await syncPlayPurchases.run(services);

    await expectBalances(buyer, { supportBalance: 525 });
  });

  test('is credited by syncPlayPurchases even if listing refunds fails', async () => {
    play.purchase = buildPurchase();
    jest.spyOn(services.stores.googlePlay, 'listRefunds').mockRejectedValueOnce(new Error('403'));

    await expect(syncPlayPurchases.run(services)).rejects.toThrow('403');

    await expectBalances(buyer, { supportBalance: 525 });
  });

  test('is removed by syncPlayPurchases once it expires', async () => {
    play.purchase = buildPurchase({ purchaseState: 'CANCELLED' });

    await syncPlayPurchases.run(services);

    expect(await readDocuments(PURCHASES)).toEqual([]);
  });
});
