import * as logger from 'firebase-functions/logger';
import { cashOutPoints, purchasePack, tipUser } from '@/dev/billing/moneyActions';
import { PAYOUTS } from '@/domain/money/payout';
import { PURCHASES } from '@/domain/money/purchase';
import { USERS } from '@/domain/users/user';
import { deleteAccount } from '@/functions/src/accountDeletion/deleteAccount';
import { finishAccountDeletions } from '@/functions/src/accountDeletion/finishAccountDeletions';
import { runOperatorCommand } from '@/functions/src/operator/runOperatorCommand';
import { getTransferDate } from '@/functions/src/payouts/getTransferDate';
import { readPayoutDelayDays } from '@/functions/src/payouts/payoutDelay';
import { processPayout } from '@/functions/src/payouts/processPayout';
import { recordRefund } from '@/functions/src/purchases/refunds';
import { runDeletion } from '../support/accountDeletion';
import {
  configureStripe,
  createHero,
  createSupporter,
  expectBalances,
  readTransfers,
  readWallet,
  retryPayoutsAfter,
} from '../support/money';
import {
  readDocument,
  readDocuments,
  server,
  setServerTime,
  writeDocument,
} from '../support/server';

jest.mock('firebase-functions/logger');

const WAITING_PERIOD = { hours: 14 * 24 };
const delayingServer = { ...server, getPayoutDelayDays: () => 14 };

let buyer;
let hero;
let storeTxId;
let payoutId;

beforeEach(async () => {
  [buyer, hero] = await Promise.all([createSupporter(), createHero()]);
  setServerTime('2027-03-01T03:00:00Z');
  storeTxId = await purchasePack(server, buyer.id, 'points_3000');
  await tipUser(server, buyer.id, { toId: hero.id, amount: 3_400 });
  payoutId = await cashOutPoints(delayingServer, hero.id, 3_400);
});

afterEach(() => delete process.env.PAYOUT_DELAY_DAYS);

function refundPurchase(refundedTxId = storeTxId) {
  const refund = { storeTxId: refundedTxId, fraction: 1, decidedAt: new Date('2027-03-02') };
  return recordRefund(server, 'googlePlay', refund);
}

async function deleteBuyer() {
  await buyer.call(deleteAccount, null);
  setServerTime('2027-03-02T03:00:00Z');
  await finishAccountDeletions.run(server);
}

async function readStatus() {
  return (await readDocument(PAYOUTS, payoutId)).status;
}

function runCommand(...words) {
  return runOperatorCommand(server, words);
}

describe('the waiting period', () => {
  test.each([
    ['', 14],
    ['0', 0],
    ['30', 30],
  ])('for PAYOUT_DELAY_DAYS=%j is %d days', (value, expected) => {
    process.env.PAYOUT_DELAY_DAYS = value;

    expect(readPayoutDelayDays()).toBe(expected);
  });

  test('ends on the date that getTransferDate returns', async () => {
    expect(await hero.call(getTransferDate, null, delayingServer)).toEqual({
      transferDate: '2027-03-15',
    });
  });

  test('allows no transfer before its end', async () => {
    await processPayout(server, payoutId);
    await retryPayoutsAfter({ hours: WAITING_PERIOD.hours - 1 });

    expect(await readTransfers(payoutId)).toEqual([]);
  });

  test('is followed by the transfer', async () => {
    await retryPayoutsAfter(WAITING_PERIOD);

    expect(await readTransfers(payoutId)).toMatchObject([{ amount: 3_060 }]);
  });
});

describe.each([
  ['a buyer', async () => {}],
  ['a deleted buyer', deleteBuyer],
])('a refund to %s', (_description, arrangeBuyer) => {
  test('holds the payout if it leaves them negative', async () => {
    await arrangeBuyer();

    await refundPurchase();
    await retryPayoutsAfter(WAITING_PERIOD);

    expect(await readStatus()).toBe('requested');
    expect(await readTransfers(payoutId)).toEqual([]);
  });

  test('holds nothing if their balance covers it', async () => {
    await purchasePack(server, buyer.id, 'points_3000');
    await arrangeBuyer();

    await refundPurchase();
    await retryPayoutsAfter(WAITING_PERIOD);

    expect(await readStatus()).toBe('paid');
  });

  test('holds the payout once the purchase that covered it is refunded too', async () => {
    setServerTime('2027-03-01T04:00:00Z');
    const laterTxId = await purchasePack(server, buyer.id, 'points_3000');
    await arrangeBuyer();
    await refundPurchase();

    await refundPurchase(laterTxId);
    await retryPayoutsAfter(WAITING_PERIOD);

    expect(await readStatus()).toBe('requested');
  });

  test('holds only the heroes who were tipped after the purchase', async () => {
    const laterHero = await createHero();
    setServerTime('2027-03-01T04:00:00Z');
    const laterTxId = await purchasePack(server, buyer.id, 'points_500');
    await tipUser(server, buyer.id, { toId: laterHero.id, amount: 500 });
    await arrangeBuyer();

    await refundPurchase(laterTxId);

    expect((await readWallet(hero)).refundedPurchaseIds).toHaveLength(0);
    expect((await readWallet(laterHero)).refundedPurchaseIds).toHaveLength(1);
  });
});

describe('for a held payout,', () => {
  beforeEach(() => refundPurchase());

  test('list-payouts names the refund', async () => {
    expect((await runCommand('list-payouts')).split('\n')).toEqual([
      'Pending payouts (1):',
      `${payoutId}  ¥3060  hero ${hero.id}  requested  needs review`,
      expect.stringContaining(`3400 points refunded to ${buyer.id}`),
    ]);
  });

  test('release-payout pays it, also if the store repeats the refund', async () => {
    await retryPayoutsAfter(WAITING_PERIOD);

    await runCommand('release-payout', payoutId);
    await refundPurchase();
    await retryPayoutsAfter({ hours: 1 });

    expect(await readStatus()).toBe('paid');
  });

  test('release-payout keeps the waiting period', async () => {
    await runCommand('release-payout', payoutId);
    await retryPayoutsAfter({ hours: 1 });

    expect(await readStatus()).toBe('requested');
  });

  test('cancel-payout returns its points once', async () => {
    await runCommand('cancel-payout', payoutId);

    await expect(runCommand('cancel-payout', payoutId)).rejects.toThrow('status (failed)');
    await expectBalances(hero, { receivedBalance: 3_400 });
  });

  test("cancel-payout leaves the hero's next payout held", async () => {
    await runCommand('cancel-payout', payoutId);

    payoutId = await cashOutPoints(delayingServer, hero.id, 3_400);
    await retryPayoutsAfter(WAITING_PERIOD);

    expect(await readStatus()).toBe('requested');
  });
});

test('cancel-payout rejects a payout that Stripe may still execute', async () => {
  await configureStripe(hero, { transferFault: 'outage' });
  await retryPayoutsAfter(WAITING_PERIOD);

  await expect(runCommand('cancel-payout', payoutId)).rejects.toThrow('may still take effect');
});

test.each(['release-payout', 'cancel-payout'])('%s rejects an unknown id', async (command) => {
  await expect(runCommand(command, 'unknown')).rejects.toThrow('matches no payout');
});

test('a refund to a buyer who was deleted under 1.0.0 is recorded once, with a warning', async () => {
  await deleteBuyer();
  await server.firestore.recursiveDelete(server.firestore.collection('deletedBuyers'));
  logger.warn.mockClear();

  await refundPurchase();
  await refundPurchase();

  expect(await readDocuments(PURCHASES)).toMatchObject([{ userId: null, refundedPoints: 3_400 }]);
  expect(logger.warn).toHaveBeenCalledTimes(1);
});

describe("a suspended hero's deletion", () => {
  beforeEach(() => writeDocument(USERS, hero.id, { status: 'suspended' }));

  test('cancels their waiting payout', async () => {
    await runDeletion(hero);

    expect(await readDocument(PAYOUTS, payoutId)).toMatchObject({ status: 'failed', userId: null });
  });

  test('is rejected while Stripe may have made the transfer', async () => {
    await writeDocument(PAYOUTS, payoutId, { unknownOutcomeAt: server.getNow() });

    await expect(runDeletion(hero)).rejects.toMatchObject({ code: 'payout-pending' });
  });
});
