import { cashOutPoints, grantBalance } from '@/dev/billing/moneyActions';
import { PAYOUTS } from '@/domain/money/payout';
import { PAYOUT_ACCOUNTS } from '@/domain/money/payoutAccount';
import { WALLETS } from '@/domain/money/wallet';
import { USERS } from '@/domain/users/user';
import { processPayout } from '@/functions/src/payouts/processPayout';
import { requestPayout } from '@/functions/src/payouts/requestPayout';
import {
  configureStripe,
  createHero,
  expectBalances,
  expireIdempotencyKeys,
  readTransfers,
  retryPayoutsAfter,
} from '../support/money';
import { readDocument, readDocuments, server, writeDocument } from '../support/server';

jest.mock('firebase-functions/logger');

let hero;

beforeEach(async () => {
  hero = await createHero(1_500);
});

describe('requestPayout', () => {
  test('returns a requested payout of 1,350 yen for 1,500 points, also on a retry', async () => {
    await hero.call(requestPayout, { id: 'payout', points: 1_500 });

    const result = await hero.call(requestPayout, { id: 'payout', points: 1_500 });

    expect(result).toEqual({ status: 'requested', yenAmount: 1_350 });
    await expectBalances(hero, { receivedBalance: 0 });
  });

  test('leaves a tip that arrived after the balance was displayed', async () => {
    await grantBalance(server, hero.id, 'receivedBalance', 50);

    await cashOutPoints(server, hero.id, 1_500);

    await expectBalances(hero, { receivedBalance: 50 });
  });

  test('creates one payout for two simultaneous requests that the balance affords', async () => {
    await grantBalance(server, hero.id, 'receivedBalance', 1_500);

    const results = await Promise.allSettled([
      cashOutPoints(server, hero.id, 1_500),
      cashOutPoints(server, hero.id, 1_500),
    ]);

    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['payout-pending']);
    expect(await readDocuments(PAYOUTS)).toHaveLength(1);
    await expectBalances(hero, { receivedBalance: 1_500 });
  });

  test('rejects 999 points', async () => {
    await expect(cashOutPoints(server, hero.id, 999)).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });

  test('does not cash out support points', async () => {
    await grantBalance(server, hero.id, 'supportBalance', 3_400);

    await expect(cashOutPoints(server, hero.id, 1_501)).rejects.toMatchObject({
      code: 'insufficient-balance',
    });
  });

  test.each([
    ['a pending account', PAYOUT_ACCOUNTS, { status: 'pending' }, 'payout-account-required'],
    ['a restricted account', PAYOUT_ACCOUNTS, { status: 'restricted' }, 'payout-account-required'],
    ['a wallet with test points', WALLETS, { hasTestPoints: true }, 'reviewer-restricted'],
    ['a suspended user', USERS, { status: 'suspended' }, 'account-suspended'],
  ])('rejects %s', async (_name, collection, fields, code) => {
    await writeDocument(collection, hero.id, fields);

    await expect(cashOutPoints(server, hero.id, 1_500)).rejects.toMatchObject({ code });
  });
});

describe('processPayout', () => {
  let payoutId;

  beforeEach(async () => {
    payoutId = await cashOutPoints(server, hero.id, 1_500);
  });

  async function processWithFault(transferFault) {
    await configureStripe(hero, { transferFault });
    await processPayout(server, payoutId);
    await configureStripe(hero, { transferFault: null });
  }

  /** Asserts the status, with the transfers and the balance that it implies. */
  async function expectPayoutStatus(expected) {
    const { status, providerRef } = await readDocument(PAYOUTS, payoutId);
    const transfer = { id: providerRef, amount: 1_350, destination: hero.providerAccountId };
    expect(status).toBe(expected);
    expect(await readTransfers(payoutId)).toMatchObject(expected === 'paid' ? [transfer] : []);
    await expectBalances(hero, { receivedBalance: expected === 'failed' ? 1_500 : 0 });
  }

  test('pays once for simultaneous deliveries of its trigger', async () => {
    await Promise.all([processPayout(server, payoutId), processPayout(server, payoutId)]);

    await expectPayoutStatus('paid');
  });

  test('returns the points once when Stripe rejects the transfer', async () => {
    await configureStripe(hero, { status: 'restricted' });

    await processPayout(server, payoutId);
    await processPayout(server, payoutId);

    await expectPayoutStatus('failed');
  });

  test.each(['outage', 'rate-limit', 'server-error', 'underfunded'])(
    'leaves the payout requested after the fault %s',
    async (fault) => {
      await processWithFault(fault);

      await expectPayoutStatus('requested');
    },
  );

  test.each(['outage', 'rate-limit', 'lost-response', 'underfunded'])(
    'pays once on the retry after the fault %s',
    async (fault) => {
      await processWithFault(fault);

      await retryPayoutsAfter({ hours: 1 });

      await expectPayoutStatus('paid');
    },
  );

  test.each(['lost-response', 'server-error'])(
    'pays once after the fault %s and the expiry of the key',
    async (fault) => {
      await processWithFault(fault);
      await expireIdempotencyKeys(payoutId);

      await retryPayoutsAfter({ hours: 25 });

      await expectPayoutStatus('paid');
    },
  );

  test('pays once after a crash between the transfer and its record', async () => {
    async function createTransfer(request) {
      await server.payoutProvider.createTransfer(request);
      throw new Error('crash');
    }
    const services = { ...server, payoutProvider: { ...server.payoutProvider, createTransfer } };
    await expect(processPayout(services, payoutId)).rejects.toThrow('crash');
    await expireIdempotencyKeys(payoutId);

    await retryPayoutsAfter({ hours: 25 });

    await expectPayoutStatus('paid');
  });

  test.each([
    [23, 'requested'],
    [25, 'failed'],
  ])(
    'leaves a payout rejected %i hours after an unknown outcome as %s',
    async (hours, expected) => {
      await processWithFault('outage');
      await configureStripe(hero, { status: 'restricted' });

      await retryPayoutsAfter({ hours });

      await expectPayoutStatus(expected);
    },
  );

  test('returns the points of a user who was suspended meanwhile', async () => {
    await writeDocument(USERS, hero.id, { status: 'suspended' });

    await processPayout(server, payoutId);

    await expectPayoutStatus('failed');
  });
});
