import { POSTS } from '@/domain/posts/post';
import { buildOwnStatistics, OWN_STATISTICS } from '@/domain/users/ownStatistics';
import { USERS } from '@/domain/users/user';
import { getCollection } from '../runtime/database';
import { parseRows } from '../runtime/parseOrReport';
import type { Migration } from './migration';

/** Calculates each user's own statistics from their posts, replacing any earlier increments. */
export const OWN_STATISTICS_MIGRATION: Migration = {
  id: 'own-statistics',
  collectionId: USERS.path,
  // Each user's posts are all read, and locked until the batch commits.
  batchSize: 10,
  async migrateBatch(services, transaction, users) {
    const posts = getCollection(services, POSTS);
    const results = await Promise.all(
      users.map(async ({ id }) => ({
        userId: id,
        snapshot: await transaction.get(posts.where('authorId', '==', id)),
      })),
    );
    for (const { userId, snapshot } of results) {
      if (snapshot.empty) continue;
      // eslint-disable-next-line no-restricted-syntax -- Every field is derived from the posts.
      transaction.set(
        getCollection(services, OWN_STATISTICS).doc(userId),
        buildOwnStatistics(parseRows(snapshot.docs)),
      );
    }
  },
};
