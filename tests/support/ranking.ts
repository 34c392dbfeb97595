import { ALL_TIME_PERIOD, defineScores, getScoreListing } from '@/domain/points/scores';
import { buildNewUser, USERS } from '@/domain/users/user';
import { getCollection } from '@/functions/src/runtime/database';
import { server } from './server';
import { createTestUser, grantPoints } from './users';

export async function createRankedUser({ points, ...profile }) {
  const user = await createTestUser(profile);
  await grantPoints(user, points);
  return user;
}

/** Writes users who all reached `points` at the same instant. Each is named after their id. */
export async function writeTiedUsers(userIds, { points }) {
  const now = server.getNow();
  const batch = server.firestore.batch();
  for (const id of userIds) {
    const user = buildNewUser({
      id,
      displayName: id,
      prefecture: null,
      emailVerified: false,
      createdAt: now,
    });
    const score = {
      userId: id,
      points,
      reachedAt: now,
      isCounted: false,
      ...getScoreListing(user),
    };
    batch.set(getCollection(server, USERS).doc(id), { ...user, totalPoints: points });
    batch.set(getCollection(server, defineScores(ALL_TIME_PERIOD)).doc(id), score);
  }
  await batch.commit();
}
