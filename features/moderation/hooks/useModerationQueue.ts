import type { ModerationCase } from '@/domain/moderation/moderationCase';
import { useAccount } from '@/shared/account/account';
import { usePagedQuery, type PagedItems } from '@/shared/firebase/usePagedQuery';
import { useRefetchOnFocus } from '@/shared/network/useRefetchOnFocus';
import { moderationKeys } from '../queryKeys';
import { fetchQueuePage, type QueueItem } from '../services/moderationRepository';

export function useModerationQueue(status: ModerationCase['status']): PagedItems<QueueItem> {
  const account = useAccount();
  const queue = usePagedQuery(moderationKeys.queue(status), (cursor) =>
    fetchQueuePage(account, status, cursor),
  );
  useRefetchOnFocus(moderationKeys.all, status);

  function refreshItems(): void {
    queue.refreshItems();
    void account.queryClient.invalidateQueries({ queryKey: moderationKeys.openCount });
  }

  return { ...queue, refreshItems };
}
