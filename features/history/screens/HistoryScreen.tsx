import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { filterCountedPosts, sumActivities } from '@/domain/history/activityTotals';
import { getPeriodAt, type Period } from '@/domain/history/period';
import { Card } from '@/shared/components/ui/Card';
import { FigureRow } from '@/shared/components/ui/FigureRow';
import { Page } from '@/shared/components/ui/Page';
import { TabHeader } from '@/shared/components/ui/TabHeader';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { useNow } from '@/shared/time/useNow';
import { ActivityList } from '../components/ActivityList';
import { EmptyPeriodView } from '../components/EmptyPeriodView';
import { HistoryMenu } from '../components/HistoryMenu';
import { MonthCalendar } from '../components/MonthCalendar';
import { MonthPicker, YearPicker } from '../components/PeriodPickers';
import { YearGrid } from '../components/YearGrid';
import { usePeriodPosts } from '../hooks/usePeriodPosts';
import { formatTotals } from '../services/totalsLabels';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const currentMonth = getPeriodAt(useNow());
  const [selectedPeriod, setSelectedPeriod] = useState<Period | null>(null);
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const period = selectedPeriod ?? currentMonth;
  const source = usePeriodPosts(period);
  const posts = source.items ?? [];
  const dayPosts = posts.filter((post) => post.activityDate === selectedDate);
  // A day whose last post is deleted or hidden has no cell left to deselect.
  const isDaySelected = filterCountedPosts(dayPosts).length > 0;

  function selectPeriod(nextPeriod: Period): void {
    setSelectedPeriod(nextPeriod);
    setSelectedDate(null);
  }

  // Seven touch targets of 44 need the whole width of a narrow phone.
  const summary = (
    <Card className={isNarrow ? '-mx-4 rounded-none border-x-0' : ''}>
      <FigureRow figures={formatTotals(sumActivities(posts))} />
      {period.kind === 'month' ? (
        <MonthCalendar
          month={period}
          posts={posts}
          selectedDate={selectedDate}
          onSelectDate={setSelectedDate}
        />
      ) : (
        <YearGrid year={period} posts={posts} onSelectMonth={selectPeriod} />
      )}
    </Card>
  );

  return (
    <Page>
      <TabHeader title={t('shell.tabs.history')}>
        <YearPicker period={period} onChange={selectPeriod} />
        <MonthPicker period={period} onChange={selectPeriod} />
        <HistoryMenu period={period} posts={posts} />
      </TabHeader>
      <ActivityList
        period={period}
        source={isDaySelected ? { ...source, items: dayPosts } : source}
        summary={summary}
        emptyView={<EmptyPeriodView period={period} onChangePeriod={selectPeriod} />}
      />
    </Page>
  );
}
