import { defineScores, getScoreListing } from '@/domain/points/scores';
import { USERS } from '@/domain/users/user';
import { listPeriods } from '../ranking/listPeriods';
import { getCollection, runTransaction } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

/** Copies the user's prefecture and visibility to their score in each period. */
export function syncScoreListing(services: ServerServices, userId: string): Promise<void> {
  return runTransaction(services, async (transaction) => {
    const userReference = getCollection(services, USERS).doc(userId);
    const user = (await transaction.get(userReference)).data();
    if (!user) return;
    const scoreListing = getScoreListing(user);
    const references = (await listPeriods(services)).map((period) =>
      getCollection(services, defineScores(period)).doc(userId),
    );
    const scores = await Promise.all(references.map((reference) => transaction.get(reference)));
    for (const score of scores) {
      if (score.exists) transaction.update(score.ref, { ...scoreListing, isCounted: false });
    }
    if (user.scoreListing) transaction.update(userReference, { scoreListing });
  });
}
