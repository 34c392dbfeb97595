import { getAccountStatusContract } from '@/domain/auth/accountStatus';
import { callFunction } from '@/shared/firebase/callFunction';
import type { AppServices } from '@/shared/services/appServices';
import { clearDeviceData, readLastProfile } from './deviceData';

/** `linked`: linking an address ended the session, and the device missed its replacement. */
type EndReason = 'deleted' | 'linked' | 'expired';

/**
 * Finds out why Firebase ended the device's last session, and removes a deleted account's data.
 * Resolves to `null` after a sign-out, and for an account that has no address to sign in with.
 */
export async function resolveEndedSession(services: AppServices): Promise<EndReason | null> {
  const profile = await readLastProfile();
  if (!profile) return null;

  const { status } = await callFunction(services.firebase, getAccountStatusContract, {
    userId: profile.id,
  });
  if (status === 'deleted') {
    await clearDeviceData(services, profile.id);
    return 'deleted';
  }
  if (status === 'unlinked') return null;
  return profile.emailVerified ? 'expired' : 'linked';
}
