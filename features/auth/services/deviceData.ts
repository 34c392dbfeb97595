import { z } from 'zod';
import { userSchema, type User } from '@/domain/users/user';
import type { Account } from '@/shared/account/account';
import { reportError } from '@/shared/errors/reportError';
import type { AppServices } from '@/shared/services/appServices';
import { createDeviceStorage, type DeviceStorage } from '@/shared/storage/deviceStorage';

const SESSION_UID = { name: 'session-uid', version: 1, schema: z.string().nullable() };
/** Unlike SESSION_UID, this outlasts the session. */
const LAST_UID = { name: 'last-uid', version: 1, schema: z.string() };

/** Belongs to the account's storage, and opens the app without a connection. */
export const SAVED_PROFILE = { name: 'profile', version: 1, schema: userSchema };

/** Holds what sign-in itself needs, outside any account. */
export const signInStorage = createDeviceStorage('sign-in');

export function readSessionUid(): Promise<string | null> {
  return signInStorage.read(SESSION_UID);
}

export function saveSessionUid(uid: string | null): Promise<void> {
  return signInStorage.write(SESSION_UID, uid);
}

/** Resolves to the profile that a session left on the device, which a sign-out never does. */
export async function readLastProfile(): Promise<User | null> {
  const lastUid = await signInStorage.read(LAST_UID);
  return lastUid === null ? null : createDeviceStorage(lastUid).read(SAVED_PROFILE);
}

/** Ends the session, and removes all that the account keeps on this device. Works offline. */
export async function endSession(services: AppServices, account: Account): Promise<void> {
  await account.storage
    .remove(SAVED_PROFILE)
    .catch((error: unknown) => reportError(error, 'endSession'));
  await services.firebase.auth.signOut();
  // The account's own storage, because its screens can still write while they unmount.
  await clearDeviceData(services, account.uid, account.storage);
}

export async function clearDeviceData(
  services: AppServices,
  uid: string,
  storage: DeviceStorage = createDeviceStorage(uid),
): Promise<void> {
  await storage.clear();
  await services.fileStore.clear(uid);
  await services.reminders.replaceReminders([]);
}

/**
 * Removes the data of the account that used the device before `uid`. A session that Firebase ends
 * by itself leaves its data, so that the same person finds their unsent posts on signing in again.
 */
export async function clearPreviousAccount(services: AppServices, uid: string): Promise<void> {
  const lastUid = await signInStorage.read(LAST_UID);
  if (lastUid === uid) return;
  if (lastUid !== null) await clearDeviceData(services, lastUid);
  await signInStorage.write(LAST_UID, uid);
}
