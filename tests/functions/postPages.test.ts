import sharp from 'sharp';
import { CATEGORIES } from '@/domain/posts/categories';
import { USERS } from '@/domain/users/user';
import { deletePost } from '@/functions/src/posts/deletePost';
import { uploadTestPhoto } from '../support/photos';
import { changeTestPost, createTestPost } from '../support/posts';
import { editTestPost, setAudience, setOption, setSharing } from '../support/privacy';
import { server, writeDocument } from '../support/server';
import { createTestUser } from '../support/users';
import { fetchHtml, MAX_PAGE_BYTES, requestPath } from '../support/webServer';

const POST_PATH = '/post/river';

let author;

beforeEach(async () => {
  author = await createTestUser({ displayName: 'Aoi' });
});

/** Returns the status and the body's hash of each address under POST_PATH. */
function fetchFingerprints() {
  return Promise.all(
    ['', '/preview.jpg', '/0.webp'].map(async (suffix) => {
      const { status, headers } = await requestPath(POST_PATH + suffix);
      return { status, hash: headers.get('etag').toString() };
    }),
  );
}

async function createRiverPost(overrides) {
  return createTestPost(author, {
    id: 'river',
    photoUrls: [await uploadTestPhoto(author)],
    ...overrides,
  });
}

async function createSharedPost(overrides) {
  const post = await createRiverPost(overrides);
  await setSharing(author, post, true);
  return post;
}

test.each([
  ['en-US', 'Aoi’s good deed: Litter pickup'],
  ['ja', 'Aoiさんの一善：ごみ拾い'],
  ['*', 'Aoiさんの一善：ごみ拾い'],
])('a shared post has Open Graph tags for language %s', async (language, title) => {
  const { text } = await createSharedPost();

  const html = await fetchHtml(POST_PATH, language);

  expect(html).toContain(`property="og:title" content="${title}"`);
  expect(html).toContain(`property="og:description" content="${text}"`);
  expect(html).toContain(
    `property="og:image" content="${server.getWebOrigin()}${POST_PATH}/preview.jpg"`,
  );
});

test('a page omits the place', async () => {
  await createSharedPost({ place: { label: 'Kugenuma Beach', landmark: null, isNearby: false } });

  expect(await fetchHtml(POST_PATH)).not.toContain('Kugenuma');
});

test('a page asks not to be indexed or cached', async () => {
  await createSharedPost();

  const { headers } = await requestPath(POST_PATH);

  expect(Object.fromEntries(headers)).toMatchObject({
    'x-robots-tag': 'noindex',
    'cache-control': 'no-store',
  });
});

test('markup in a name or text stays text', async () => {
  await writeDocument(USERS, author.id, { displayName: '</title><i>"' });
  await createSharedPost({ text: '"><script>alert(1)</script>' });

  const html = await fetchHtml(POST_PATH);

  expect(html).toContain('alert(1)');
  expect(html).not.toMatch(/<script|<i>/);
});

test('a page with 500 long graphemes is at most 30 KB in every category', async () => {
  const post = await createSharedPost({ photoUrls: [], text: '👨‍👩‍👧‍👦'.repeat(500) });

  for (const category of CATEGORIES) {
    await editTestPost(author, post, { category });
    expect(Buffer.byteLength(await fetchHtml(POST_PATH))).toBeLessThanOrEqual(MAX_PAGE_BYTES);
  }
});

test.each([
  ['with a photo', {}],
  ['without a photo', { photoUrls: [] }],
])('the preview of a post %s is a 1200×630 JPEG', async (_, overrides) => {
  await createSharedPost(overrides);

  const image = sharp(await (await requestPath(`${POST_PATH}/preview.jpg`)).arrayBuffer());

  expect(await image.metadata()).toMatchObject({ format: 'jpeg', width: 1_200, height: 630 });
});

test("a shared post's photo is served", async () => {
  await createSharedPost();

  expect((await requestPath(`${POST_PATH}/0.webp`)).headers.get('content-type')).toBe('image/webp');
});

test('a post that was never shared gives the same responses as a missing post', async () => {
  const expected = await fetchFingerprints();

  await createRiverPost();

  expect(await fetchFingerprints()).toEqual(expected);
});

test.each([
  ['is no longer shared', (post) => setSharing(author, post, false)],
  ['is private', (post) => setAudience(author, post, 'private')],
  [
    'is hidden',
    (post) => changeTestPost(author, post, { status: 'hidden', hiddenReason: 'reports' }),
  ],
  ['is deleted', (post) => author.call(deletePost, { postId: post.id })],
  ['has a suspended author', () => writeDocument(USERS, author.id, { status: 'suspended' })],
])('a post that %s gives the same responses as a missing post', async (_, changePost) => {
  const expected = await fetchFingerprints();
  await setOption(author, 'allowsWebSharing', true);

  await changePost(await createSharedPost());

  expect(await fetchFingerprints()).toEqual(expected);
});

test('a shared post has no page after it was private', async () => {
  const post = await createSharedPost();

  await setAudience(author, post, 'private');
  await setAudience(author, post, 'public');

  expect(await fetchHtml(POST_PATH)).not.toContain(post.text);
});

test('allowsWebSharing gives every public post a page', async () => {
  const { text } = await createRiverPost();

  await setOption(author, 'allowsWebSharing', true);

  expect(await fetchHtml(POST_PATH)).toContain(text);
});

test("setWebSharing rejects another member's post", async () => {
  const request = setSharing(await createTestUser(), await createRiverPost(), true);

  await expect(request).rejects.toMatchObject({ code: 'permission-denied' });
});

test('setWebSharing rejects a private post', async () => {
  await expect(createSharedPost({ audience: 'private' })).rejects.toMatchObject({
    code: 'post-unavailable',
  });
});
