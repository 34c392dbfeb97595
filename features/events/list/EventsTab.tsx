import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getPrefectureCode } from '@/domain/areas/areaCode';
import { isUpcoming } from '@/domain/events/schedule';
import type { Category } from '@/domain/posts/categories';
import { useViewedArea } from '@/features/users/hooks/useViewedArea';
import { useAccount } from '@/shared/account/account';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { OfflineBanner } from '@/shared/components/ui/OfflineBanner';
import { RowsSkeleton } from '@/shared/components/ui/RowsSkeleton';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsOnline } from '@/shared/network/connectivity';
import { useNow } from '@/shared/time/useNow';
import { useEventList } from '../hooks/useEventList';
import { buildEventListQuery } from '../services/eventRepository';
import { resolveDateFilter, type DateFilter } from './dateFilter';
import { DateFilterChips } from './DateFilterChips';
import { EventAreaSelect } from './EventAreaSelect';
import { EventList } from './EventList';
import { NextEventCard } from './NextEventCard';

export function EventsTab({ category }: { category: Category | null }): ReactNode {
  const { areaCode, isLoading } = useViewedArea();
  const prefectureCode = areaCode && getPrefectureCode(areaCode);
  if (useIsOnline() && isLoading)
    return (
      <View className="pt-3">
        <RowsSkeleton />
      </View>
    );
  return <EventSearch key={prefectureCode} category={category} initialAreaCode={prefectureCode} />;
}

interface EventSearchProps {
  category: Category | null;
  initialAreaCode: string | null;
}

function EventSearch({ category, initialAreaCode }: EventSearchProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [areaCode, setAreaCode] = useState(initialAreaCode);
  const [dateFilter, setDateFilter] = useState<DateFilter>('any');
  const filter = { areaCode, category, dates: resolveDateFilter(dateFilter, now) };
  const events = useEventList(buildEventListQuery(useAccount(), filter), (event) =>
    isUpcoming(event, now),
  );

  const header = (
    <>
      <View className="px-4">
        {events.items && <OfflineBanner className="mt-3" />}
        <NextEventCard />
        <View className="mt-3 flex-row items-center justify-between gap-2">
          <EventAreaSelect areaCode={areaCode} onChange={setAreaCode} />
          <Button icon="add" label={t('events.host')} variant="soft" isCompact href="/new-event" />
        </View>
      </View>
      <DateFilterChips filter={dateFilter} onChange={setDateFilter} />
    </>
  );
  const emptyView = (
    <EmptyView
      scene="community"
      title={category || dateFilter !== 'any' ? t('events.noMatchTitle') : t('events.emptyTitle')}
      message={t('events.emptyMessage')}
    >
      <Button icon="add" label={t('eventForm.newTitle')} href="/new-event" />
      {areaCode !== null && (
        <Button variant="text" label={t('events.searchJapan')} onPress={() => setAreaCode(null)} />
      )}
    </EmptyView>
  );
  return <EventList source={events} header={header} emptyView={emptyView} />;
}
