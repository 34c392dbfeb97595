import { preparePurchaseContract } from '@/domain/money/purchase';
import { requireVerifiedUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { getAccountToken } from './identifiers';

/** Runs before the store's payment sheet, so that a user who may not buy is never charged. */
export const preparePurchase = defineCallable({
  contract: preparePurchaseContract,
  checkAccess: requireVerifiedUser,
  dailyLimit: 100,
  handle: ({ caller }) => Promise.resolve({ accountToken: getAccountToken(caller.id) }),
});
