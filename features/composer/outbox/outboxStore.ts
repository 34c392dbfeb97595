import { createStore, type StoreApi } from 'zustand';
import type { ApiError } from '@/domain/api/errors';
import { defineAccountValue } from '@/shared/account/account';
import type { DeviceStorage } from '@/shared/storage/deviceStorage';
import type { QueuedPost } from './queuedPost';
import { readQueuedPosts, writeQueuedPosts } from './savedOutbox';

export interface Backoff {
  error: ApiError;
  failureCount: number;
  /** In epoch milliseconds. */
  retryAt: number;
}

/** Only `posts` is stored on the device. */
export interface OutboxState {
  /** Oldest first. */
  posts: QueuedPost[];
  backoffs: Partial<Record<string, Backoff>>;
  sendingId: string | null;
  /** The post that the user is editing or discarding. It neither starts a request nor leaves the outbox. */
  pausedId: string | null;
  /** Set during a sign-out, so that no post starts a request. */
  isClosing: boolean;
  /** The posts that the user can still undo, oldest first. No request is made for them. */
  undoableIds: string[];
}

type StateChange = Partial<OutboxState> & Pick<OutboxState, 'posts'>;

export interface Outbox extends StoreApi<OutboxState> {
  /** Resolves to the posts that were stored when the app started. */
  initialPosts: Promise<QueuedPost[]>;
  /** Applies changes one at a time, each only after the device has stored its `posts`. */
  commitChange: (buildChange: (state: OutboxState) => StateChange) => Promise<void>;
}

export const getOutbox = defineAccountValue(({ storage }) => createOutbox(storage));

function createOutbox(storage: DeviceStorage): Outbox {
  const store = createStore<OutboxState>(() => ({
    posts: [],
    backoffs: {},
    sendingId: null,
    pausedId: null,
    isClosing: false,
    undoableIds: [],
  }));
  let isLoaded = false;
  const initialPosts = loadPosts();
  let lastCommit: Promise<unknown> = Promise.allSettled([initialPosts]);

  async function loadPosts(): Promise<QueuedPost[]> {
    const posts = await readQueuedPosts(storage);
    isLoaded = true;
    store.setState({ posts });
    return posts;
  }

  function commitChange(buildChange: (state: OutboxState) => StateChange): Promise<void> {
    const commit = lastCommit.then(async () => {
      // Repeats a failed read, so that unread posts are never overwritten.
      if (!isLoaded) await loadPosts();
      const change = buildChange(store.getState());
      await writeQueuedPosts(storage, change.posts);
      store.setState(change);
    });
    lastCommit = Promise.allSettled([commit]);
    return commit;
  }

  return { ...store, initialPosts, commitChange };
}
