import { deleteApp } from 'firebase/app';
import { createSeedWriter } from '@/dev/seed/seedWriter';
import { buildNewPost, POSTS } from '@/domain/posts/post';
import { fetchFeedPosts } from '@/features/posts/feed/fetchFeedPosts';
import { createClientAccount } from '../support/clientAccount';
import { buildPostInput } from '../support/posts';
import { server } from '../support/server';

jest.mock('@react-native-async-storage/async-storage', () => ({}));

const AREA_CODES = { town: ['14', '14205'], prefecture: ['14'], other: ['13'] };

let account;

beforeEach(() => {
  account = createClientAccount({ id: 'viewer' });
});
afterEach(() => deleteApp(account.firebase.firestore.app));

/** Writes `counts[area]` posts in each area, newest first, and resolves to their ids. */
async function arrangePosts(counts) {
  const writer = createSeedWriter(server);
  const areas = Object.entries(counts).flatMap(([area, count]) => Array(count).fill(area));
  const ids = areas.map((area, index) => {
    const id = `${area}-${index}`;
    const fields = { authorId: 'author', createdAt: new Date(1e12 - index), pointsAwarded: 16 };
    const post = buildNewPost(buildPostInput({ id, ...fields }));
    writer.addDocument(POSTS, id, { ...post, areaCodes: AREA_CODES[area] });
    return id;
  });
  await writer.commitAll();
  return ids;
}

async function fetchAllPages(areaCode) {
  const pages = [];
  let cursor = null;
  do {
    const descriptor = { scope: 'area', areaCode, category: null };
    const page = await fetchFeedPosts(account.firebase, descriptor, cursor);
    pages.push(page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

test.each([
  { other: 1, prefecture: 3 },
  { prefecture: 25, town: 2 },
  { prefecture: 1, town: 20 },
  { town: 45, prefecture: 2 },
])("a town's feed has its posts and then its prefecture's, each once, for %j", async (counts) => {
  const ids = await arrangePosts(counts);

  const pages = await fetchAllPages('14205');

  expect(pages.flat()).toEqual(
    ['town', 'prefecture'].flatMap((area) => ids.filter((id) => id.startsWith(area))),
  );
  expect(pages.slice(0, -1)).not.toContainEqual([]);
});

test("a prefecture's feed has its towns' posts in order of time", async () => {
  await arrangePosts({ other: 1, prefecture: 1, town: 1 });

  expect(await fetchAllPages('14')).toEqual([['prefecture-1', 'town-2']]);
});
