import { ALL_TIME_PERIOD, defineScores, getScoreListing } from '@/domain/points/scores';
import { getJstMonth } from '@/domain/time/calendar';
import { USERS } from '@/domain/users/user';
import { getCollection, runTransaction } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

/** Copies the user's prefecture and visibility to the two scores that Ranking shows. */
export function syncScoreListing(services: ServerServices, userId: string): Promise<void> {
  const scoreReferences = [ALL_TIME_PERIOD, getJstMonth(services.getNow())].map((period) =>
    getCollection(services, defineScores(period)).doc(userId),
  );
  return runTransaction(services, async (transaction) => {
    const userReference = getCollection(services, USERS).doc(userId);
    const user = (await transaction.get(userReference)).data();
    if (!user) return;
    const scoreListing = getScoreListing(user);
    for (const score of await transaction.getAll(...scoreReferences)) {
      if (score.exists) transaction.update(score.ref, scoreListing);
    }
    if (user.scoreListing) transaction.update(userReference, { scoreListing });
  });
}
