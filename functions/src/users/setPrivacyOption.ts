import { ApiError } from '@/domain/api/errors';
import { setPrivacyOptionContract } from '@/domain/users/privacy';
import { USERS } from '@/domain/users/user';
import { requireActiveUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { getCollection, runTransaction } from '../runtime/database';

/** onUserWritten copies a change of `isRanked` to the user's scores. */
export const setPrivacyOption = defineCallable({
  contract: setPrivacyOptionContract,
  checkAccess: requireActiveUser,
  dailyLimit: 100,
  getConflictKey: ({ option }) => `privacy/${option}`,
  handle: ({ services, caller, input: { option, isEnabled }, markAsRetry }) =>
    runTransaction(services, async (transaction) => {
      const reference = getCollection(services, USERS).doc(caller.id);
      const user = (await transaction.get(reference)).data();
      if (!user || user.status === 'deleted') {
        throw new ApiError('account-deleted', `uid (${caller.id}) was deleted during the request`);
      }
      if (user[option] === isEnabled) markAsRetry();
      else transaction.update(reference, { [option]: isEnabled });
    }),
});
