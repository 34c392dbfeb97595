import { getRankForPoints, isHigherRank } from '@/domain/points/ranks';
import { USERS } from '@/domain/users/user';
import { addNotification } from '../notifications/addNotification';
import { getCollection, runTransaction } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

/** Sets the user's rank from their total, and announces a rank that is reached the first time. */
export function syncRank(services: ServerServices, userId: string): Promise<void> {
  return runTransaction(services, async (transaction) => {
    const userReference = getCollection(services, USERS).doc(userId);
    const user = (await transaction.get(userReference)).data();
    if (!user || user.status === 'deleted') return;

    const rank = getRankForPoints(user.totalPoints);
    if (!isHigherRank(rank, user.highestRank)) {
      transaction.update(userReference, { rank });
      return;
    }

    transaction.update(userReference, { rank, highestRank: rank });
    addNotification(services, transaction, { type: 'rank-up', userId, targetId: userId, rank });
  });
}
