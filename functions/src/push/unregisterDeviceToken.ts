import { unregisterDeviceTokenContract } from '@/domain/push/deviceToken';
import { requireProfile } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { runTransaction } from '../runtime/database';
import { getDeviceTokenReference } from './deviceTokens';

export const unregisterDeviceToken = defineCallable({
  contract: unregisterDeviceTokenContract,
  checkAccess: requireProfile,
  dailyLimit: 100,
  handle: ({ services, caller, input: { token }, markAsRetry }) =>
    runTransaction(services, async (transaction) => {
      const snapshot = await transaction.get(getDeviceTokenReference(services, token));
      if (!snapshot.exists) markAsRetry();
      if (snapshot.data()?.userId === caller.id) transaction.delete(snapshot.ref);
    }),
});
