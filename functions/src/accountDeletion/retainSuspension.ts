import { MODERATION_LOG } from '@/domain/moderation/moderationLog';
import { addYears } from 'date-fns/addYears';
import { banAddress } from '../auth/bannedAddresses';
import { getCollection } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { fetchAuthUser } from '../runtime/sessions';
import type { DeletionJob } from './deletionJobs';

/** Keeps the decision log and bans the address for a year, so that a deletion ends no suspension. */
export async function retainSuspension(
  services: ServerServices,
  { userId, requestedAt }: DeletionJob,
): Promise<void> {
  const expiresAt = addYears(requestedAt, 1);
  const authUser = await fetchAuthUser(services, userId);
  // An unverified address can be anyone's.
  if (authUser?.email && authUser.emailVerified) {
    await banAddress(services, authUser.email, expiresAt);
  }

  const log = await getCollection(services, MODERATION_LOG).where('ownerId', '==', userId).get();
  await Promise.all(log.docs.map(({ ref }) => ref.update({ expiresAt })));
}
