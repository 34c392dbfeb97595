import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { cashOutPoints, refundPurchase, tipUser } from '@/dev/billing/moneyActions';
import { ApiError } from '@/domain/api/errors';
import { POINT_PACKS } from '@/domain/money/packs';
import { PAYOUTS } from '@/domain/money/payout';
import { releasePayout } from '@/functions/src/operator/payoutCommands';
import { verifyReceipt } from '@/functions/src/purchases/verifyReceipt';
import {
  buildReceiptInput,
  configureStripe,
  createHero,
  expectBalances,
  expireIdempotencyKeys,
  readTransfers,
  readWallet,
  retryPayoutsAfter,
} from '../support/money';
import { expectHeroPoints } from '../support/points';
import { readDocuments, server, setServerTime } from '../support/server';

jest.mock('firebase-functions/logger');

const userIndex = fc.constantFrom(0, 1);
// A user has one receipt per pack, and few tip keys, so that replays are frequent.
const pack = fc.constantFrom(...POINT_PACKS);
const stripeSettings = fc.record({
  status: fc.constantFrom('active', 'restricted'),
  transferFault: fc.constantFrom(null, 'outage', 'lost-response', 'server-error', 'underfunded'),
});

const operation = fc.oneof(
  fc.record({ type: fc.constant('purchase'), userIndex, pack }),
  fc.record({ type: fc.constant('refund'), userIndex, pack, fraction: fc.constantFrom(0, 0.4, 1) }),
  fc.record({
    type: fc.constant('tip'),
    userIndex,
    key: fc.nat(5),
    amount: fc.constantFrom(50, 1_000, 1_205),
  }),
  fc.record({ type: fc.constant('cashOut'), userIndex, stripeSettings }),
  fc.record({ type: fc.constant('retry'), hours: fc.constantFrom(1, 25) }),
);

/** `receipts` is the stores' own account of what each user has paid for. */
const OPERATIONS = {
  async purchase({ user, receipts, pack: { productId, basePoints, bonusPoints } }) {
    const storeTxId = `${user.id}-${productId}`;
    receipts[storeTxId] = { ...receipts[storeTxId], points: basePoints + bonusPoints };
    await user.call(verifyReceipt, buildReceiptInput(user, { storeTxId, productId }));
  },
  async refund({ user, receipts, pack: { productId }, fraction }) {
    const storeTxId = `${user.id}-${productId}`;
    receipts[storeTxId] = { ...receipts[storeTxId], fraction };
    await refundPurchase(server, storeTxId, fraction);
  },
  tip: ({ user, otherUser, runId, key, amount }) =>
    tipUser(server, user.id, { id: `${runId}-${key}`, toId: otherUser.id, amount }),
  async cashOut({ user, stripeSettings: settings }) {
    await configureStripe(user, settings);
    await cashOutPoints(server, user.id, (await readWallet(user)).receivedBalance);
    await retryPayoutsAfter({ hours: 0 });
  },
  async retry({ hours }) {
    const expiredPayouts = hours > 24 ? await readDocuments(PAYOUTS, { status: 'requested' }) : [];
    for (const { id } of expiredPayouts) await expireIdempotencyKeys(id);
    await retryPayoutsAfter({ hours });
  },
};

/** Resolves to the points that the stores were paid for, less their refunds. */
async function runOperations(users, operations) {
  const context = { runId: randomUUID(), receipts: {} };
  for (const { type, userIndex: index, ...parameters } of operations) {
    setServerTime(server.getNow().getTime() + 1_000);
    await OPERATIONS[type]({
      ...context,
      ...parameters,
      user: users[index],
      otherUser: users[1 - index],
    }).catch((error) => {
      if (!(error instanceof ApiError)) throw error;
    });
  }
  return Object.values(context.receipts).reduce(
    (sum, { points = 0, fraction = 0 }) => sum + points - points * fraction,
    0,
  );
}

/** Counts the user's balances and the points behind every transfer that Stripe made to them. */
async function countHeldPoints(user) {
  const { supportBalance, receivedBalance } = await readWallet(user);
  let total = supportBalance + receivedBalance;
  for (const { id, points } of await readDocuments(PAYOUTS, { userId: user.id })) {
    total += points * (await readTransfers(id)).length;
  }
  return total;
}

test('no sequence of purchases, refunds, tips, cash-outs and faults creates or loses a point', async () => {
  const operationList = fc.array(operation, { minLength: 40, maxLength: 40 });

  await fc.assert(
    fc.asyncProperty(operationList, async (operations) => {
      const users = await Promise.all([createHero(), createHero()]);

      const paidPoints = await runOperations(users, operations);
      for (const user of users) await configureStripe(user, { transferFault: null });
      for (const { id } of await readDocuments(PAYOUTS, { status: 'requested' }))
        await releasePayout(server, [id]);
      await OPERATIONS.retry({ hours: 25 });

      expect((await countHeldPoints(users[0])) + (await countHeldPoints(users[1]))).toBe(
        paidPoints,
      );
      for (const user of users) {
        await expectBalances(user, await readWallet(user));
        await expectHeroPoints(user, 0);
      }
    }),
    { seed: 2027, numRuns: 8, endOnFailure: true },
  );

  // Guards against a seed whose sequences never reach a payout.
  const statuses = (await readDocuments(PAYOUTS)).map(({ status }) => status);
  expect(new Set(statuses)).toEqual(new Set(['paid', 'failed']));
});
