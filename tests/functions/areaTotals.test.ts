import { AREA_TOTALS } from '@/domain/areas/areaTotals';
import { POSTS } from '@/domain/posts/post';
import { USERS } from '@/domain/users/user';
import { removePosts } from '@/functions/src/accountDeletion/removeContent';
import { POST_AREAS_MIGRATION } from '@/functions/src/migrations/postAreasMigration';
import { runMigrations } from '@/functions/src/migrations/runMigrations';
import { syncAuthorVisibility } from '@/functions/src/moderation/syncAuthorVisibility';
import { createPost } from '@/functions/src/posts/createPost';
import { deletePost } from '@/functions/src/posts/deletePost';
import { editPost } from '@/functions/src/posts/editPost';
import { loadFormat1Fixture } from '../support/format1';
import { buildTestPlace } from '../support/places';
import { buildPostInput, createTestPost } from '../support/posts';
import {
  readDocument,
  readDocuments,
  server,
  setServerTime,
  writeDocument,
} from '../support/server';
import { createCaller, createTestUser } from '../support/users';

jest.mock('firebase-functions/logger');

/** Resolves to `[minutes, postCount]` by area code, without the areas at zero. */
async function readTotals(month = '2027-01') {
  const totals = await readDocuments(AREA_TOTALS, { month });
  return Object.fromEntries(
    totals
      .filter(({ minutes, postCount }) => minutes !== 0 || postCount !== 0)
      .map(({ areaCode, minutes, postCount }) => [areaCode, [minutes, postCount]]),
  );
}

async function editStoredPost(postId, changes) {
  const post = await readDocument(POSTS, postId);
  await createCaller({ uid: post.authorId }).call(editPost, { ...post, postId, ...changes });
}

beforeEach(() => setServerTime('2027-01-05T12:00:00+09:00'));

describe('the area totals of a post in a ward', () => {
  const INITIAL_TOTALS = { 14: [60, 1], 14100: [60, 1], 14104: [60, 1] };
  let author;
  let input;

  beforeEach(async () => {
    author = await createTestUser({ prefecture: '36' });
    input = buildPostInput({ place: buildTestPlace('横浜市中区') });
    await author.call(createPost, input);
  });

  test('count it once in the ward, city and prefecture, also after a repeated request', async () => {
    await author.call(createPost, input);

    expect(await readTotals()).toEqual(INITIAL_TOTALS);
  });

  test('move with an edit of its place, minutes and month', async () => {
    const place = buildTestPlace('藤沢駅');

    await editStoredPost(input.id, { place, minutes: 90, activityDate: '2026-12-31' });

    expect(await readTotals()).toEqual({});
    expect(await readTotals('2026-12')).toEqual({ 14: [90, 1], 14205: [90, 1] });
  });

  test("move to the author's prefecture at publication when the place is removed", async () => {
    await writeDocument(USERS, author.id, { prefecture: '13' });

    await editStoredPost(input.id, { place: null });

    expect(await readTotals()).toEqual({ 36: [60, 1] });
  });

  test('exclude it while it is private', async () => {
    await editStoredPost(input.id, { audience: 'private' });
    expect(await readTotals()).toEqual({});

    await editStoredPost(input.id, { audience: 'public' });
    expect(await readTotals()).toEqual(INITIAL_TOTALS);
  });

  test('exclude it once when a suspension is applied twice', async () => {
    await writeDocument(USERS, author.id, { status: 'suspended' });

    await syncAuthorVisibility(server, author.id);
    await syncAuthorVisibility(server, author.id);

    expect(await readTotals()).toEqual({});
  });

  test('exclude it once it is deleted', async () => {
    await author.call(deletePost, { postId: input.id });

    expect(await readTotals()).toEqual({});
  });

  test('exclude it once when account deletion runs twice', async () => {
    await removePosts(server, author.id);
    await removePosts(server, author.id);

    expect(await readTotals()).toEqual({});
  });
});

test('a private post writes no area total', async () => {
  const author = await createTestUser({ prefecture: '36' });

  await createTestPost(author, { audience: 'private', place: buildTestPlace('神山町') });

  expect(await readDocuments(AREA_TOTALS)).toEqual([]);
});

describe('the migration of format 1 into areas', () => {
  const JANUARY_TOTALS = {
    13: [60, 1],
    13113: [60, 1],
    14: [120, 2],
    14100: [60, 1],
    14106: [60, 1],
    14205: [60, 1],
    16: [60, 1],
    20: [360, 2],
    20215: [60, 1],
    27: [60, 1],
  };

  beforeEach(loadFormat1Fixture);

  test('counts each visible post in its areas and month', async () => {
    await runMigrations(server, [POST_AREAS_MIGRATION]);

    expect(await readTotals()).toEqual(JANUARY_TOTALS);
    expect(await readTotals('2026-12')).toEqual({
      14: [90, 1],
      14205: [90, 1],
      16: [60, 1],
      16201: [60, 1],
    });
  });

  test('counts no post again in a second pass', async () => {
    const secondPass = { ...POST_AREAS_MIGRATION, id: 'second-pass', batchSize: 4 };

    await runMigrations(server, [POST_AREAS_MIGRATION, secondPass]);

    expect(await readTotals()).toEqual(JANUARY_TOTALS);
  });

  test('counts a post that was edited before it once', async () => {
    await editStoredPost('special-ward', { minutes: 120 });

    await runMigrations(server, [POST_AREAS_MIGRATION]);

    expect(await readTotals()).toEqual({ ...JANUARY_TOTALS, 13: [120, 1], 13113: [120, 1] });
  });

  test('subtracts nothing for a post that was deleted before it', async () => {
    await createCaller({ uid: 'naomi' }).call(deletePost, { postId: 'prefecture' });

    await runMigrations(server, [POST_AREAS_MIGRATION]);

    expect(await readTotals()).toEqual({ ...JANUARY_TOTALS, 20: [60, 1] });
  });

  test('continues past an unreadable post', async () => {
    await writeDocument(POSTS, 'prefecture', { category: 'unknown' });

    await runMigrations(server, [POST_AREAS_MIGRATION]);

    expect(await readTotals()).toEqual({ ...JANUARY_TOTALS, 20: [60, 1] });
  });
});
