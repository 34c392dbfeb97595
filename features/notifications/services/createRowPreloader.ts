import { getActorIds, getEventId, type Notification } from '@/domain/notifications/notification';
import { getRelatedPostId } from '@/domain/notifications/target';
import { postCache } from '@/features/posts/services/postRepository';
import { userCache } from '@/features/users/services/userRepository';
import type { Account } from '@/shared/account/account';

/**
 * Returns a function that fetches the actor and the post of each event that it has not fetched yet,
 * in one batch each. A cached post is fetched again, because a like row shows its like count.
 */
export function createRowPreloader(account: Account): (rows: Notification[]) => Promise<void> {
  const preloadedEventIds = new Set<string>();

  return async (rows) => {
    const newRows = rows.filter((row) => !preloadedEventIds.has(getEventId(row)));
    const actorIds = newRows.flatMap((row) => getActorIds(row).slice(0, 1));
    const postIds = newRows.flatMap((row) => getRelatedPostId(row) ?? []);
    await Promise.all([
      userCache.preloadValues(account, actorIds),
      postCache.refetchValues(account, postIds),
    ]);
    for (const row of newRows) preloadedEventIds.add(getEventId(row));
  };
}
