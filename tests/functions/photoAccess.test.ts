import { USERS } from '@/domain/users/user';
import { getHiddenPhoto } from '@/functions/src/media/getHiddenPhoto';
import { updateProfile } from '@/functions/src/users/updateProfile';
import { createTestModerator } from '../support/moderation';
import { uploadTestPhoto } from '../support/photos';
import { changeTestPost } from '../support/posts';
import { PHOTO_RESULT, publishPhoto, requestPhoto } from '../support/publishedPhotos';
import { server, writeDocument } from '../support/server';
import { createTestUser } from '../support/users';

const HIDDEN = { status: 'hidden', hiddenReason: 'reports' };

describe('servePhoto', () => {
  test("serves a visible post's photo with a bounded max-age", async () => {
    const { url } = await publishPhoto();

    const response = await requestPhoto(url);

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': 'private, max-age=3600',
    });
    expect(await response.text()).toContain('WEBP');
  });

  test('returns 404 only while the post is hidden', async () => {
    const { author, post, url } = await publishPhoto();

    await changeTestPost(author, post, HIDDEN);
    expect((await requestPhoto(url)).status).toBe(404);

    await changeTestPost(author, post, { status: 'visible', hiddenReason: null });
    expect((await requestPhoto(url)).status).toBe(200);
  });

  test('reads one document for a photo that it has served recently', async () => {
    const { url } = await publishPhoto();
    await requestPhoto(url);
    const getAll = jest.spyOn(server.firestore, 'getAll');

    const { status } = await requestPhoto(url);

    expect({ status, readCount: getAll.mock.calls.length }).toEqual({ status: 200, readCount: 1 });
    getAll.mockRestore();
  });

  test.each([
    ['is hidden', HIDDEN],
    ['is made private', { audience: 'private' }],
    ['drops it', { photoUrls: [] }],
  ])('stops serving a recent photo whose post %s', async (_, fields) => {
    const { author, post, url } = await publishPhoto();
    await requestPhoto(url);

    await changeTestPost(author, post, fields);

    expect((await requestPhoto(url)).status).toBe(404);
  });

  test('returns 404 for an upload that nothing uses', async () => {
    const url = await uploadTestPhoto(await createTestUser());

    expect((await requestPhoto(url)).status).toBe(404);
  });

  test('returns 404 for an unknown variant', async () => {
    const { url } = await publishPhoto();

    expect((await requestPhoto(url, 'original')).status).toBe(404);
  });

  test.each([
    [200, { status: 'active' }],
    [404, { isUnderReview: true }],
    [404, { status: 'suspended' }],
  ])('returns %i for the avatar of a user with %j', async (expected, fields) => {
    const user = await createTestUser();
    const avatarUrl = await uploadTestPhoto(user);
    await user.call(updateProfile, { displayName: 'Aoi', prefecture: null, avatarUrl });

    await writeDocument(USERS, user.id, fields);

    expect((await requestPhoto(avatarUrl)).status).toBe(expected);
  });
});

describe('getHiddenPhoto', () => {
  let author;
  let input;

  beforeEach(async () => {
    const published = await publishPhoto();
    author = published.author;
    input = { url: published.url, variant: 'card' };
    await changeTestPost(author, published.post, HIDDEN);
  });

  test('returns the photo to a moderator', async () => {
    const moderator = await createTestModerator();

    expect(await moderator.call(getHiddenPhoto, input)).toEqual(PHOTO_RESULT);
  });

  test('returns the photo to its author', async () => {
    expect(await author.call(getHiddenPhoto, input)).toEqual(PHOTO_RESULT);
  });

  test.each([{ role: 'member' }, { role: 'moderator', status: 'suspended' }])(
    'rejects a user with %j',
    async (fields) => {
      const user = await createTestUser();
      await writeDocument(USERS, user.id, fields);

      await expect(user.call(getHiddenPhoto, input)).rejects.toMatchObject({
        code: 'permission-denied',
      });
    },
  );
});
