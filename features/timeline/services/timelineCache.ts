import { z } from 'zod';
import { postSchema, type Post } from '@/domain/posts/post';
import { userSchema, type User } from '@/domain/users/user';
import { getLikeStore } from '@/features/posts/likes/likeStore';
import { cachePosts, getPostCache } from '@/features/posts/services/postCache';
import { userKeys } from '@/features/users/queryKeys';
import { cacheUsers } from '@/features/users/services/userCache';
import { defineAccountValue, type Account } from '@/shared/account/account';

const snapshotSchema = z.object({
  posts: z.array(postSchema),
  authors: z.array(userSchema),
  likedPostIds: z.array(z.string()),
});
type Snapshot = z.infer<typeof snapshotSchema>;

const SAVED_TIMELINE = { name: 'timeline', version: 1, schema: snapshotSchema };

interface TimelineCache {
  /** Resolves to the cached posts once their cards can render without a request. */
  readPosts: () => Promise<Post[]>;
  writePosts: (posts: Post[]) => void;
  /** Saves each later change of the cached posts and likes. Returns an unsubscribe function. */
  watchChanges: () => () => void;
  /** Marks the restored authors as stale, so that the next page refetches them in its batch. */
  expireAuthors: () => void;
}

/** The newest unfiltered page, kept on the device with its authors and the account's likes. */
export const getTimelineCache = defineAccountValue((account): TimelineCache => {
  let postIds: string[] | undefined;
  let restoredAuthorIds: string[] = [];
  let savedJson = '';

  const restoration = account.storage.read(SAVED_TIMELINE).then((snapshot) => {
    if (!snapshot || postIds) return;
    restoredAuthorIds = restoreAuthors(account, snapshot);
    restorePosts(account, snapshot);
    postIds = snapshot.posts.map((post) => post.id);
  });

  function saveSnapshot(): void {
    if (!postIds) return;
    const snapshot = buildSnapshot(account, postIds);
    const json = JSON.stringify(snapshot);
    if (json !== savedJson) void account.storage.write(SAVED_TIMELINE, snapshot);
    savedJson = json;
  }

  return {
    async readPosts() {
      await restoration;
      return getVisiblePosts(account, postIds ?? []);
    },
    writePosts(posts) {
      postIds = posts.map((post) => post.id);
      saveSnapshot();
    },
    watchChanges() {
      const unsubscribeFromPosts = getPostCache(account).subscribe(saveSnapshot);
      const unsubscribeFromLikes = getLikeStore(account).subscribe(saveSnapshot);
      return () => {
        unsubscribeFromPosts();
        unsubscribeFromLikes();
      };
    },
    expireAuthors() {
      for (const userId of restoredAuthorIds.splice(0)) {
        const author = getCachedUser(account, userId);
        account.queryClient.setQueryData(userKeys.byId(userId), author, { updatedAt: 0 });
      }
    },
  };
});

function getCachedUser({ queryClient }: Account, userId: string): User | undefined {
  return queryClient.getQueryData<User>(userKeys.byId(userId));
}

function getVisiblePosts(account: Account, postIds: string[]): Post[] {
  const postsById = getPostCache(account).getState();
  return postIds.flatMap((id) => postsById[id] ?? []).filter((post) => post.status === 'visible');
}

function buildSnapshot(account: Account, postIds: string[]): Snapshot {
  const posts = getVisiblePosts(account, postIds);
  const authorIds = [...new Set(posts.map((post) => post.authorId))];
  return {
    posts,
    authors: authorIds.flatMap((authorId) => getCachedUser(account, authorId) ?? []),
    likedPostIds: postIds.filter((id) => getLikeStore(account).getState()[id]?.isLiked),
  };
}

// Whatever is already in memory came from the server, so restoring never overwrites it.

/** Returns the ids that it added. They count as fresh, or each card would refetch its own. */
function restoreAuthors(account: Account, { authors }: Snapshot): string[] {
  const missingAuthors = authors.filter((author) => !getCachedUser(account, author.id));
  cacheUsers(account, missingAuthors);
  return missingAuthors.map((author) => author.id);
}

function restorePosts(account: Account, { posts, likedPostIds }: Snapshot): void {
  const missingPosts = posts.filter((post) => !getPostCache(account).getState()[post.id]);
  const savedLikes = Object.fromEntries(
    posts.map(({ id }) => [id, { isLiked: likedPostIds.includes(id), isStale: true }]),
  );
  cachePosts(account, missingPosts);
  getLikeStore(account).setState((likes) => ({ ...savedLikes, ...likes }));
}
