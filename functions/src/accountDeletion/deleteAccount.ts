import { deleteAccountContract } from '@/domain/users/deletion';
import { requireProfile } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { startAccountDeletion } from './deletionJobs';

export const deleteAccount = defineCallable({
  contract: deleteAccountContract,
  checkAccess: requireProfile,
  dailyLimit: 20,
  handle: async ({ services, caller }) => {
    await startAccountDeletion(services, caller.id);
    return null;
  },
});
