import { randomUUID } from 'node:crypto';
import { getJstMonth } from '@/domain/time/calendar';
import { STATISTICS, statisticsSchema } from '@/domain/users/statistics';
import { buildNewUser, USERS } from '@/domain/users/user';
import { addHeroRow } from '@/functions/src/ledger/ledger';
import { getCollection } from '@/functions/src/runtime/database';
import { syncRank } from '@/functions/src/users/syncRank';
import { readDocument, server } from './server';

/** Returns a signed-in caller without a profile. `call` runs a callable in-process. */
export function createCaller({
  uid = randomUUID(),
  emailVerified = false,
  signedInAt = new Date(),
} = {}) {
  const identity = { uid, emailVerified, signedInAt };
  return {
    id: uid,
    call: (callable, data, services = server) =>
      callable.execute(services, { identity, data, headers: {} }),
    readProfile: () => readDocument(USERS, uid),
  };
}

/**
 * Creates an Auth user and a profile. With `email`, the member is verified. One commit writes what
 * createProfile writes with several requests, and tests/functions/users.test.ts compares the two.
 */
export async function createTestUser({
  displayName = 'Test member',
  prefecture = null,
  email,
} = {}) {
  const emailVerified = email !== undefined;
  const { uid } = await server.auth.createUser({ email, emailVerified });
  const createdAt = server.getNow();
  const profile = buildNewUser({
    id: uid,
    displayName,
    prefecture,
    emailVerified,
    createdAt,
  });
  await server.firestore
    .batch()
    .create(getCollection(server, USERS).doc(uid), profile)
    .create(getCollection(server, STATISTICS).doc(uid), statisticsSchema.parse({}))
    .commit();
  return createCaller({ uid, emailVerified });
}

export function createTestUsers(userCount) {
  return Promise.all(Array.from({ length: userCount }, () => createTestUser()));
}

/** Gives `user` hero points through the ledger, as earlier posts would have. */
export async function grantPoints(user, amount) {
  const batch = server.firestore.batch();
  addHeroRow(server, batch, {
    id: randomUUID(),
    user: await user.readProfile(),
    reason: 'post-published',
    amount,
    month: getJstMonth(server.getNow()),
    refId: 'earlier-post',
  });
  await batch.commit();
  await syncRank(server, user.id);
}
