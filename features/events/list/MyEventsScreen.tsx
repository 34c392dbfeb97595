import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '@/shared/account/account';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { OfflineBanner } from '@/shared/components/ui/OfflineBanner';
import { Page } from '@/shared/components/ui/Page';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { SegmentedControl } from '@/shared/components/ui/SegmentedControl';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { buildSinglePage } from '@/shared/query/pagedItems';
import { FindEventsButton } from '../components/FindEventsButton';
import { useEventList } from '../hooks/useEventList';
import { useUpcomingEvents } from '../hooks/useUpcomingEvents';
import { buildPastEventsQuery } from '../services/participationRepository';
import { EventList } from './EventList';

const PERIODS = ['upcoming', 'past'] as const;

export function MyEventsScreen(): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const emptyView = (
    <EmptyView
      scene="calendar"
      title={t(`events.${period}.emptyTitle`)}
      message={t(`events.${period}.emptyMessage`)}
    >
      <FindEventsButton />
    </EmptyView>
  );

  return (
    <Page>
      <PageHeader title={t('events.myEvents')}>
        <Button
          label={t('hostReport.title')}
          variant="text"
          isCompact
          href="/host-report"
          className="-mr-3"
        />
      </PageHeader>
      <View className="gap-3 px-4 pb-3">
        <SegmentedControl
          options={PERIODS.map((value) => ({ value, label: t(`events.${value}.title`) }))}
          selectedValue={period}
          onSelect={setPeriod}
        />
        <OfflineBanner />
      </View>
      {period === 'upcoming' ? (
        <UpcomingList emptyView={emptyView} />
      ) : (
        <PastList emptyView={emptyView} />
      )}
    </Page>
  );
}

function UpcomingList({ emptyView }: { emptyView: ReactElement }): ReactNode {
  return <EventList source={buildSinglePage(useUpcomingEvents())} emptyView={emptyView} />;
}

function PastList({ emptyView }: { emptyView: ReactElement }): ReactNode {
  return (
    <EventList source={useEventList(buildPastEventsQuery(useAccount()))} emptyView={emptyView} />
  );
}
