import type { Account } from '@/shared/account/account';
import type { AppServices } from '@/shared/services/appServices';
import { clearDeviceData } from './deviceData';

/** Needs a connection if this device is registered for push, which would otherwise continue. */
export async function signOut(services: AppServices, account: Account): Promise<void> {
  await services.push.unregister();
  await endSession(services, account);
}

/** Ends the session, and removes all that the account keeps on this device. Works offline. */
export async function endSession(services: AppServices, account: Account): Promise<void> {
  await services.firebase.auth.signOut();
  await clearDeviceData(services, account.uid);
}
