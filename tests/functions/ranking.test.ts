import { ALL_TIME_PERIOD } from '@/domain/points/scores';
import { USERS } from '@/domain/users/user';
import { getOwnPosition } from '@/functions/src/ranking/getOwnPosition';
import { syncScoreListing } from '@/functions/src/users/syncScoreListing';
import { changeTestPost, createTestPost, likePost } from '../support/posts';
import { createRankedUser, writeTiedUsers } from '../support/ranking';
import { server, setServerTime, writeDocument } from '../support/server';
import { createCaller, createTestUser, grantPoints } from '../support/users';

function fetchPosition(user, scope = {}) {
  return user.call(getOwnPosition, { period: ALL_TIME_PERIOD, prefecture: null, ...scope });
}

async function changeProfile(user, fields) {
  await writeDocument(USERS, user.id, fields);
  await syncScoreListing(server, user.id);
}

test('getOwnPosition returns the distance to the previous position', async () => {
  await createRankedUser({ points: 90 });
  await createRankedUser({ points: 50 });
  const user = await createRankedUser({ points: 36 });
  await createRankedUser({ points: 10 });

  expect(await fetchPosition(user)).toEqual({ position: 3, points: 36, pointsBehind: 14 });
});

test('getOwnPosition returns no distance at position 1', async () => {
  const user = await createRankedUser({ points: 16 });

  expect(await fetchPosition(user)).toEqual({ position: 1, points: 16, pointsBehind: null });
});

test('getOwnPosition gives a tie to the user who reached the score first', async () => {
  await writeTiedUsers(['aoi', 'ren'], { points: 10 });
  const [aoi, ren] = ['aoi', 'ren'].map((uid) => createCaller({ uid }));
  setServerTime('2027-03-01T10:00:00+09:00');
  await grantPoints(ren, 20);
  setServerTime('2027-03-01T10:00:01+09:00');
  await grantPoints(aoi, 20);

  expect(await fetchPosition(aoi)).toEqual({ position: 2, points: 30, pointsBehind: 0 });
});

test('getOwnPosition orders a simultaneous tie by user id', async () => {
  await writeTiedUsers(['ren', 'aoi', 'mei'], { points: 10 });

  expect(await fetchPosition(createCaller({ uid: 'ren' }))).toMatchObject({ position: 3 });
});

test('getOwnPosition returns null for a score that fell to 0', async () => {
  const user = await createTestUser();
  await changeTestPost(user, await createTestPost(user), { status: 'deleted' });

  expect(await fetchPosition(user)).toBeNull();
});

test('getOwnPosition excludes a suspended user', async () => {
  const suspendedUser = await createRankedUser({ points: 90 });
  const user = await createRankedUser({ points: 10 });

  await changeProfile(suspendedUser, { status: 'suspended' });

  expect(await fetchPosition(user)).toMatchObject({ position: 1 });
  expect(await fetchPosition(suspendedUser)).toBeNull();
});

test('the monthly ranking starts at 00:00 JST', async () => {
  const user = await createTestUser();
  setServerTime('2027-01-31T23:59:59+09:00');
  await createTestPost(user, { minutes: 60 });
  setServerTime('2027-02-01T00:00:00+09:00');
  await createTestPost(user, { minutes: 5 });

  expect(await fetchPosition(user, { period: '2027-01' })).toMatchObject({ points: 16 });
  expect(await fetchPosition(user, { period: '2027-02' })).toMatchObject({ points: 10 });
});

test('deleting a January post takes only its February likes from the February ranking', async () => {
  const user = await createTestUser();
  setServerTime('2027-01-20T10:00:00+09:00');
  const januaryPost = await createTestPost(user, { minutes: 300 });
  setServerTime('2027-02-10T10:00:00+09:00');
  await createTestPost(user, { minutes: 60 });
  await likePost(await createTestUser(), januaryPost);

  await changeTestPost(user, januaryPost, { status: 'deleted' });

  expect(await fetchPosition(user, { period: '2027-02' })).toMatchObject({ points: 16 });
});

test.each([ALL_TIME_PERIOD, '2027-03'])(
  'a change of prefecture moves the score of period %s',
  async (period) => {
    setServerTime('2027-03-01T10:00:00+09:00');
    await createRankedUser({ points: 90, prefecture: '01' });
    await createRankedUser({ points: 50, prefecture: '13' });
    const user = await createRankedUser({ points: 30, prefecture: '14' });

    await changeProfile(user, { prefecture: '13' });

    expect(await fetchPosition(user, { period, prefecture: '13' })).toMatchObject({ position: 2 });
    expect(await fetchPosition(user, { period, prefecture: '14' })).toBeNull();
  },
);

test.each([{ period: '2027-13' }, { period: 'all/scores' }, { prefecture: '48' }])(
  'getOwnPosition rejects %j',
  async (scope) => {
    await expect(fetchPosition(await createTestUser(), scope)).rejects.toMatchObject({
      code: 'invalid-input',
    });
  },
);
