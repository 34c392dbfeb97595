import { randomUUID } from 'node:crypto';
import { subSeconds } from 'date-fns';
import { accountSettingsSchema } from '@/dev/stripe/accountSettings';
import { POINT_PACKS } from '@/domain/money/packs';
import { requestPayout } from '@/functions/src/payouts/requestPayout';
import { recordRefund } from '@/functions/src/purchases/refunds';
import { verifyReceipt } from '@/functions/src/purchases/verifyReceipt';
import { sendTip } from '@/functions/src/tips/sendTip';
import { buildReceiptInput, configureStripe } from '../../support/money';
import { server } from '../../support/server';

const TRANSFER_FAULTS = accountSettingsSchema.shape.transferFault.unwrap().options;

export const MONEY_OPERATIONS = [
  { weight: 6, run: purchasePack },
  { weight: 2, run: refundReceipt },
  { weight: 8, run: tipAuthor },
  { weight: 4, run: cashOutPoints },
];

export function filterVerifiedUsers(users) {
  return users.filter(({ providerAccountId }) => providerAccountId);
}

async function purchasePack({ backend, random, users, receipts }) {
  const buyer = random.pickRecentItem(filterVerifiedUsers(users));
  const { productId, basePoints, bonusPoints } = random.pickItem(POINT_PACKS);
  const storeTxId = randomUUID();
  // The store has the receipt before the server does, so its refund can arrive first.
  const receipt = { storeTxId, points: basePoints + bonusPoints, isRedeemed: false, refunds: [] };
  receipts.push(receipt);
  const input = buildReceiptInput(buyer, { storeTxId, productId });
  await backend.sendRequest(buyer, verifyReceipt, input, () => (receipt.isRedeemed = true));
}

/** A fraction of 0 reverses a refund. Some decisions are older than all that arrived before. */
async function refundReceipt(context) {
  const { backend, random, receipts } = context;
  if (receipts.length === 0) return purchasePack(context);

  const { storeTxId, refunds } = random.pickRecentItem(receipts);
  const refund = { storeTxId, fraction: random.pickItem([0, 0.4, 1]), decidedAt: server.getNow() };
  if (refunds.length > 0 && random.hasChance(30)) {
    refund.decidedAt = subSeconds(refunds[0].decidedAt, 1);
    refunds.unshift(refund);
  } else {
    refunds.push(refund);
  }
  await backend.runFunction('recordRefund', () => recordRefund(server, 'googlePlay', refund));
}

async function tipAuthor({ backend, random, users, posts, tips }) {
  const sender = random.pickRecentItem(filterVerifiedUsers(users));
  const post = random.pickRecentItem(posts);
  const input = {
    id: randomUUID(),
    toId: post.author.id,
    postId: random.pickItem([post.id, null]),
    amount: random.pickItem([10, 50, 100, 500, 1_205]),
  };
  await backend.sendRequest(sender, sendTip, input, () => tips.push(input));
}

async function cashOutPoints({ backend, random, users, payouts }) {
  const hero = random.pickItem(filterVerifiedUsers(users));
  await configureStripe(hero, {
    status: random.hasChance(25) ? 'restricted' : 'active',
    transferFault: random.hasChance(50) ? random.pickItem(TRANSFER_FAULTS) : null,
  });
  const input = { id: randomUUID(), points: random.pickInteger(1_000, 1_500) };
  await backend.sendRequest(hero, requestPayout, input, () => payouts.push(input));
}
