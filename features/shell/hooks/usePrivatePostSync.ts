import { useState } from 'react';
import { getPeriodAt } from '@/domain/history/period';
import { getJstDayStart } from '@/domain/time/calendar';
import { useUnsentPosts } from '@/features/composer/outbox/useUnsentPosts';
import {
  buildPeriodConfirmationsQuery,
  buildPeriodPostsQuery,
} from '@/features/history/services/historyRepository';
import { useAccount } from '@/shared/account/account';
import { useListeners } from '@/shared/query/useLiveQuery';

/** Loads History's month for each private post of this run, so that the post is available offline. */
export function usePrivatePostSync(): void {
  const account = useAccount();
  const [dates, setDates] = useState<string[]>([]);
  const newDates = useUnsentPosts()
    .filter(({ content, permanentError }) => content.audience === 'private' && !permanentError)
    .map(({ content }) => content.activityDate)
    .filter((date) => !dates.includes(date));
  if (newDates.length > 0) setDates([...dates, ...newDates]);

  const months = dates.map((date) => getPeriodAt(getJstDayStart(date)));
  useListeners(months.map((month) => buildPeriodPostsQuery(account, month)));
  useListeners(months.map((month) => buildPeriodConfirmationsQuery(account, month)));
}
