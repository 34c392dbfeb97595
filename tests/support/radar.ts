import fc from 'fast-check';

// An independent definition of the radar, on day numbers and without the statistics document.

const DAY_MS = 24 * 60 * 60 * 1000;
/** Day 0 is a Monday. */
const DAY_ZERO = Date.UTC(2026, 9, 5);
/** No generated post is composed after this day. */
export const LAST_POST_DAY = 127;
export const AUTHOR_COUNT = 3;

export function getDateOfDay(day) {
  return new Date(DAY_ZERO + day * DAY_MS).toISOString().slice(0, 10);
}

/** Returns 00:30 JST, which is still the previous date in UTC. */
export function getInstantOfDay(day) {
  return new Date(`${getDateOfDay(day)}T00:30:00+09:00`);
}

export const postArbitrary = fc.record({
  authorIndex: fc.nat(AUTHOR_COUNT - 1),
  activityDay: fc.noBias(fc.nat(LAST_POST_DAY - 7)),
  delayDays: fc.nat(7),
  minutes: fc.integer({ min: 5, max: 720 }),
  likeCount: fc.nat(AUTHOR_COUNT - 1),
  status: fc.constantFrom('visible', 'visible', 'visible', 'hidden', 'deleted'),
});

export function computeExpectedRadar(posts, authorIndex, today) {
  const visiblePosts = posts.filter((post) => post.status === 'visible');
  const recentPosts = visiblePosts.filter((post) => today - post.activityDay < 90);
  const getPostsOf = (index) => recentPosts.filter((post) => post.authorIndex === index);
  const sumField = (index, field) => getPostsOf(index).reduce((sum, post) => sum + post[field], 0);
  const getShare = (items, predicate) =>
    Math.round((items.filter(predicate).length * 100) / items.length);

  const ownPosts = getPostsOf(authorIndex);
  const weekOffsets = ownPosts.map(
    (post) => Math.floor(today / 7) - Math.floor(post.activityDay / 7),
  );
  const ownLikeCount = sumField(authorIndex, 'likeCount');
  const otherLikeCounts = [...new Set(recentPosts.map((post) => post.authorIndex))]
    .filter((index) => index !== authorIndex)
    .map((index) => sumField(index, 'likeCount'));
  const percentile =
    otherLikeCounts.length === 0 ? 100 : getShare(otherLikeCounts, (count) => count < ownLikeCount);

  return {
    contribution: Math.min(100, Math.round(sumField(authorIndex, 'minutes') / 60)),
    continuity: getShare([...Array(12).keys()], (offset) => weekOffsets.includes(offset)),
    popularity: ownLikeCount === 0 ? 0 : percentile,
    speed: ownPosts.length === 0 ? 0 : getShare(ownPosts, (post) => post.delayDays <= 1),
  };
}
