import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { ApiError } from '@/domain/api/errors';
import { defineAccountValue } from '@/shared/account/account';
import type { DeviceStorage } from '@/shared/storage/deviceStorage';
import { queuedPostSchema, type QueuedPost } from './queuedPost';

const SAVED_OUTBOX = { name: 'outbox', version: 1, schema: z.array(queuedPostSchema) };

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
  }));
  const initialPosts = storage.read(SAVED_OUTBOX).then((posts) => posts ?? []);
  let lastCommit: Promise<unknown> = initialPosts.then((posts) => store.setState({ posts }));

  function commitChange(buildChange: (state: OutboxState) => StateChange): Promise<void> {
    const commit = lastCommit.then(async () => {
      // Rejects if the read failed, so that unread posts are never overwritten.
      await initialPosts;
      const change = buildChange(store.getState());
      await storage.write(SAVED_OUTBOX, change.posts);
      store.setState(change);
    });
    lastCommit = Promise.allSettled([commit]);
    return commit;
  }

  return { ...store, initialPosts, commitChange };
}
