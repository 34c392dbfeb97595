import { randomUUID } from 'node:crypto';
import { PAYOUT_ACCOUNTS } from '@/domain/money/payoutAccount';
import type { TipInput } from '@/domain/money/tip';
import type { SupportRow } from '@/domain/points/ledger';
import { addSupportRow } from '@/functions/src/ledger/ledger';
import { requestPayout } from '@/functions/src/payouts/requestPayout';
import { getAccountToken } from '@/functions/src/purchases/identifiers';
import { redeemReceipt } from '@/functions/src/purchases/redeemReceipt';
import { recordRefund } from '@/functions/src/purchases/refunds';
import { getCollection } from '@/functions/src/runtime/database';
import type { ServerServices } from '@/functions/src/runtime/services';
import { sendTip } from '@/functions/src/tips/sendTip';
import { callAsUser } from '../server/callAsUser';
import { formatFakeReceipt } from './fakeReceipt';

// What the seed, the screenshots and the tests do on behalf of a verified member.

/** Resolves to the purchase's `storeTxId`. */
export async function purchasePack(
  services: ServerServices,
  userId: string,
  productId: string,
): Promise<string> {
  const storeTxId = randomUUID();
  const receipt = formatFakeReceipt({
    storeTxId,
    productId,
    accountToken: getAccountToken(userId),
  });
  await redeemReceipt(services, userId, { store: 'googlePlay', receipt });
  return storeTxId;
}

export function refundPurchase(
  services: ServerServices,
  storeTxId: string,
  fraction = 1,
): Promise<void> {
  return recordRefund(services, 'googlePlay', {
    storeTxId,
    fraction,
    decidedAt: services.getNow(),
  });
}

export function tipUser(
  services: ServerServices,
  fromId: string,
  tip: Pick<TipInput, 'toId' | 'amount'> & Partial<TipInput>,
): Promise<{ isReplay: boolean }> {
  return callAsUser(services, fromId, sendTip, { id: randomUUID(), postId: null, ...tip });
}

/** Resolves to the payout's id. */
export async function cashOutPoints(
  services: ServerServices,
  userId: string,
  points: number,
): Promise<string> {
  const id = randomUUID();
  await callAsUser(services, userId, requestPayout, { id, points });
  return id;
}

/** Skips onboarding. Resolves to the id of the account at the Stripe stand-in. */
export async function enablePayoutAccount(
  services: ServerServices,
  userId: string,
): Promise<string> {
  const providerAccountId = `acct_${userId}`;
  await getCollection(services, PAYOUT_ACCOUNTS).doc(userId).set({
    userId,
    providerAccountId,
    status: 'enabled',
    isVerifying: false,
    isRejected: false,
    wasEnabled: true,
    checkedAt: services.getNow(),
  });
  return providerAccountId;
}

/** Credits one balance through the ledger, as earlier purchases or tips would have. */
export async function grantBalance(
  services: ServerServices,
  userId: string,
  balance: SupportRow['balance'],
  amount: number,
): Promise<void> {
  const kind = balance === 'supportBalance' ? 'purchase' : 'tip_received';
  const batch = services.firestore.batch();
  addSupportRow(services, batch, {
    id: randomUUID(),
    refId: 'earlier',
    userId,
    kind,
    balance,
    amount,
  });
  await batch.commit();
}
