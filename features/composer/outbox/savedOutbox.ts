import { z } from 'zod';
import { buildFilteredArraySchema } from '@/shared/storage/buildFilteredArraySchema';
import type { DeviceStorage, StorageEntry } from '@/shared/storage/deviceStorage';
import type { QueuedPost } from './queuedPost';
import {
  damagedPostSchema,
  savedPostSchema,
  version1PostSchema,
  type SavedPost,
} from './savedPost';

// Each start reads the outbox, which is usually empty, so the schemas of its posts are lazy.

const VERSION_1_OUTBOX: StorageEntry<SavedPost[]> = {
  name: 'outbox',
  version: 1,
  schema: z.array(z.lazy(() => version1PostSchema)),
  recoverySchema: z.lazy(() => buildFilteredArraySchema(version1PostSchema.or(damagedPostSchema))),
};

/** It requires `audience`, so that a post which has lost it is damaged instead of public. */
export const SAVED_OUTBOX: StorageEntry<SavedPost[]> = {
  name: 'outbox',
  version: 2,
  schema: z.array(z.lazy(() => savedPostSchema)),
  recoverySchema: z.lazy(() => buildFilteredArraySchema(savedPostSchema.or(damagedPostSchema))),
  migration: {
    sources: [VERSION_1_OUTBOX],
    buildValue: (storage) => storage.read(VERSION_1_OUTBOX),
  },
};

export async function readQueuedPosts(storage: DeviceStorage): Promise<QueuedPost[]> {
  const posts = (await storage.read(SAVED_OUTBOX)) ?? [];
  return posts.map(({ refusal, ...post }) => ({ ...post, permanentError: refusal }));
}

export function writeQueuedPosts(storage: DeviceStorage, posts: QueuedPost[]): Promise<void> {
  return storage.write(
    SAVED_OUTBOX,
    posts.map(({ permanentError, ...post }) => ({ ...post, refusal: permanentError })),
  );
}
