import fc from 'fast-check';
import { searchPlaces } from '@/domain/places/searchPlaces';
import { calculateActivityPoints } from '@/domain/points/activityPoints';
import { POSTS } from '@/domain/posts/post';
import { OWN_STATISTICS } from '@/domain/users/ownStatistics';
import { getHiddenPhoto } from '@/functions/src/media/getHiddenPhoto';
import { deletePost } from '@/functions/src/posts/deletePost';
import { createTestModerator } from '../support/moderation';
import { uploadTestPhoto } from '../support/photos';
import { expectHeroPoints } from '../support/points';
import { createTestPost, likePost } from '../support/posts';
import { editTestPost, setAudience } from '../support/privacy';
import { PHOTO_RESULT, requestPhoto } from '../support/publishedPhotos';
import { clearEmulators, readDocument, server, setServerTime } from '../support/server';
import { createTestUser } from '../support/users';

/** tests/rules/privacy.test.ts shows that no other member and no moderator reads these. */
const UNSHARED_COLLECTIONS = [
  'ownStatistics',
  'uploads',
  'uploadFiles',
  'rateLimits',
  'latestChanges',
];
const SUBCOLLECTIONS = ['scores'];
const PLACE = { label: null, landmark: searchPlaces('渋谷駅')[0], isNearby: false };

let author;
let member;
let moderator;

/** Each changes the stored post and `model`, which tracks what the post must earn. */
const OPERATIONS = {
  async edit(model, minutes) {
    await editTestPost(author, model, { minutes, photoUrls: [await uploadTestPhoto(author)] });
    model.minutes = minutes;
  },
  async switch(model) {
    model.isPublic = !model.isPublic;
    await setAudience(author, model, model.isPublic ? 'public' : 'private');
  },
  async like(model) {
    const request = likePost(member, model);
    if (!model.isPublic) return expect(request).rejects.toMatchObject({ code: 'post-unavailable' });
    model.likeCount = 1;
    return request;
  },
  async delete(model) {
    await author.call(deletePost, { postId: model.id });
    model.isDeleted = true;
  },
};

const stepArbitrary = fc.record({
  name: fc.constantFrom('edit', 'edit', 'switch', 'switch', 'switch', 'like', 'like', 'delete'),
  index: fc.nat(1),
  minutes: fc.integer({ min: 5, max: 720 }),
});

async function createModel(minutes) {
  const photoUrls = [await uploadTestPhoto(author)];
  const { id } = await createTestPost(author, {
    audience: 'private',
    minutes,
    photoUrls,
    place: PLACE,
  });
  return { id, minutes, likeCount: 0, isPublic: false, isDeleted: false };
}

/** Returns the last write time of each document that another member or a moderator may read. */
async function readSharedVersions() {
  const collections = await server.firestore.listCollections();
  const queries = [
    ...collections.filter(({ id }) => !UNSHARED_COLLECTIONS.includes(id)),
    ...SUBCOLLECTIONS.map((id) => server.firestore.collectionGroup(id)),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter(
      (document) => document.ref.parent.id !== POSTS.path || document.get('status') === 'visible',
    )
    .map(({ ref, updateTime }) => `${ref.path} ${updateTime.valueOf()}`);
}

async function expectPrivatePhotos({ id }) {
  for (const url of (await readDocument(POSTS, id)).photoUrls) {
    const input = { url, variant: 'card' };
    expect((await requestPhoto(url)).status).toBe(404);
    await expect(member.call(getHiddenPhoto, input)).rejects.toMatchObject({
      code: 'permission-denied',
    });
    await expect(moderator.call(getHiddenPhoto, input)).rejects.toMatchObject({
      code: 'photo-missing',
    });
    expect(await author.call(getHiddenPhoto, input)).toEqual(PHOTO_RESULT);
  }
}

async function expectTotals(models) {
  const remaining = models.filter(({ isDeleted }) => !isDeleted);
  const points = remaining
    .filter(({ isPublic }) => isPublic)
    .reduce((sum, { minutes, likeCount }) => sum + calculateActivityPoints(minutes) + likeCount, 0);
  await expectHeroPoints(author, points);
  expect(await readDocument(OWN_STATISTICS, author.id)).toMatchObject({
    postCount: remaining.length,
    minutes: remaining.reduce((sum, { minutes }) => sum + minutes, 0),
  });
}

async function arrangeUsers() {
  await clearEmulators();
  setServerTime('2026-06-01T03:00:00Z');
  [author, member, moderator] = await Promise.all([
    createTestUser({ prefecture: '14' }),
    createTestUser(),
    createTestModerator(),
  ]);
  // Leaves an expired day in the public statistics, which a private post must not prune.
  await author.call(deletePost, { postId: (await createTestPost(author)).id });
  setServerTime('2027-01-28T03:00:00Z');
}

async function runSteps(steps) {
  await arrangeUsers();
  const initialVersions = await readSharedVersions();
  const models = [await createModel(30), await createModel(60)];
  expect(await readSharedVersions()).toEqual(initialVersions);

  for (const { name, index, minutes } of steps) {
    const model = models[index];
    if (model.isDeleted) continue;
    const versions = model.isPublic || name === 'switch' ? null : await readSharedVersions();

    await OPERATIONS[name](model, minutes);

    if (versions) expect(await readSharedVersions()).toEqual(versions);
    if (!model.isPublic) await expectPrivatePhotos(model);
    await expectTotals(models);
  }
}

test('private posts change nothing that others can read, and the ledger stays exact', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 8, maxLength: 12 });

  await expect(
    fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), { numRuns: 8, endOnFailure: true }),
  ).resolves.toBeUndefined();
}, 300_000);
