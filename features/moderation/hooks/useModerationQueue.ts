import type { ModerationCase } from '@/domain/moderation/moderationCase';
import { useAccount } from '@/shared/account/account';
import type { PageCursor } from '@/shared/firebase/fetchPage';
import type { PagedItems } from '@/shared/query/pagedItems';
import { usePagedQuery } from '@/shared/query/usePagedQuery';
import { useRefetchOnFocus } from '@/shared/query/useRefetchOnFocus';
import { fetchQueuePage, moderationKeys, type QueueItem } from '../services/moderationRepository';

export function useModerationQueue(status: ModerationCase['status']): PagedItems<QueueItem> {
  const account = useAccount();
  const queue = usePagedQuery<QueueItem, PageCursor>({
    queryKey: moderationKeys.queue(status),
    fetchItems: (cursor) => fetchQueuePage(account, status, cursor),
  });
  useRefetchOnFocus(moderationKeys.all, status);

  function refreshItems(): void {
    queue.refreshItems();
    void account.queryClient.invalidateQueries({ queryKey: moderationKeys.openCount });
  }

  return { ...queue, refreshItems };
}
