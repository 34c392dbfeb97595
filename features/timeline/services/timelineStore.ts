import { createStore, type StoreApi } from 'zustand';
import type { Category } from '@/domain/posts/categories';
import type { Post } from '@/domain/posts/post';
import { preloadPostCards } from '@/features/posts/services/preloadPostCards';
import type { Account } from '@/shared/account/account';
import { getTimelineCache } from './timelineCache';
import { hasNewerPosts, isFullPage, mergeNewestPage, removeMissingPosts } from './timelinePages';
import { fetchPageAfter, watchNewestPage } from './timelineRepository';

export interface Timeline {
  /** `null` until the cache or the server has provided a page. */
  posts: Post[] | null;
  /** The newest page, while it is held back so as not to move a scrolled list. */
  pendingPage: Post[] | null;
  error: unknown;
  isRefreshing: boolean;
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
  nextPageError: unknown;

  startListening: () => void;
  stopListening: () => void;
  /** Starts again from the newest page. */
  refreshPosts: () => void;
  loadNextPage: () => Promise<void>;
  /** Returning to the top shows the pending page. */
  setIsScrolled: (isScrolled: boolean) => void;
}

/** Creates one category filter's timeline: cached posts, a live newest page, then older pages. */
export function createTimelineStore(
  account: Account,
  category: Category | null,
): StoreApi<Timeline> {
  const cache = getTimelineCache(account);
  let unsubscribeFunctions: (() => void)[] = [];
  let latestPage: Post[] | undefined;
  let isScrolled = false;
  let isFromCache = false;

  return createStore<Timeline>((set, get) => {
    async function showCachedPosts(): Promise<void> {
      const cachedPosts = await cache.readPosts();
      const posts = cachedPosts.filter((post) => !category || post.category === category);
      if (get().posts || posts.length === 0) return;
      isFromCache = true;
      set({ posts, hasNextPage: isFullPage(cachedPosts) });
    }

    async function receiveNewestPage(page: Post[]): Promise<void> {
      latestPage = page;
      cache.expireAuthors();
      await preloadPostCards(account, page);
      if (page !== latestPage) return;
      if (!category) cache.writePosts(page);

      const posts = get().isRefreshing ? [] : (get().posts ?? []);
      if (isScrolled && hasNewerPosts(posts, page)) {
        set({ posts: removeMissingPosts(posts, page), pendingPage: page, error: null });
      } else {
        showNewestPage(posts, page);
      }
    }

    function showNewestPage(knownPosts: Post[], page: Post[]): void {
      // Cached posts beyond `page` may have been edited or removed since they were saved.
      const posts = isFromCache ? page : mergeNewestPage(knownPosts, page);
      isFromCache = false;
      const hasNextPage = posts.length > page.length ? get().hasNextPage : isFullPage(page);
      set({ posts, hasNextPage, pendingPage: null, error: null, isRefreshing: false });
    }

    function reportError(error: unknown): void {
      set({ error, isRefreshing: false });
    }

    return {
      posts: null,
      pendingPage: null,
      error: null,
      isRefreshing: false,
      hasNextPage: false,
      isLoadingNextPage: false,
      nextPageError: null,

      startListening() {
        showCachedPosts().catch(reportError);
        unsubscribeFunctions = [
          cache.watchChanges(),
          watchNewestPage(account.firebase, category, {
            onValue: (page) => void receiveNewestPage(page).catch(reportError),
            onError: reportError,
          }),
        ];
      },

      stopListening() {
        latestPage = undefined;
        for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      },

      refreshPosts() {
        set({ error: null, nextPageError: null, isRefreshing: get().posts !== null });
        get().stopListening();
        get().startListening();
      },

      async loadNextPage() {
        const lastPost = get().posts?.at(-1);
        if (!lastPost || !get().hasNextPage || get().isLoadingNextPage) return;

        set({ isLoadingNextPage: true, nextPageError: null });
        try {
          const page = await fetchPageAfter(account.firebase, category, lastPost);
          await preloadPostCards(account, page);
          const { posts } = get();
          // The page no longer fits if a refresh has changed the end of the list.
          if (posts?.at(-1)?.id === lastPost.id) {
            set({ posts: [...posts, ...page], hasNextPage: isFullPage(page) });
          }
        } catch (error) {
          set({ nextPageError: error });
        } finally {
          set({ isLoadingNextPage: false });
        }
      },

      setIsScrolled(value) {
        isScrolled = value;
        const { posts, pendingPage } = get();
        if (!isScrolled && posts && pendingPage) showNewestPage(posts, pendingPage);
      },
    };
  });
}
