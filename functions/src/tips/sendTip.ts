import { ApiError } from '@/domain/api/errors';
import { sendTipContract, TIPS, type Tip, type TipInput } from '@/domain/money/tip';
import type { Wallet } from '@/domain/money/wallet';
import { POSTS } from '@/domain/posts/post';
import { STATISTICS } from '@/domain/users/statistics';
import { FieldValue } from 'firebase-admin/firestore';
import { addTipRows } from '../ledger/supportRows';
import { isReviewerWallet, readActiveWallet, requireActiveWallet } from '../ledger/wallets';
import { addNotification } from '../notifications/addNotification';
import { requireVerifiedUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { fetchDocument, getCollection, runTransaction, type Writer } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { assertNotBlocked } from '../safety/assertNotBlocked';
import { assertAccepted } from '../users/assertAccepted';

interface TipRequest extends TipInput {
  fromId: string;
}

export const sendTip = defineCallable({
  contract: sendTipContract,
  checkAccess: requireVerifiedUser,
  dailyLimit: 500,
  handle: ({ services, caller, input, markAsRetry }) =>
    runTransaction(services, async (transaction) => {
      const tip = { ...input, fromId: caller.id, createdAt: services.getNow() };
      const reference = getCollection(services, TIPS).doc(tip.id);
      const existingTip = (await transaction.get(reference)).data();
      if (existingTip) {
        assertSameTip(existingTip, tip);
        markAsRetry();
        return { isReplay: true };
      }

      await assertTippable(services, tip);
      const senderWallet = await requireActiveWallet(services, transaction, tip.fromId);
      assertAffordable(senderWallet, tip.amount);
      const recipientWallet = await readActiveWallet(services, transaction, tip.toId);
      if (!recipientWallet) {
        throw new ApiError('recipient-unavailable', `toId (${tip.toId}) is not an active user`);
      }
      const isTest = isReviewerWallet(services, senderWallet);
      if (isTest !== isReviewerWallet(services, recipientWallet)) {
        throw new ApiError(
          'reviewer-restricted',
          `only one of fromId (${tip.fromId}) and toId (${tip.toId}) is a reviewer`,
        );
      }

      transaction.create(reference, tip);
      addTipRows(services, transaction, tip, { isTest });
      incrementTipStatistics(services, transaction, tip);
      notifyRecipient(services, transaction, tip);
      return { isReplay: false };
    }),
});

function assertSameTip({ id, fromId, toId, postId, amount }: Tip, request: TipRequest): void {
  if (fromId !== request.fromId || toId !== request.toId || postId !== request.postId) {
    throw new ApiError('id-conflict', `id (${id}) belongs to another tip`);
  }
  if (amount !== request.amount) {
    const message = `id (${id}) was used with amount (${amount}), not (${request.amount})`;
    throw new ApiError('tip-already-sent', message, { amount });
  }
}

async function assertTippable(
  services: ServerServices,
  { fromId, toId, postId }: TipRequest,
): Promise<void> {
  if (fromId === toId) throw new ApiError('self-tip', `toId (${toId}) is the caller`);
  await assertNotBlocked(services, fromId, toId);
  await assertAccepted(services, toId, 'acceptsTips');
  if (postId === null) return;

  const post = await fetchDocument(services, POSTS, postId);
  if (post?.status !== 'visible' || post.authorId !== toId) {
    throw new ApiError(
      'post-unavailable',
      `postId (${postId}) is not a visible post of toId (${toId})`,
    );
  }
}

function assertAffordable({ supportBalance }: Wallet, amount: number): void {
  if (amount <= supportBalance) return;
  throw new ApiError(
    'insufficient-balance',
    `amount (${amount}) exceeds supportBalance (${supportBalance})`,
  );
}

function incrementTipStatistics(
  services: ServerServices,
  writer: Writer,
  { toId }: TipRequest,
): void {
  const tipCount = FieldValue.increment(1);
  writer.set(getCollection(services, STATISTICS).doc(toId), { tipCount }, { merge: true });
}

function notifyRecipient(services: ServerServices, writer: Writer, tip: TipRequest): void {
  addNotification(services, writer, {
    type: 'tip',
    userId: tip.toId,
    actorId: tip.fromId,
    targetId: tip.id,
    postId: tip.postId,
    amount: tip.amount,
  });
}
