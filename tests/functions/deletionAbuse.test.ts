import { MODERATION_LOG } from '@/domain/moderation/moderationLog';
import { POSTS } from '@/domain/posts/post';
import { resolveEmailOwner } from '@/functions/src/auth/emailOwnership';
import { runDeletion } from '../support/accountDeletion';
import { scanDatabase } from '../support/fullAccount';
import { addReports, buildTarget, createTestModerator, decideCase } from '../support/moderation';
import { expectHeroPoints, readScorePoints } from '../support/points';
import { createTestPost, createTestPosts, likePost } from '../support/posts';
import { readDocuments, server, setServerTime } from '../support/server';
import { createTestUser, createTestUsers } from '../support/users';

const EMAIL = 'taro@example.com';

let user;

beforeEach(async () => {
  setServerTime('2027-01-20T12:00:00+09:00');
  user = await createTestUser({ email: EMAIL });
});

test('five accounts that like 50 posts and are deleted leave no points and no likes', async () => {
  const posts = await createTestPosts(user, { postCount: 50 });

  for (const liker of await createTestUsers(5)) {
    await Promise.all(posts.map((post) => likePost(liker, post)));
    await runDeletion(liker);
  }

  await expectHeroPoints(user, 80);
  expect(await readDocuments(POSTS, { likeCount: 0 })).toHaveLength(50);
});

test.each([
  ['2027-02-19T12:00:00+09:00', 16],
  ['2027-02-19T12:01:00+09:00', 17],
])("a liker's deletion at %s leaves the author %i points in January", async (instant, expected) => {
  const liker = await createTestUser();
  await likePost(liker, await createTestPost(user));
  setServerTime(instant);

  await runDeletion(liker);

  await expectHeroPoints(user, expected);
  expect(await readScorePoints(user, '2027-01')).toBe(expected);
});

test("an active member's deletion frees the address", async () => {
  await runDeletion(user);

  expect(await resolveEmailOwner(server, EMAIL)).toBeNull();
});

describe("a suspended member's deletion", () => {
  beforeEach(async () => {
    const target = buildTarget('user', user);
    await addReports(target, 1);
    await decideCase(await createTestModerator(), target, 'suspend');
    await runDeletion(user);
  });

  test('bans the address without storing it', async () => {
    await expect(resolveEmailOwner(server, EMAIL)).rejects.toMatchObject({
      code: 'address-banned',
    });
    expect((await scanDatabase()).filter((text) => text.includes(EMAIL))).toEqual([]);
  });

  test('frees the address after a year', async () => {
    setServerTime('2028-01-20T12:00:00+09:00');

    expect(await resolveEmailOwner(server, EMAIL)).toBeNull();
  });

  test('keeps the decision log for a year', async () => {
    expect(await readDocuments(MODERATION_LOG)).toMatchObject([
      { ownerId: user.id, action: 'suspend', expiresAt: new Date('2028-01-20T12:00:00+09:00') },
    ]);
  });
});
