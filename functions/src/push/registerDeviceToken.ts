import { registerDeviceTokenContract } from '@/domain/push/deviceToken';
import { requireProfile } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { getDeviceTokenReference } from './deviceTokens';

export const registerDeviceToken = defineCallable({
  contract: registerDeviceTokenContract,
  checkAccess: requireProfile,
  dailyLimit: 100,
  handle: async ({ services, caller, input }) => {
    const deviceToken = { ...input, userId: caller.id, registeredAt: services.getNow() };
    await getDeviceTokenReference(services, input.token).set(deviceToken);
    return null;
  },
});
