import { randomUUID } from 'node:crypto';
import { formatFakeReceipt } from '@/dev/billing/fakeReceipt';
import { enablePayoutAccount, grantBalance } from '@/dev/billing/moneyActions';
import { configureStripeAccount } from '@/dev/stripe/accountSettings';
import { buildEmptyWallet, WALLETS } from '@/domain/money/wallet';
import { LEDGER } from '@/domain/points/ledger';
import { retryPayouts } from '@/functions/src/payouts/retryPayouts';
import { getAccountToken } from '@/functions/src/purchases/identifiers';
import { endpoints, readDocument, readDocuments, server, setServerTime } from './server';
import { createTestUser } from './users';

const STRIPE_URL = `http://127.0.0.1:${endpoints.ports.stripe}`;

/** Creates a verified member. */
export async function createSupporter(supportBalance = 0) {
  const user = await createTestUser({
    displayName: 'Haruka',
    email: `${randomUUID()}@example.com`,
  });
  if (supportBalance !== 0) await grantBalance(server, user.id, 'supportBalance', supportBalance);
  return user;
}

/** Creates a verified member with an enabled payout account. */
export async function createHero(receivedBalance = 0) {
  const user = await createTestUser({
    displayName: 'Takeshi',
    email: `${randomUUID()}@example.com`,
  });
  if (receivedBalance > 0) await grantBalance(server, user.id, 'receivedBalance', receivedBalance);
  return { ...user, providerAccountId: await enablePayoutAccount(server, user.id) };
}

export async function readWallet(user) {
  return (await readDocument(WALLETS, user.id)) ?? buildEmptyWallet(user.id);
}

/** Asserts that the user's two balances, and the sums of their ledger rows, equal `expected`. */
export async function expectBalances(user, { supportBalance = 0, receivedBalance = 0 }) {
  const expected = { supportBalance, receivedBalance };
  const ledger = { supportBalance: 0, receivedBalance: 0 };
  for (const row of await readDocuments(LEDGER, { userId: user.id, wallet: 'support' })) {
    ledger[row.balance] += row.amount;
  }
  expect({ wallet: await readWallet(user), ledger }).toMatchObject({
    wallet: expected,
    ledger: expected,
  });
}

/** Builds the input of verifyReceipt for the 500-point pack. */
export function buildReceiptInput(buyer, overrides = {}) {
  const fields = {
    storeTxId: 'tx-1',
    productId: 'points_500',
    accountToken: getAccountToken(buyer.id),
  };
  return { store: 'googlePlay', receipt: formatFakeReceipt({ ...fields, ...overrides }) };
}

export function replaceStores(overrides) {
  return { ...server, stores: { ...server.stores, ...overrides } };
}

/** Calls a webhook in-process, and returns the HTTP status of its response. */
export async function callWebhook(webhook, request, services = server) {
  const setStatus = jest.fn().mockReturnThis();
  const response = { sendStatus: setStatus, status: setStatus, json: jest.fn() };
  await webhook.handle(services, request, response);
  return setStatus.mock.lastCall[0];
}

export function configureStripe({ providerAccountId }, changes) {
  return configureStripeAccount(endpoints, providerAccountId, changes);
}

export async function readTransfers(payoutId) {
  const response = await fetch(`${STRIPE_URL}/v1/transfers?transfer_group=${payoutId}`);
  return (await response.json()).data;
}

export function expireIdempotencyKeys(payoutId) {
  return fetch(`${STRIPE_URL}/idempotency-keys/${payoutId}`, { method: 'DELETE' });
}

export function retryPayoutsAfter({ hours }) {
  setServerTime(server.getNow().getTime() + hours * 60 * 60 * 1000);
  return retryPayouts.run(server);
}
