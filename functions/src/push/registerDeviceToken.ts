import { registerDeviceTokenContract } from '@/domain/push/deviceToken';
import { requireProfile, requireSignIn } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { getDeviceTokenReference } from './deviceTokens';

export const registerDeviceToken = defineCallable({
  contract: registerDeviceTokenContract,
  checkAccess: async (identity, services) => {
    await requireProfile(identity, services);
    return requireSignIn(identity);
  },
  dailyLimit: 100,
  handle: async ({ services, caller: { uid, signedInAt }, input, markAsRetry }) => {
    const deviceToken = { ...input, userId: uid, signedInAt, registeredAt: services.getNow() };
    const reference = getDeviceTokenReference(services, input.token);
    if ((await reference.get()).get('userId') === uid) markAsRetry();
    await reference.set(deviceToken);
  },
});
