import { ApiError } from '@/domain/api/errors';
import { buildEmptyWallet, WALLETS, type Wallet } from '@/domain/money/wallet';
import { USERS } from '@/domain/users/user';
import type { Transaction } from 'firebase-admin/firestore';
import { readDocument } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

/**
 * Resolves to `undefined` for a suspended or deleted user, whose balances are frozen. It reads the
 * status in `transaction`, so that neither change can commit between this check and the write.
 */
export async function readActiveWallet(
  services: ServerServices,
  transaction: Transaction,
  userId: string,
): Promise<Wallet | undefined> {
  const user = await readDocument(services, transaction, USERS, userId);
  if (user?.status !== 'active') return undefined;
  const wallet = await readDocument(services, transaction, WALLETS, userId);
  return wallet ?? buildEmptyWallet(userId);
}

export async function requireActiveWallet(
  services: ServerServices,
  transaction: Transaction,
  userId: string,
): Promise<Wallet> {
  const wallet = await readActiveWallet(services, transaction, userId);
  if (!wallet) throw new ApiError('account-suspended', `userId (${userId}) is not active`);
  return wallet;
}

/** A wallet with test points stays a reviewer's after its owner leaves the allow-list. */
export function isReviewerWallet({ stores }: ServerServices, wallet: Wallet): boolean {
  return wallet.hasTestPoints || stores.reviewerIds.includes(wallet.userId);
}
