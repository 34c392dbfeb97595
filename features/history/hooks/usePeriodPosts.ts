import type { Period } from '@/domain/history/period';
import type { Post } from '@/domain/posts/post';
import { useAccount } from '@/shared/account/account';
import { buildSinglePage, type PagedItems } from '@/shared/query/pagedItems';
import { useLiveQuery } from '@/shared/query/useLiveQuery';
import { buildPeriodPostsQuery } from '../services/historyRepository';

/** Returns the user's posts in a period for RowList. They are complete and live. */
export function usePeriodPosts(period: Period): PagedItems<Post> {
  return buildSinglePage(useLiveQuery(buildPeriodPostsQuery(useAccount(), period)));
}
