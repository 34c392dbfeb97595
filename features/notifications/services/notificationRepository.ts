import {
  doc,
  documentId,
  limit,
  orderBy,
  query,
  where,
  writeBatch,
  type Query,
} from 'firebase/firestore';
import {
  getActorIds,
  getEventId,
  NOTIFICATIONS,
  type Notification,
} from '@/domain/notifications/notification';
import { getRelatedPostId } from '@/domain/notifications/target';
import { postCache } from '@/features/posts/services/postRepository';
import { userCache } from '@/features/users/services/userRepository';
import type { Account } from '@/shared/account/account';
import { fetchDocuments, getCollection } from '@/shared/firebase/firestoreReads';
import { watchPages, type LivePages } from '@/shared/firebase/watchPages';
import type { LiveQuery } from '@/shared/query/liveQuery';

const WRITE_BATCH_SIZE = 100;

function buildOwnQuery({ firebase, uid }: Account): Query<Notification> {
  return query(
    getCollection(firebase, NOTIFICATIONS),
    where('userId', '==', uid),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
  );
}

function buildUnreadQuery(account: Account): Query<Notification> {
  return query(buildOwnQuery(account), where('read', '==', false));
}

export function buildNotificationPagesQuery(account: Account): LiveQuery<LivePages<Notification>> {
  return {
    queryKey: ['notifications'],
    subscribe: (observer) =>
      watchPages(
        { orderedQuery: buildOwnQuery(account), preloadItems: createRowPreloader(account) },
        observer,
      ),
  };
}

export function buildUnreadPagesQuery(
  account: Account,
  pageSize: number,
): LiveQuery<LivePages<Notification>> {
  return {
    queryKey: ['unreadNotifications', pageSize],
    subscribe: (observer) =>
      watchPages({ orderedQuery: buildUnreadQuery(account), pageSize }, observer),
  };
}

/** Offline, the SDK holds the write until the connection returns. */
export function markNotificationsRead({ firebase }: Account, ids: string[]): Promise<void> {
  const batch = writeBatch(firebase.firestore);
  for (const id of ids)
    batch.update(doc(firebase.firestore, NOTIFICATIONS.path, id), { read: true });
  return batch.commit();
}

export async function markAllNotificationsRead(account: Account): Promise<void> {
  const unread = await fetchDocuments(query(buildUnreadQuery(account), limit(WRITE_BATCH_SIZE)));
  const unreadIds = unread.map(({ id }) => id);
  await markNotificationsRead(account, unreadIds);
  if (unreadIds.length === WRITE_BATCH_SIZE) await markAllNotificationsRead(account);
}

/**
 * Returns a function that fetches the actor and the post of each event that it has not fetched yet,
 * in one batch each. A cached post is fetched again, because a like row shows its like count.
 */
function createRowPreloader(account: Account): (rows: Notification[]) => Promise<void> {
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
