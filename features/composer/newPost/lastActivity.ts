import { limit, orderBy, query, where } from 'firebase/firestore';
import type { z } from 'zod';
import { POSTS, postSchema } from '@/domain/posts/post';
import type { Account } from '@/shared/account/account';
import { fetchDocuments, getCollection } from '@/shared/firebase/firestoreReads';

const lastActivitySchema = postSchema.pick({
  category: true,
  text: true,
  minutes: true,
  place: true,
});

/** What "Same as last time" fills in. */
export type LastActivity = z.infer<typeof lastActivitySchema>;

export const SAVED_LAST_ACTIVITY = { name: 'lastActivity', version: 1, schema: lastActivitySchema };

export function saveLastActivity({ storage }: Account, activity: LastActivity): void {
  storage.writeInBackground(SAVED_LAST_ACTIVITY, lastActivitySchema.parse(activity));
}

/** Fetches the account's latest post, and updates the copy that serves offline. */
export async function syncLastActivity(account: Account): Promise<LastActivity | null> {
  const [post] = await fetchDocuments(
    query(
      getCollection(account.firebase, POSTS),
      where('authorId', '==', account.uid),
      where('status', '==', 'visible'),
      orderBy('createdAt', 'desc'),
      limit(1),
    ),
  );
  if (post) saveLastActivity(account, post);
  else await account.storage.remove(SAVED_LAST_ACTIVITY);
  return post ?? null;
}
