import fc from 'fast-check';
import { buildStatistics } from '@/dev/seed/buildStatistics';
import { calculateRadarScores, RADAR_AXES } from '@/domain/users/radar';
import { STATISTICS } from '@/domain/users/statistics';
import { USERS } from '@/domain/users/user';
import { ensureLikeHistogram } from '@/functions/src/radar/ensureLikeHistogram';
import { rebuildLikeHistogram } from '@/functions/src/radar/rebuildLikeHistogram';
import { changeTestPost, createTestPost, likePost } from '../support/posts';
import {
  AUTHOR_COUNT,
  computeExpectedRadar,
  getDateOfDay,
  getInstantOfDay,
  LAST_POST_DAY,
  postArbitrary,
} from '../support/radar';
import { readDocument, server, setServerTime, writeDocument } from '../support/server';
import { createTestUsers } from '../support/users';

const SEED = 4;

describe('radar scores from the handlers', () => {
  async function publishPost(
    users,
    { authorIndex, activityDay, delayDays, minutes, likeCount, status },
  ) {
    const author = users[authorIndex];
    const likers = users.filter((user) => user !== author).slice(0, likeCount);
    setServerTime(getInstantOfDay(activityDay + delayDays));
    const post = await createTestPost(author, { minutes, activityDate: getDateOfDay(activityDay) });
    await Promise.all(likers.map((liker) => likePost(liker, post)));
    if (status !== 'visible') await changeTestPost(author, post, { status });
  }

  const samples = fc.sample(fc.array(postArbitrary, { minLength: 8, maxLength: 10 }), {
    seed: SEED,
    numRuns: 3,
  });

  test.each(samples.map((posts) => [posts]))(
    'equal a direct computation for sample %#',
    async (posts) => {
      const users = await createTestUsers(AUTHOR_COUNT);
      for (const post of posts) await publishPost(users, post);

      for (const today of [LAST_POST_DAY, LAST_POST_DAY + 45, LAST_POST_DAY + 90]) {
        setServerTime(getInstantOfDay(today));
        const histogram = await rebuildLikeHistogram(server);
        for (const [index, user] of users.entries()) {
          const statistics = await readDocument(STATISTICS, user.id);
          expect(calculateRadarScores(statistics, histogram, server.getNow())).toEqual(
            computeExpectedRadar(posts, index, today),
          );
        }
      }
    },
  );
});

describe('radar scores of one author with no new write', () => {
  const postsArbitrary = fc.array(
    postArbitrary.map((post) => ({ ...post, authorIndex: 0, status: 'visible' })),
    { maxLength: 60, size: 'max' },
  );
  const dayArbitrary = fc.integer({ min: LAST_POST_DAY, max: LAST_POST_DAY + 90 });
  const binsArbitrary = fc.dictionary(fc.nat(60).map(String), fc.integer({ min: 1, max: 50 }));
  const parameters = { seed: SEED, numRuns: 200 };

  function calculateScores(posts, today, userCountByLikeCount = {}) {
    const storedPosts = posts.map((post) => ({
      ...post,
      activityDate: getDateOfDay(post.activityDay),
      composedAt: getInstantOfDay(post.activityDay + post.delayDays),
    }));
    const statistics = buildStatistics(storedPosts, getInstantOfDay(LAST_POST_DAY));
    return calculateRadarScores(statistics, { userCountByLikeCount }, getInstantOfDay(today));
  }

  test('equal a direct computation', () => {
    const property = fc.property(postsArbitrary, dayArbitrary, (posts, today) => {
      expect(calculateScores(posts, today)).toEqual(computeExpectedRadar(posts, 0, today));
    });
    fc.assert(property, parameters);
  });

  test('stay within 0 to 100', () => {
    const property = fc.property(
      postsArbitrary,
      dayArbitrary,
      binsArbitrary,
      (posts, today, bins) => {
        const scores = Object.values(calculateScores(posts, today, bins));
        expect(Math.min(...scores)).toBeGreaterThanOrEqual(0);
        expect(Math.max(...scores)).toBeLessThanOrEqual(100);
      },
    );
    fc.assert(property, parameters);
  });

  // Speed is a ratio, so it rises when a late post leaves the window.
  test.each(['contribution', 'continuity', 'popularity'])('never rise in %s', (axis) => {
    const property = fc.property(
      postsArbitrary,
      dayArbitrary,
      binsArbitrary,
      (posts, today, bins) => {
        expect(calculateScores(posts, today + 1, bins)[axis]).toBeLessThanOrEqual(
          calculateScores(posts, today, bins)[axis],
        );
      },
    );
    fc.assert(property, parameters);
  });

  test('are all 0 after 90 days', () => {
    const property = fc.property(postsArbitrary, binsArbitrary, (posts, bins) => {
      expect(Object.values(calculateScores(posts, LAST_POST_DAY + 90, bins))).toEqual(
        RADAR_AXES.map(() => 0),
      );
    });
    fc.assert(property, parameters);
  });
});

test('rebuildLikeHistogram counts neither a suspended user nor one without a post', async () => {
  const [author, suspendedUser, reader] = await createTestUsers(3);
  await likePost(reader, await createTestPost(author));
  await createTestPost(suspendedUser);
  await writeDocument(USERS, suspendedUser.id, { status: 'suspended' });

  expect(await rebuildLikeHistogram(server)).toEqual({ userCountByLikeCount: { 1: 1 } });
});

test('rebuildLikeHistogram counts the users of every page', async () => {
  setServerTime('2027-03-10T12:00:00+09:00');
  const batch = server.firestore.batch();
  for (let index = 0; index < 501; index += 1) {
    batch.set(server.firestore.collection(STATISTICS.path).doc(), {
      days: { '2027-03-10': { postCount: 1 } },
      histogramLikeCount: 0,
    });
  }
  await batch.commit();

  expect(await rebuildLikeHistogram(server)).toEqual({ userCountByLikeCount: { 0: 501 } });
});

test('ensureLikeHistogram builds the histogram only if it is missing', async () => {
  const [user, laterAuthor] = await createTestUsers(2);
  await createTestPost(user);
  await user.call(ensureLikeHistogram, null);
  await createTestPost(laterAuthor);

  expect(await user.call(ensureLikeHistogram, null)).toEqual({ userCountByLikeCount: { 0: 1 } });
});
