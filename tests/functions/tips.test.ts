import { tipUser } from '@/dev/billing/moneyActions';
import { TIPS } from '@/domain/money/tip';
import { NOTIFICATIONS } from '@/domain/notifications/notification';
import { BLOCKS, getBlockId } from '@/domain/safety/block';
import { STATISTICS } from '@/domain/users/statistics';
import { USERS } from '@/domain/users/user';
import { createSupporter, expectBalances, readWallet, replaceStores } from '../support/money';
import { changeTestPost, createTestPost } from '../support/posts';
import { readDocument, readDocuments, server, writeDocument } from '../support/server';
import { createTestUser } from '../support/users';

let sender;
let recipient;

beforeEach(async () => {
  [sender, recipient] = await Promise.all([createSupporter(100), createTestUser()]);
});

function sendTestTip(overrides = {}, services = server) {
  return tipUser(services, sender.id, { toId: recipient.id, amount: 60, ...overrides });
}

test("sendTip moves support points to an anonymous author's received balance", async () => {
  await sendTestTip();

  await expectBalances(sender, { supportBalance: 40 });
  await expectBalances(recipient, { receivedBalance: 60 });
});

test('sendTip debits, counts and notifies once for a repeated key', async () => {
  await sendTestTip({ id: 'key' });

  expect(await sendTestTip({ id: 'key' })).toEqual({ isReplay: true });

  await expectBalances(sender, { supportBalance: 40 });
  expect((await readDocument(STATISTICS, recipient.id)).tipCount).toBe(1);
  expect(await readDocuments(NOTIFICATIONS)).toMatchObject([
    { type: 'tip', userId: recipient.id, actorId: sender.id, amount: 60 },
  ]);
});

test('sendTip rejects a used key with another amount', async () => {
  await sendTestTip({ id: 'key' });

  await expect(sendTestTip({ id: 'key', amount: 10 })).rejects.toMatchObject({
    code: 'tip-already-sent',
    values: { amount: 60 },
  });
});

test("sendTip rejects another sender's key", async () => {
  const otherSender = await createSupporter(100);
  await tipUser(server, otherSender.id, { id: 'key', toId: recipient.id, amount: 60 });

  await expect(sendTestTip({ id: 'key' })).rejects.toMatchObject({ code: 'id-conflict' });
});

test.each([
  [2, 60, 1],
  [20, 20, 5],
])(
  'of %i simultaneous tips of %i from 100 points, sendTip sends %i',
  async (tipCount, amount, expected) => {
    const results = await Promise.allSettled(
      Array.from({ length: tipCount }, () => sendTestTip({ amount })),
    );

    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(
      Array(tipCount - expected).fill('insufficient-balance'),
    );
    expect(await readDocuments(TIPS)).toHaveLength(expected);
    await expectBalances(sender, { supportBalance: 100 - expected * amount });
    await expectBalances(recipient, { receivedBalance: expected * amount });
  },
);

test.each([0, -5, 1.5, 10_001])('sendTip rejects the amount %d', async (amount) => {
  await expect(sendTestTip({ amount })).rejects.toMatchObject({ code: 'invalid-input' });
});

test('sendTip rejects a tip to oneself', async () => {
  await expect(sendTestTip({ toId: sender.id })).rejects.toMatchObject({ code: 'self-tip' });
});

test('sendTip does not spend received points', async () => {
  const hero = await createSupporter();
  await sendTestTip({ toId: hero.id });

  await expect(tipUser(server, hero.id, { toId: sender.id, amount: 1 })).rejects.toMatchObject({
    code: 'insufficient-balance',
  });
});

test.each([
  [{ emailVerified: false }, 'email-required'],
  [{ status: 'suspended' }, 'account-suspended'],
])('sendTip rejects a sender with %j', async (fields, code) => {
  await writeDocument(USERS, sender.id, fields);

  await expect(sendTestTip()).rejects.toMatchObject({ code });
});

test.each(['suspended', 'deleted'])('sendTip rejects a %s recipient', async (status) => {
  await writeDocument(USERS, recipient.id, { status });

  await expect(sendTestTip()).rejects.toMatchObject({ code: 'recipient-unavailable' });
});

test.each(['sender', 'recipient'])(
  'sendTip rejects a tip after a block by the %s',
  async (blocker) => {
    const userIds = blocker === 'sender' ? [sender.id, recipient.id] : [recipient.id, sender.id];
    await writeDocument(BLOCKS, getBlockId(...userIds), { userIds });

    await expect(sendTestTip()).rejects.toMatchObject({ code: 'blocked' });
  },
);

test('sendTip rejects a tip on a hidden post', async () => {
  const post = await createTestPost(recipient);
  await changeTestPost(recipient, post, { status: 'hidden' });

  await expect(sendTestTip({ postId: post.id })).rejects.toMatchObject({
    code: 'post-unavailable',
  });
});

test.each(['sender', 'recipient'])(
  'sendTip rejects a tip when only the %s is a reviewer',
  async (reviewer) => {
    const services = replaceStores({ reviewerIds: [{ sender, recipient }[reviewer].id] });

    await expect(sendTestTip({}, services)).rejects.toMatchObject({ code: 'reviewer-restricted' });
  },
);

test('sendTip between reviewers delivers test points', async () => {
  await sendTestTip({}, replaceStores({ reviewerIds: [sender.id, recipient.id] }));

  expect(await readWallet(recipient)).toMatchObject({ receivedBalance: 60, hasTestPoints: true });
});
