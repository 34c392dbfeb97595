import { randomUUID } from 'node:crypto';
import { ApiError } from '@/domain/api/errors';
import { USERS } from '@/domain/users/user';
import { startAccountDeletion } from '../accountDeletion/deletionJobs';
import { fetchDocument, getCollection, runTransaction } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { assertAddressNotBanned } from './bannedAddresses';

/** Returns the uid that has verified `email`, if any. Call it only after a correct code. */
export async function resolveEmailOwner(
  services: ServerServices,
  email: string,
): Promise<string | null> {
  await assertAddressNotBanned(services, email);
  const [authUser] = (await services.auth.getUsers([{ email }])).users;
  if (!authUser) return null;
  if (authUser.emailVerified) return authUser.uid;

  // Auth's public API lets a client put any address on its own account, unverified. That account
  // must not receive the real owner. The Admin SDK can replace an address, but not remove one.
  await services.auth.updateUser(authUser.uid, { email: `${randomUUID()}@unverified.invalid` });
  return null;
}

/** Like resolveEmailOwner, but frees an address whose owner never finished Profile Setup. */
export async function resolveEmailAccount(
  services: ServerServices,
  email: string,
): Promise<string | null> {
  const ownerId = await resolveEmailOwner(services, email);
  if (ownerId === null || (await fetchDocument(services, USERS, ownerId))) return ownerId;

  // The tombstone ends that Profile Setup. The deletion's job would free the address too late.
  await startAccountDeletion(services, ownerId);
  await services.auth.deleteUsers([ownerId]);
  return null;
}

/** Copies the verification to the profile, if there is one. Rejects a deleted account. */
export function markProfileVerified(services: ServerServices, uid: string): Promise<void> {
  return runTransaction(services, async (transaction) => {
    const reference = getCollection(services, USERS).doc(uid);
    const user = (await transaction.get(reference)).data();
    if (user?.status === 'deleted')
      throw new ApiError('account-deleted', `uid (${uid}) is deleted`);
    if (user && !user.emailVerified) {
      transaction.update(reference, { emailVerified: true, isAnonymous: false });
    }
  });
}
