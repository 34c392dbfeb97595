import { getAccountToken } from '@/functions/src/purchases/identifiers';
import { receiveAppStoreNotification } from '@/functions/src/purchases/receiveAppStoreNotification';
import { createAppStore } from '@/functions/src/purchases/stores/appStore';
import { verifyReceipt } from '@/functions/src/purchases/verifyReceipt';
import { createAppleSigner } from '../support/appleSigner';
import {
  buildReceiptInput,
  callWebhook,
  createSupporter,
  expectBalances,
  replaceStores,
} from '../support/money';

jest.mock('firebase-functions/logger');

const APP = { bundleId: 'jp.ichizen.app', appAppleId: 1234 };
const REFUND_TIME = Date.parse('2027-02-01T00:00:00Z');

const apple = createAppleSigner();
const untrustedSigner = createAppleSigner();
const services = replaceStores({
  appStore: createAppStore(() => ({
    ...APP,
    rootCertificates: [apple.rootCertificate],
    hasOnlineChecks: false,
  })),
});

let buyer;

beforeEach(async () => {
  buyer = await createSupporter();
});

function buildTransaction(overrides = {}) {
  return {
    transactionId: '2000000001',
    bundleId: APP.bundleId,
    environment: 'Production',
    productId: 'points_500',
    quantity: 1,
    appAccountToken: getAccountToken(buyer.id),
    ...overrides,
  };
}

function signTransaction(overrides) {
  return apple.signPayload(buildTransaction(overrides));
}

function submitReceipt(receipt) {
  return buyer.call(verifyReceipt, { store: 'appStore', receipt }, services);
}

function sendNotification(notificationType, transactionFields, signer = apple) {
  const signedTransactionInfo = signer.signPayload(buildTransaction(transactionFields));
  const signedPayload = signer.signPayload({
    notificationType,
    signedDate: REFUND_TIME + 60_000,
    data: { ...APP, environment: 'Production', signedTransactionInfo },
  });
  return callWebhook(receiveAppStoreNotification, { body: { signedPayload } }, services);
}

test('the App Store verifier credits the signed product and quantity', async () => {
  await submitReceipt(signTransaction({ quantity: 2 }));

  await expectBalances(buyer, { supportBalance: 1_050 });
});

test.each([
  ["the fake billing's receipt", () => buildReceiptInput(buyer).receipt],
  ['an unsigned receipt', () => apple.encodeUnsigned(buildTransaction())],
  [
    'an unsigned Xcode receipt',
    () => apple.encodeUnsigned(buildTransaction({ environment: 'Xcode' })),
  ],
  ['a receipt under another root', () => untrustedSigner.signPayload(buildTransaction())],
  ["another app's receipt", () => signTransaction({ bundleId: 'com.example.other' })],
])('the App Store verifier rejects %s', async (_name, buildReceipt) => {
  await expect(submitReceipt(buildReceipt())).rejects.toMatchObject({ code: 'receipt-invalid' });
});

test.each([
  [
    "another user's receipt",
    { appAccountToken: getAccountToken('other') },
    'receipt-account-mismatch',
  ],
  ['a receipt without a buyer', { appAccountToken: undefined }, 'receipt-account-mismatch'],
  ["a member's sandbox receipt", { environment: 'Sandbox' }, 'test-purchase-refused'],
])('verifyReceipt rejects %s from the App Store', async (_name, overrides, code) => {
  await expect(submitReceipt(signTransaction(overrides))).rejects.toMatchObject({ code });
});

test('verifyReceipt credits nothing for a revoked transaction', async () => {
  await submitReceipt(signTransaction({ revocationDate: REFUND_TIME }));

  await expectBalances(buyer, { supportBalance: 0 });
});

describe('receiveAppStoreNotification', () => {
  beforeEach(() => submitReceipt(signTransaction()));

  test('reverses a repeated refund once', async () => {
    await sendNotification('REFUND', { revocationDate: REFUND_TIME });
    await sendNotification('REFUND', { revocationDate: REFUND_TIME });

    await expectBalances(buyer, { supportBalance: 0 });
  });

  test('reverses 40% of the points for a 40% refund', async () => {
    await sendNotification('REFUND', { revocationDate: REFUND_TIME, revocationPercentage: 40_000 });

    await expectBalances(buyer, { supportBalance: 315 });
  });

  test('returns the points of a reversed refund', async () => {
    await sendNotification('REFUND', { revocationDate: REFUND_TIME });
    await sendNotification('REFUND_REVERSED');

    await expectBalances(buyer, { supportBalance: 525 });
  });

  test('ignores a refund that arrives after its own reversal', async () => {
    await sendNotification('REFUND_REVERSED');
    await sendNotification('REFUND', { revocationDate: REFUND_TIME });

    await expectBalances(buyer, { supportBalance: 525 });
  });

  test('rejects a notification under another root', async () => {
    const status = await sendNotification(
      'REFUND',
      { revocationDate: REFUND_TIME },
      untrustedSigner,
    );

    expect(status).toBe(400);
    await expectBalances(buyer, { supportBalance: 525 });
  });
});
