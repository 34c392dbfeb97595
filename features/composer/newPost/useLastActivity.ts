import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/shared/account/account';
import { useStoredValue } from '@/shared/storage/useStoredValue';
import { useUnsentPosts } from '../outbox/useUnsentPosts';
import { SAVED_LAST_ACTIVITY, syncLastActivity, type LastActivity } from './lastActivity';

/** Returns the user's latest activity: a queued one, else the server's, else the device's copy. */
export function useLastActivity(): LastActivity | null {
  const account = useAccount();
  const queuedPost = useUnsentPosts().at(-1);
  const savedActivity = useStoredValue(SAVED_LAST_ACTIVITY);
  const { data: publishedActivity = savedActivity } = useQuery({
    queryKey: ['lastActivity'],
    queryFn: () => syncLastActivity(account),
    gcTime: 0,
  });
  return queuedPost?.content ?? publishedActivity ?? null;
}
