import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@/domain/api/errors';
import { updateProfileContract } from '@/domain/users/profile';
import { USERS } from '@/domain/users/user';
import { attachAvatar } from '../media/attachUploads';
import { requireActiveUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { getCollection, runTransaction } from '../runtime/database';
import { assertNoBlockedTerm } from '../safety/assertNoBlockedTerm';

export const updateProfile = defineCallable({
  contract: updateProfileContract,
  checkAccess: requireActiveUser,
  dailyLimit: 50,
  getConflictKey: () => 'profile',
  handle: async ({ services, caller, input, markAsRetry }) => {
    await assertNoBlockedTerm(services, input.displayName, input.bio);

    return runTransaction(services, async (transaction) => {
      const userReference = getCollection(services, USERS).doc(caller.id);
      const user = (await transaction.get(userReference)).data();
      if (!user || user.status === 'deleted') {
        throw new ApiError('account-deleted', `uid (${caller.id}) was deleted during the request`);
      }

      const fields = { ...input, bio: input.bio ?? user.bio };
      if (isDeepStrictEqual({ ...user, ...fields }, user)) markAsRetry();
      await attachAvatar(services, transaction, user, input.avatarUrl);
      transaction.update(userReference, fields);
    });
  },
});
