import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { filterCountedActivities, type Activity } from '@/domain/history/activity';
import { sumActivities, sumByMonth } from '@/domain/history/activityTotals';
import { getPeriodAt, getPeriodRange, type Period } from '@/domain/history/period';
import type { Category } from '@/domain/posts/categories';
import { CategoryFilter } from '@/features/posts/feed/CategoryFilter';
import { Card } from '@/shared/components/ui/Card';
import { DetailLine } from '@/shared/components/ui/DetailLine';
import { FigureRow } from '@/shared/components/ui/FigureRow';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Page } from '@/shared/components/ui/Page';
import { TabHeader } from '@/shared/components/ui/TabHeader';
import { Typography } from '@/shared/components/ui/Typography';
import { formatDate, formatDuration } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { useNow } from '@/shared/time/useNow';
import { ActivityList } from '../components/ActivityList';
import { EmptyPeriodView } from '../components/EmptyPeriodView';
import { HistoryMenu } from '../components/HistoryMenu';
import { HoursChart } from '../components/HoursChart';
import { MonthCalendar } from '../components/MonthCalendar';
import { PeriodBar } from '../components/PeriodBar';
import { usePeriodActivities } from '../hooks/usePeriodActivities';
import { formatTotals } from '../services/totalsLabels';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const currentMonth = getPeriodAt(useNow());
  const [selectedPeriod, setSelectedPeriod] = useState<Period | null>(null);
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const [category, setCategory] = useState<Category | null>(null);
  const period = selectedPeriod ?? currentMonth;
  const source = usePeriodActivities(period);
  const allActivities = source.items ?? [];
  const activities = allActivities.filter((entry) => !category || entry.category === category);
  const dayActivities = activities.filter(({ activityDate }) => activityDate === selectedDate);
  // A day whose last activity is deleted, hidden or filtered out has no cell left to deselect.
  const shownDate = filterCountedActivities(dayActivities).length > 0 ? selectedDate : null;

  function selectPeriod(nextPeriod: Period): void {
    setSelectedPeriod(nextPeriod);
    setSelectedDate(null);
  }

  const summary = (
    <>
      {/* Seven touch targets of 44 need the whole width of a narrow phone. */}
      <Card className={isNarrow ? '-mx-4 rounded-none border-x-0' : ''}>
        <FigureRow figures={formatTotals(sumActivities(activities), { hasPoints: true })} />
        {period.kind === 'month' ? (
          <MonthCalendar
            month={period}
            activities={activities}
            selectedDate={shownDate}
            onSelectDate={setSelectedDate}
          />
        ) : (
          <HoursChart months={sumByMonth(activities, getPeriodRange(period))} />
        )}
      </Card>
      {shownDate !== null && (
        <DaySummary
          date={shownDate}
          activities={dayActivities}
          onClose={() => setSelectedDate(null)}
        />
      )}
    </>
  );

  return (
    <Page>
      <TabHeader title={t('shell.tabs.history')}>
        <CategoryFilter selectedCategory={category} onSelect={setCategory} />
        <HistoryMenu period={period} activities={allActivities} />
      </TabHeader>
      <PeriodBar period={period} onChange={selectPeriod} />
      <ActivityList
        period={period}
        source={{ ...source, items: source.items && (shownDate ? dayActivities : activities) }}
        summary={summary}
        emptyView={
          <EmptyPeriodView
            period={period}
            category={category}
            onChangePeriod={selectPeriod}
            onClearCategory={() => setCategory(null)}
          />
        }
      />
    </Page>
  );
}

interface DaySummaryProps {
  date: string;
  activities: Activity[];
  onClose: () => void;
}

/** The name and totals of the day that is selected in the calendar. */
function DaySummary({ date, activities, onClose }: DaySummaryProps): ReactNode {
  const { t } = useTranslation();
  const { activityCount, minutes, points } = sumActivities(activities);
  return (
    <View className="-my-1 flex-row items-center">
      <View className="flex-1">
        <Typography role="heading" variant="heading">
          {formatDate(date, { weekday: 'long', day: 'numeric', month: 'long' })}
        </Typography>
        <DetailLine
          details={[
            t('history.activityCount', { count: activityCount }),
            formatDuration(minutes),
            points > 0 && t('units.pointsEarnedShort', { count: points }),
          ]}
        />
      </View>
      <IconButton
        icon="close-circle"
        color="text-muted"
        label={t('history.showMonth')}
        onPress={onClose}
        className="-mr-2"
      />
    </View>
  );
}
