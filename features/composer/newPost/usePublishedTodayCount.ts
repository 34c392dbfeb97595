import { getPostCount } from '@/domain/posts/dailyPostCounts';
import { getJstDate } from '@/domain/time/calendar';
import { useAccount } from '@/shared/account/account';
import { useLiveQuery } from '@/shared/query/useLiveQuery';
import { useNow } from '@/shared/time/useNow';
import { buildDailyPostCountQuery } from './dailyPostCount';

/** Returns how many posts the user has published on this JST day, or `null` while unknown. */
export function usePublishedTodayCount(): number | null {
  const now = useNow();
  const { data: count } = useLiveQuery(buildDailyPostCountQuery(useAccount()));
  return count === undefined ? null : getPostCount(count ?? undefined, getJstDate(now));
}
