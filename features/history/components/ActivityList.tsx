import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { getPeriodRange, splitIntoMonths, type Period } from '@/domain/history/period';
import { isDateInRange } from '@/domain/posts/activityDate';
import type { Post } from '@/domain/posts/post';
import { OfflineBanner } from '@/shared/components/ui/OfflineBanner';
import { RowList } from '@/shared/components/ui/RowList';
import { useIsOnline } from '@/shared/network/connectivity';
import type { PagedItems } from '@/shared/query/pagedItems';
import { formatPeriod } from '../services/periodLabels';
import { ActivityRow } from './ActivityRow';
import { SummarySkeleton } from './SummarySkeleton';

interface ActivityListProps {
  period: Period;
  source: PagedItems<Post>;
  /** Shown above the rows, when there are any. */
  summary: ReactNode;
  emptyView: ReactElement;
}

/** The posts of a period, grouped by month. */
export function ActivityList({ period, source, summary, emptyView }: ActivityListProps): ReactNode {
  const isOnline = useIsOnline();
  const isLoading = !source.items && !source.error && isOnline;
  const sections = splitIntoMonths(period).map((month) => ({
    range: getPeriodRange(month),
    title: formatPeriod(month),
  }));

  const header = (
    <View className="gap-3 px-4 pb-3">
      {source.items && <OfflineBanner />}
      {isLoading && <SummarySkeleton />}
      {Boolean(source.items?.length) && summary}
    </View>
  );

  return (
    <RowList
      source={source}
      header={header}
      emptyView={emptyView}
      getKey={(post) => post.id}
      getSectionTitle={(post) =>
        sections.find(({ range }) => isDateInRange(post.activityDate, range))?.title ?? ''
      }
      renderRow={(post) => <ActivityRow post={post} />}
    />
  );
}
