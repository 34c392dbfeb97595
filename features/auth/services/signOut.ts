import type { Account } from '@/shared/account/account';
import type { AppServices } from '@/shared/services/appServices';
import { clearDeviceData } from './deviceData';

/** Ends the session, and removes all that the account keeps on this device. Works offline. */
export async function signOut(services: AppServices, account: Account): Promise<void> {
  await services.firebase.auth.signOut();
  await clearDeviceData(services, account.uid);
}
