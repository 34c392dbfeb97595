import { defineCollection, instantSchema } from '@/domain/documents';
import { buildUserTombstone } from '@/domain/users/deletion';
import { USERS } from '@/domain/users/user';
import { z } from 'zod';
import { assertNoPendingPayout, cancelPendingPayout } from '../payouts/pendingPayouts';
import { getCollection, runTransaction } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

const deletionJobSchema = z.object({
  userId: z.string(),
  requestedAt: instantSchema,
  wasSuspended: z.boolean().default(false),
});
export type DeletionJob = z.infer<typeof deletionJobSchema>;

export const DELETION_JOBS = defineCollection('deletionJobs', deletionJobSchema);

/** Closes the account immediately, and queues the removal of its data. */
export function startAccountDeletion(services: ServerServices, userId: string): Promise<void> {
  return runTransaction(services, async (transaction) => {
    const user = await transaction.get(getCollection(services, USERS).doc(userId));
    if (user.get('status') === 'deleted') return;
    const wasSuspended = user.get('status') === 'suspended';
    // A suspended user's payout would fail at the end of its waiting period.
    if (wasSuspended) await cancelPendingPayout(services, transaction, userId);
    else await assertNoPendingPayout(services, transaction, userId);
    const requestedAt = services.getNow();
    transaction.set(
      getCollection(services, USERS).doc(userId),
      buildUserTombstone(userId, requestedAt),
    );
    transaction.set(getCollection(services, DELETION_JOBS).doc(userId), {
      userId,
      requestedAt,
      wasSuspended,
    });
  });
}
