import { randomUUID } from 'node:crypto';
import { getJstMonth } from '@/domain/time/calendar';
import { USERS } from '@/domain/users/user';
import { addHeroRow } from '@/functions/src/ledger/ledger';
import { createProfile } from '@/functions/src/users/createProfile';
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

/** Creates an Auth user and a profile. With `email`, the member is verified. */
export async function createTestUser({
  displayName = 'Test member',
  prefecture = null,
  email,
} = {}) {
  const emailVerified = email !== undefined;
  const { uid } = await server.auth.createUser({ email, emailVerified });
  const user = createCaller({ uid, emailVerified });
  await user.call(createProfile, { displayName, prefecture });
  return user;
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
