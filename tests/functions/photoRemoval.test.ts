import { addDays } from 'date-fns/addDays';
import { parseUploadId } from '@/domain/media/uploadUrl';
import { getHiddenPhoto } from '@/functions/src/media/getHiddenPhoto';
import { removePhoto } from '@/functions/src/media/removePhoto';
import { removeUnusedUploads } from '@/functions/src/media/removeUnusedUploads';
import { UPLOAD_FILES, UPLOADS } from '@/functions/src/media/uploads';
import { deletePost } from '@/functions/src/posts/deletePost';
import { editPost } from '@/functions/src/posts/editPost';
import { updateProfile } from '@/functions/src/users/updateProfile';
import { addReports, buildTarget, createTestModerator } from '../support/moderation';
import { uploadTestPhoto } from '../support/photos';
import { PHOTO_RESULT, publishPhoto, requestPhoto } from '../support/publishedPhotos';
import { readDocuments, server, setServerTime } from '../support/server';
import { createTestUser, createTestUsers } from '../support/users';

test('removePhoto deletes an unused upload with its files', async () => {
  const user = await createTestUser();

  await user.call(removePhoto, { url: await uploadTestPhoto(user) });

  expect([await readDocuments(UPLOADS), await readDocuments(UPLOAD_FILES)]).toEqual([[], []]);
});

test("removePhoto keeps another user's upload", async () => {
  const [owner, other] = await createTestUsers(2);

  await other.call(removePhoto, { url: await uploadTestPhoto(owner) });

  expect(await readDocuments(UPLOADS)).toHaveLength(1);
});

test('removePhoto keeps the photo of a published post', async () => {
  const { author, url } = await publishPhoto();

  await author.call(removePhoto, { url });

  expect((await requestPhoto(url)).status).toBe(200);
});

test("deletePost deletes the post's photos", async () => {
  const { author, post } = await publishPhoto();

  await author.call(deletePost, { postId: post.id });

  expect(await readDocuments(UPLOAD_FILES)).toEqual([]);
});

test('removeUnusedUploads deletes only uploads that were unused for 30 days', async () => {
  setServerTime('2027-01-01T00:00:00Z');
  const { author, url: usedUrl } = await publishPhoto();
  for (let count = 0; count < 5; count += 1) await uploadTestPhoto(author);
  setServerTime('2027-01-02T00:00:00Z');
  const recentUrl = await uploadTestPhoto(author);

  setServerTime('2027-01-31T12:00:00Z');
  await removeUnusedUploads.run(server);

  const remainingIds = (await readDocuments(UPLOADS)).map(({ id }) => id);
  expect(remainingIds.sort()).toEqual([usedUrl, recentUrl].map(parseUploadId).sort());
});

describe('a reported photo', () => {
  async function publishReportedPhoto() {
    const published = await publishPhoto();
    await addReports(buildTarget('post', published.post), 1);
    return published;
  }

  async function requestAsModerator(url) {
    return (await createTestModerator()).call(getHiddenPhoto, { url, variant: 'card' });
  }

  test('stays for moderators after its post is deleted', async () => {
    const { author, post, url } = await publishReportedPhoto();

    await author.call(deletePost, { postId: post.id });

    expect(await requestAsModerator(url)).toEqual(PHOTO_RESULT);
  });

  test('stays for moderators after it stops being the avatar', async () => {
    const user = await createTestUser();
    const profile = {
      displayName: 'Aoi',
      prefecture: null,
      avatarUrl: await uploadTestPhoto(user),
    };
    await user.call(updateProfile, profile);
    await addReports(buildTarget('user', user), 1);

    await user.call(updateProfile, { ...profile, avatarUrl: null });

    expect(await requestAsModerator(profile.avatarUrl)).toEqual(PHOTO_RESULT);
  });

  test('is not served after an edit replaces it', async () => {
    const { author, post, url } = await publishReportedPhoto();
    const photoUrls = [await uploadTestPhoto(author)];

    await author.call(editPost, { ...post, postId: post.id, photoUrls });

    expect((await requestPhoto(url)).status).toBe(404);
  });

  test.each([
    [89, 1],
    [91, 0],
  ])('%i days after its removal has %i upload', async (dayCount, expected) => {
    const { author, post } = await publishReportedPhoto();
    await author.call(deletePost, { postId: post.id });

    setServerTime(addDays(server.getNow(), dayCount).toISOString());
    await removeUnusedUploads.run(server);

    expect(await readDocuments(UPLOADS)).toHaveLength(expected);
  });
});
