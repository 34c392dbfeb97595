import { POSTS } from '@/domain/posts/post';
import { STATISTICS } from '@/domain/users/statistics';
import { UPLOADS } from '@/functions/src/media/uploads';
import { editPost } from '@/functions/src/posts/editPost';
import { uploadTestPhoto } from '../support/photos';
import { expectHeroPoints, readScorePoints } from '../support/points';
import { changeTestPost, createTestPost, createTestPosts, likePost } from '../support/posts';
import { readDocument, readDocuments, setServerTime } from '../support/server';
import { createTestUser } from '../support/users';

const FEBRUARY = '2027-02-20T12:00:00+09:00';

let author;
let post;

beforeEach(async () => {
  setServerTime('2027-01-20T12:00:00+09:00');
  author = await createTestUser();
  post = await createTestPost(author, { minutes: 60 });
});

async function submitEdit(fields, caller = author) {
  await caller.call(editPost, { ...post, postId: post.id, ...fields });
  return readDocument(POSTS, post.id);
}

test.each([
  [120, 22],
  [15, 11],
])(
  'editPost from 60 to %i minutes leaves %i points, also when repeated',
  async (minutes, expected) => {
    await submitEdit({ minutes });
    await submitEdit({ minutes });

    await expectHeroPoints(author, expected);
  },
);

test('editPost corrects the month of publication', async () => {
  setServerTime(FEBRUARY);

  await submitEdit({ minutes: 120 });

  expect(await readScorePoints(author, '2027-01')).toBe(22);
  expect(await readScorePoints(author, '2027-02')).toBe(0);
});

test('editPost keeps createdAt and sets editedAt', async () => {
  setServerTime(FEBRUARY);

  expect(await submitEdit({ text: 'Edited' })).toMatchObject({
    text: 'Edited',
    createdAt: post.createdAt,
    editedAt: new Date(FEBRUARY),
  });
});

test('editPost writes nothing for unchanged content', async () => {
  expect(await submitEdit({})).toEqual(post);
});

test('editPost keeps a capped post at 0 points', async () => {
  post = (await createTestPosts(author, { postCount: 5 })).at(-1);

  await submitEdit({ minutes: 300 });

  await expectHeroPoints(author, 80);
});

test.each(['2027-01-12', '2027-02-20'])(
  'editPost rejects %s, outside the original window',
  async (activityDate) => {
    setServerTime(FEBRUARY);

    await expect(submitEdit({ activityDate })).rejects.toMatchObject({
      code: 'activity-date-out-of-range',
    });
  },
);

test('editPost moves the statistics to the new date', async () => {
  await likePost(await createTestUser(), post);

  await submitEdit({ activityDate: '2027-01-13', minutes: 90 });

  expect((await readDocument(STATISTICS, author.id)).days).toMatchObject({
    '2027-01-13': { postCount: 1, minutes: 90, likeCount: 1 },
    '2027-01-20': { postCount: 0, minutes: 0, likeCount: 0 },
  });
});

test('editPost deletes the upload of a removed photo', async () => {
  await submitEdit({ photoUrls: [await uploadTestPhoto(author)] });

  await submitEdit({ photoUrls: [] });

  expect(await readDocuments(UPLOADS)).toEqual([]);
});

test.each([
  ['hidden', 'post-hidden'],
  ['deleted', 'post-unavailable'],
])('editPost rejects a %s post', async (status, code) => {
  await changeTestPost(author, post, { status });

  await expect(submitEdit({ text: 'Edited' })).rejects.toMatchObject({ code });
});

test("editPost rejects another author's post", async () => {
  await expect(submitEdit({ text: 'Edited' }, await createTestUser())).rejects.toMatchObject({
    code: 'permission-denied',
  });
});
