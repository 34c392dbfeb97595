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
  handle: async ({ services, caller: { uid, signedInAt }, input }) => {
    const deviceToken = { ...input, userId: uid, signedInAt, registeredAt: services.getNow() };
    await getDeviceTokenReference(services, input.token).set(deviceToken);
    return null;
  },
});
