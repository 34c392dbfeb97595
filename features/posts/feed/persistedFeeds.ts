import type { QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import { postSchema } from '@/domain/posts/post';
import { userSchema } from '@/domain/users/user';
import { userCache } from '@/features/users/services/userRepository';
import type { Account } from '@/shared/account/account';
import type { PersistedQuery } from '@/shared/query/queryPersistence';
import { likeCache } from '../likes/likeRepository';
import { postCache } from '../services/postRepository';
import type { FeedDescriptor } from './feedDescriptor';
import { feedEntrySchema } from './feedEntry';
import { FEED_ROOT_KEY, getFeedKey, getFirstPageEntries } from './feedRepository';

export const JAPAN_FEED: FeedDescriptor = { scope: 'japan', category: null };

const feedDataSchema = z.object({
  pages: z.array(
    z.object({ items: z.array(feedEntrySchema), nextCursor: feedEntrySchema.nullable() }),
  ),
  pageParams: z.array(z.null()),
});

/** The first page of the nationwide feed, with its posts, authors and likes. */
export const PERSISTED_FEED_QUERIES: PersistedQuery[] = [
  {
    rootKey: FEED_ROOT_KEY,
    schema: feedDataSchema,
    listKeys: (account) => listFeedKeys(account, JAPAN_FEED),
  },
  { rootKey: postCache.rootKey, schema: postSchema.nullable() },
  { rootKey: userCache.rootKey, schema: userSchema.nullable() },
  { rootKey: likeCache.rootKey, schema: z.boolean() },
];

/** Returns the keys of all that the first page of a feed renders. */
export function listFeedKeys(account: Account, descriptor: FeedDescriptor): QueryKey[] {
  const postIds = getFirstPageEntries(account, descriptor).map(({ id }) => id);
  const authorIds = postIds.flatMap((id) => postCache.getValue(account, id)?.authorId ?? []);
  return [
    getFeedKey(descriptor),
    ...postIds.map(postCache.getKey),
    ...postIds.map(likeCache.getKey),
    ...authorIds.map(userCache.getKey),
  ];
}
