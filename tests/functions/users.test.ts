import { NOTIFICATIONS } from '@/domain/notifications/notification';
import { ALL_TIME_PERIOD, defineScores } from '@/domain/points/scores';
import { USERS } from '@/domain/users/user';
import { createProfile } from '@/functions/src/users/createProfile';
import { onUserWritten } from '@/functions/src/users/onUserWritten';
import {
  readDocument,
  readDocuments,
  server,
  setServerTime,
  writeDocument,
} from '../support/server';
import { createCaller, createTestUser, grantPoints } from '../support/users';

async function writeProfile(user, fields) {
  const before = await user.readProfile();
  await writeDocument(USERS, user.id, fields);
  const change = { before, after: await user.readProfile() };
  await onUserWritten.handle(server, change);
  return change;
}

async function readAccountDocuments({ id }) {
  const [profile, statistics] = await server.firestore.getAll(
    server.firestore.doc(`users/${id}`),
    server.firestore.doc(`statistics/${id}`),
  );
  return { profile: profile.data(), statistics: statistics.data() };
}

test.each([undefined, 'aoi@example.com'])(
  'createProfile writes the documents that createTestUser arranges, for email %s',
  async (email) => {
    setServerTime('2027-01-09T03:00:00Z');
    const input = { displayName: 'Aoi', prefecture: '14' };
    const { profile, statistics } = await readAccountDocuments(
      await createTestUser({ ...input, email }),
    );
    const caller = createCaller({ emailVerified: email !== undefined });

    await caller.call(createProfile, input);

    expect(await readAccountDocuments(caller)).toEqual({
      profile: { ...profile, id: caller.id, authId: caller.id },
      statistics,
    });
  },
);

test('createProfile ignores privileged fields in its input', async () => {
  const caller = createCaller();

  await caller.call(createProfile, {
    displayName: 'Aoi',
    prefecture: '14',
    role: 'moderator',
    totalPoints: 9_999,
  });

  expect(await caller.readProfile()).toMatchObject({
    displayName: 'Aoi',
    role: 'member',
    totalPoints: 0,
    rank: 'C',
  });
});

test('createProfile keeps the points of an existing profile', async () => {
  const user = await createTestUser();
  await grantPoints(user, 50);

  await user.call(createProfile, { displayName: 'Again', prefecture: null });

  expect((await user.readProfile()).totalPoints).toBe(50);
});

test('onUserWritten lowers the rank with the total', async () => {
  const user = await createTestUser();
  await writeProfile(user, { totalPoints: 1_000 });

  await writeProfile(user, { totalPoints: 999 });

  expect((await user.readProfile()).rank).toBe('C');
});

test('onUserWritten announces rank B once for 1,000, 999 and 1,000 points', async () => {
  const user = await createTestUser();

  for (const totalPoints of [1_000, 999, 1_000]) await writeProfile(user, { totalPoints });

  expect(await readDocuments(NOTIFICATIONS)).toMatchObject([{ type: 'rank-up', rank: 'B' }]);
});

test('onUserWritten ignores a redelivered event that is out of date', async () => {
  const user = await createTestUser();
  const promotion = await writeProfile(user, { totalPoints: 1_000 });
  await writeProfile(user, { totalPoints: 999 });

  await onUserWritten.handle(server, promotion);

  expect((await user.readProfile()).rank).toBe('C');
});

describe.each([ALL_TIME_PERIOD, '2026-11'])("a suspended user's score in period %s", (period) => {
  let user;

  beforeEach(async () => {
    user = await createTestUser();
    setServerTime('2026-11-10T00:00:00Z');
    await grantPoints(user, 50);
    setServerTime('2027-01-10T00:00:00Z');
    await writeProfile(user, { status: 'suspended' });
  });

  test('is unlisted', async () => {
    expect((await readDocument(defineScores(period), user.id)).isListed).toBe(false);
  });

  test('is listed again once they are restored', async () => {
    await writeProfile(user, { status: 'active' });

    expect((await readDocument(defineScores(period), user.id)).isListed).toBe(true);
  });
});
