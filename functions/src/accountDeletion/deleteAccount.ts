import { ApiError } from '@/domain/api/errors';
import { PURCHASES } from '@/domain/money/purchase';
import { deleteAccountContract } from '@/domain/users/deletion';
import { requireProfile } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { getCollection } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { startAccountDeletion } from './deletionJobs';

export const deleteAccount = defineCallable({
  contract: deleteAccountContract,
  checkAccess: requireProfile,
  dailyLimit: 20,
  handle: async ({ services, caller, input }) => {
    if (input?.isUnlinkedOnly && caller.emailVerified) {
      throw new ApiError(
        'email-already-linked',
        `uid (${caller.id}) has a verified e-mail address`,
      );
    }
    await assertNoPendingPurchase(services, caller.id);
    await startAccountDeletion(services, caller.id);
  },
});

/** A payment that completes after the deletion would buy nothing. */
async function assertNoPendingPurchase(services: ServerServices, userId: string): Promise<void> {
  const { empty } = await getCollection(services, PURCHASES)
    .where('userId', '==', userId)
    .where('status', '==', 'pending')
    .limit(1)
    .get();
  if (!empty) throw new ApiError('purchase-pending', `userId (${userId}) has a pending purchase`);
}
