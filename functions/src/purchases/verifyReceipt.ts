import { verifyReceiptContract } from '@/domain/money/purchase';
import { requireVerifiedUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { redeemReceipt } from './redeemReceipt';

export const verifyReceipt = defineCallable({
  contract: verifyReceiptContract,
  checkAccess: requireVerifiedUser,
  dailyLimit: 500,
  handle: ({ services, caller, input, markAsRetry }) =>
    redeemReceipt(services, caller.id, input, markAsRetry),
});
