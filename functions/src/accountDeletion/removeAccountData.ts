import { MODERATION_LOG } from '@/domain/moderation/moderationLog';
import { buildUserTombstone } from '@/domain/users/deletion';
import { USERS } from '@/domain/users/user';
import { addYears } from 'date-fns/addYears';
import { banAddress } from '../auth/bannedAddresses';
import { getCollection } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { fetchAuthUser } from '../runtime/sessions';
import { anonymizeRecords } from './anonymizeRecords';
import { anonymizeReports } from './anonymizeReports';
import { deleteOwnedRecords } from './deleteOwnedRecords';
import type { DeletionJob } from './deletionJobs';
import { removeComments, removePosts, removeUploads } from './removeContent';
import { removeHostedEvents, removeParticipations } from './removeEvents';
import { removeFromLikeNotifications, removeLikes } from './removeLikes';

/** Each step queries for what is left, so a repeated run resumes. Public data is removed first. */
export async function removeAccountData(services: ServerServices, job: DeletionJob): Promise<void> {
  const { userId, requestedAt, wasSuspended } = job;
  if (wasSuspended) await retainSuspension(services, job);
  // Unlike deleteUser, this succeeds for a user who is already deleted.
  const { errors } = await services.auth.deleteUsers([userId]);
  if (errors[0]) throw new Error(`userId (${userId}) was not deleted: ${errors[0].error.message}`);

  await removePosts(services, userId);
  await removeComments(services, userId);
  await removeHostedEvents(services, userId);
  await removeParticipations(services, userId);
  await removeUploads(services, userId);
  await removeLikes(services, job);
  await removeFromLikeNotifications(services, userId);
  await anonymizeReports(services, userId);
  // This precedes the wallet's deletion, because a refund of an owned purchase would recreate it.
  await anonymizeRecords(services, userId);
  await deleteOwnedRecords(services, job);
  // Clears any points from a like that was in flight.
  await getCollection(services, USERS).doc(userId).set(buildUserTombstone(userId, requestedAt));
}

/** Keeps the decision log and bans the address for a year, so that a deletion ends no suspension. */
async function retainSuspension(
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
