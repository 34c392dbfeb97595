import type { PersistedClient } from '@tanstack/query-persist-client-core';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { PERSISTED_DAILY_POST_COUNT } from '@/features/composer/newPost/dailyPostCount';
import { getFeedKey } from '@/features/posts/feed/feedRepository';
import { JAPAN_FEED } from '@/features/posts/feed/persistedFeeds';
import { likeCache } from '@/features/posts/likes/likeRepository';
import { postCache } from '@/features/posts/services/postRepository';
import { PERSISTED_BLOCKS } from '@/features/safety/services/blockRepository';
import { userCache } from '@/features/users/services/userRepository';
import type { DeviceStorage } from '@/shared/storage/deviceStorage';

// restoreQueries parses each document with its current schema.
const documentsSchema = z.array(z.looseObject({ id: z.string() }));
const timelineSchema = z.object({
  posts: documentsSchema,
  authors: documentsSchema,
  likedPostIds: z.array(z.string()),
});

const SAVED_TIMELINE = { name: 'timeline', version: 1, schema: timelineSchema };
const SAVED_BLOCKS = { name: 'blocks', version: 1, schema: z.unknown() };
const SAVED_DAILY_POST_COUNT = { name: 'dailyPostCount', version: 1, schema: z.unknown() };

/** Builds the persisted queries from the three separate caches of format 1. */
export const FORMAT_1_CACHE_MIGRATION = {
  sources: [SAVED_TIMELINE, SAVED_BLOCKS, SAVED_DAILY_POST_COUNT],
  buildValue: buildPersistedClient,
};

async function buildPersistedClient(
  storage: Pick<DeviceStorage, 'read'>,
): Promise<PersistedClient> {
  const [timeline, blocks, dailyPostCount] = await Promise.all([
    storage.read(SAVED_TIMELINE),
    storage.read(SAVED_BLOCKS),
    storage.read(SAVED_DAILY_POST_COUNT),
  ]);
  const client = new QueryClient();

  if (blocks) client.setQueryData(PERSISTED_BLOCKS.rootKey, blocks);
  if (dailyPostCount) client.setQueryData(PERSISTED_DAILY_POST_COUNT.rootKey, dailyPostCount);
  if (timeline?.posts.length) {
    const { posts, authors, likedPostIds } = timeline;
    client.setQueryData(getFeedKey(JAPAN_FEED), {
      pages: [{ items: posts, nextCursor: null }],
      pageParams: [null],
    });
    for (const author of authors) client.setQueryData(userCache.getKey(author.id), author);
    for (const post of posts) {
      client.setQueryData(postCache.getKey(post.id), post);
      client.setQueryData(likeCache.getKey(post.id), likedPostIds.includes(post.id));
    }
  }
  return { timestamp: Date.now(), buster: '', clientState: dehydrate(client) };
}
