import { listActiveDates } from '@/domain/habits/activeDays';
import { getChallenge } from '@/domain/habits/challenges';
import { OWN_STATISTICS } from '@/domain/users/ownStatistics';
import { deletePost } from '@/functions/src/posts/deletePost';
import { createTestPost } from '../support/posts';
import { readDocument, setServerTime } from '../support/server';
import { createTestUser } from '../support/users';

let user;

beforeEach(async () => {
  setServerTime('2026-12-31T23:59:00+09:00');
  user = await createTestUser();
  for (const day of [27, 28, 28, 29, 30, 30]) {
    await createTestPost(user, { activityDate: `2026-12-${day}` });
  }
});

async function readChallenge(month) {
  return getChallenge(month, listActiveDates(await readDocument(OWN_STATISTICS, user.id)));
}

test('six posts on four days are 4 of 5', async () => {
  expect(await readChallenge('2026-12')).toMatchObject({ dayCount: 4, isCompleted: false });
});

test('a private post completes the challenge', async () => {
  await createTestPost(user, { audience: 'private' });

  expect(await readChallenge('2026-12')).toMatchObject({ isCompleted: true });
});

test("a post at midnight JST counts for the new year's challenge", async () => {
  setServerTime('2027-01-01T00:00:00+09:00');

  await createTestPost(user);

  expect(await readChallenge('2026-12')).toMatchObject({ dayCount: 4 });
  expect(await readChallenge('2027-01')).toMatchObject({ dayCount: 1, name: 'sunrise' });
});

test("a backdated post completes last month's challenge", async () => {
  setServerTime('2027-01-02T09:00:00+09:00');

  await createTestPost(user, { activityDate: '2026-12-31' });

  expect(await readChallenge('2026-12')).toMatchObject({ isCompleted: true });
  expect(await readChallenge('2027-01')).toMatchObject({ dayCount: 0 });
});

test('a deleted post no longer counts', async () => {
  const post = await createTestPost(user);

  await user.call(deletePost, { postId: post.id });

  expect(await readChallenge('2026-12')).toMatchObject({ dayCount: 4, isCompleted: false });
});
