import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Activity } from '@/domain/history/activity';
import { getPeriodRange, splitIntoMonths, type Period } from '@/domain/history/period';
import { isDateInRange } from '@/domain/posts/activityDate';
import { Card } from '@/shared/components/ui/Card';
import { FigureRowSkeleton } from '@/shared/components/ui/FigureRow';
import { OfflineBanner } from '@/shared/components/ui/OfflineBanner';
import { RowList } from '@/shared/components/ui/RowList';
import { Skeleton, SkeletonBlock } from '@/shared/components/ui/Skeleton';
import { useIsOnline } from '@/shared/network/connectivity';
import type { PagedItems } from '@/shared/query/pagedItems';
import { formatPeriod } from '../services/periodLabels';
import { ActivityRow } from './ActivityRow';

const SKELETON_DAY_COUNT = 31;

interface ActivityListProps {
  period: Period;
  source: PagedItems<Activity>;
  /** Shown above the rows, when there are any. */
  summary: ReactNode;
  emptyView: ReactElement;
}

/** The activities of a period. A year's are grouped by month. */
export function ActivityList({ period, source, summary, emptyView }: ActivityListProps): ReactNode {
  const isOnline = useIsOnline();
  const isLoading = !source.items && !source.error && isOnline;
  const sections = splitIntoMonths(period).map((month) => ({
    range: getPeriodRange(month),
    title: formatPeriod(month),
  }));

  function getMonthTitle({ activityDate }: Activity): string {
    return sections.find(({ range }) => isDateInRange(activityDate, range))?.title ?? '';
  }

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
      getKey={(activity) => activity.id}
      getSectionTitle={period.kind === 'month' ? undefined : getMonthTitle}
      renderRow={(activity) => <ActivityRow activity={activity} />}
    />
  );
}

function SummarySkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card>
        <FigureRowSkeleton />
        <View className="flex-row flex-wrap px-2.5 pb-2.5">
          {Array.from({ length: SKELETON_DAY_COUNT }, (_, index) => (
            <View key={index} className="w-[14.28%] p-[3px]">
              <SkeletonBlock className="h-12 rounded-input" />
            </View>
          ))}
        </View>
      </Card>
    </Skeleton>
  );
}
