import { hasNewerPosts, mergeNewestPage, removeMissingPosts } from './timelinePages';

/** Builds the posts numbered `newest` down to `oldest`. */
function buildPosts(newest, oldest, { except } = {}) {
  return Array.from({ length: newest - oldest + 1 }, (_, index) => newest - index)
    .filter((number) => number !== except)
    .map((number) => ({ id: `post-${number}`, createdAt: new Date(number) }));
}

test('mergeNewestPage keeps the posts that newer ones pushed out of the page', () => {
  expect(mergeNewestPage(buildPosts(40, 1), buildPosts(42, 23))).toEqual(buildPosts(42, 1));
});

test('mergeNewestPage drops a post that left the middle of the page', () => {
  const merged = mergeNewestPage(buildPosts(40, 1), buildPosts(40, 20, { except: 30 }));

  expect(merged).toEqual(buildPosts(40, 1, { except: 30 }));
});

test('mergeNewestPage drops the oldest post when a short page lacks it', () => {
  expect(mergeNewestPage(buildPosts(3, 1), buildPosts(3, 2))).toEqual(buildPosts(3, 2));
});

test('mergeNewestPage restarts from a page that does not reach the known posts', () => {
  expect(mergeNewestPage(buildPosts(20, 1), buildPosts(90, 71))).toEqual(buildPosts(90, 71));
});

test('removeMissingPosts drops a removed post and adds no new one', () => {
  const remaining = removeMissingPosts(buildPosts(40, 1), buildPosts(42, 22, { except: 30 }));

  expect(remaining).toEqual(buildPosts(40, 1, { except: 30 }));
});

test('hasNewerPosts ignores an older post that refills the page', () => {
  expect(hasNewerPosts(buildPosts(40, 21), buildPosts(39, 20))).toBe(false);
});
