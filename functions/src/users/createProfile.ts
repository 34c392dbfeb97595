import { createProfileContract } from '@/domain/users/profile';
import { STATISTICS, statisticsSchema } from '@/domain/users/statistics';
import { buildNewUser, USERS } from '@/domain/users/user';
import { attachAvatar } from '../media/attachUploads';
import { requireNewOrActiveUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { getCollection, runTransaction } from '../runtime/database';
import { assertNoBlockedTerm } from '../safety/assertNoBlockedTerm';

export const createProfile = defineCallable({
  contract: createProfileContract,
  checkAccess: requireNewOrActiveUser,
  dailyLimit: 20,
  handle: ({ services, caller: { uid, emailVerified }, input, markAsRetry }) =>
    runTransaction(services, async (transaction) => {
      const userReference = getCollection(services, USERS).doc(uid);
      if ((await transaction.get(userReference)).exists) return markAsRetry();
      await assertNoBlockedTerm(services, input.displayName, input.bio);
      await attachAvatar(services, transaction, { id: uid, avatarUrl: null }, input.avatarUrl);

      const user = buildNewUser({ ...input, id: uid, emailVerified, createdAt: services.getNow() });
      transaction.create(userReference, { ...user, avatarUrl: input.avatarUrl });
      transaction.create(getCollection(services, STATISTICS).doc(uid), statisticsSchema.parse({}));
    }),
});
