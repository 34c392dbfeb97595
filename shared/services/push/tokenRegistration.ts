import { z } from 'zod';
import {
  registerDeviceTokenContract,
  unregisterDeviceTokenContract,
} from '@/domain/push/deviceToken';
import { callFunction } from '@/shared/firebase/callFunction';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import { createDeviceStorage, type DeviceStorage } from '@/shared/storage/deviceStorage';
import type { PushService } from './pushService';

const RENEWAL_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;

const REGISTRATION = {
  name: 'push-registration',
  version: 1,
  schema: z.object({ token: z.string(), renewAtMs: z.number(), authTime: z.string().optional() }),
};

/** The part of a PushService that talks to the server. */
export function createTokenRegistration(
  firebase: FirebaseClients,
): Pick<PushService, 'register' | 'unregister'> {
  function getAccountStorage(): DeviceStorage | null {
    const user = firebase.auth.currentUser;
    return user && createDeviceStorage(user.uid);
  }

  return {
    async register({ platform, token }) {
      const storage = getAccountStorage();
      if (!storage) return;
      const saved = await storage.read(REGISTRATION);
      // The server binds a token to its session, so each sign-in registers it again.
      const authTime = (await firebase.auth.currentUser?.getIdTokenResult())?.authTime;
      const isRegistered = saved?.token === token && saved.authTime === authTime;
      if (isRegistered && Date.now() < saved.renewAtMs) return;

      // Saved before the request, so that `unregister` finds a token whose response was lost.
      await storage.write(REGISTRATION, { token, renewAtMs: 0 });
      await callFunction(firebase, registerDeviceTokenContract, { platform, token });
      const renewAtMs = Date.now() + RENEWAL_INTERVAL_MS;
      await storage.write(REGISTRATION, { token, renewAtMs, authTime });
    },

    async unregister() {
      const storage = getAccountStorage();
      const saved = await storage?.read(REGISTRATION);
      if (!storage || !saved) return;

      // If the response is lost and the session goes on, the next `register` must send again.
      await storage.write(REGISTRATION, { ...saved, renewAtMs: 0 });
      await callFunction(firebase, unregisterDeviceTokenContract, { token: saved.token });
      await storage.remove(REGISTRATION);
    },
  };
}
