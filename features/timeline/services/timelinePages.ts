import type { Post } from '@/domain/posts/post';

// A listener delivers the newest page again after each change. These functions combine that page
// with the posts on screen, which may reach further back. All lists are newest first.

export const TIMELINE_PAGE_SIZE = 20;

export function isFullPage(page: Post[]): boolean {
  return page.length === TIMELINE_PAGE_SIZE;
}

function isOlder(post: Post, otherPost: Post): boolean {
  const difference = post.createdAt.getTime() - otherPost.createdAt.getTime();
  return difference === 0 ? post.id < otherPost.id : difference < 0;
}

/** Returns the posts that are too old for `newestPage` to say whether they are still visible. */
function getPostsBeyond(posts: Post[], newestPage: Post[]): Post[] {
  const lastPost = newestPage[TIMELINE_PAGE_SIZE - 1];
  return lastPost ? posts.filter((post) => isOlder(post, lastPost)) : [];
}

/** Puts `newestPage` on top. Without an overlap, posts may be missing between, so it restarts. */
export function mergeNewestPage(posts: Post[], newestPage: Post[]): Post[] {
  const olderPosts = getPostsBeyond(posts, newestPage);
  const hasOverlap = olderPosts.length < posts.length;
  return hasOverlap ? [...newestPage, ...olderPosts] : newestPage;
}

/** Drops the posts that `newestPage` shows to be hidden or deleted, and adds none. */
export function removeMissingPosts(posts: Post[], newestPage: Post[]): Post[] {
  const shownIds = new Set(posts.map((post) => post.id));
  return [
    ...newestPage.filter((post) => shownIds.has(post.id)),
    ...getPostsBeyond(posts, newestPage),
  ];
}

export function hasNewerPosts([firstShownPost]: Post[], [newestPost]: Post[]): boolean {
  return (
    firstShownPost !== undefined && newestPost !== undefined && isOlder(firstShownPost, newestPost)
  );
}
