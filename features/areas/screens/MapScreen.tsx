import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AreaTotal } from '@/domain/areas/areaTotals';
import { PREFECTURES } from '@/domain/places/prefectures';
import { Card } from '@/shared/components/ui/Card';
import { LoadErrorBanner } from '@/shared/components/ui/LoadErrorBanner';
import { Page } from '@/shared/components/ui/Page';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { AreaFigureRow } from '../components/AreaFigureRow';
import { AreaTotalList } from '../components/AreaTotalList';
import { JapanMap } from '../components/JapanMap';
import { MonthSelect } from '../components/MonthSelect';
import { useAreaParams } from '../hooks/useAreaParams';
import { useChildTotals } from '../hooks/useChildTotals';
import { ZERO_FIGURES, type AreaFigures } from '../services/areaRepository';

export function MapScreen(): ReactNode {
  const { t } = useTranslation();
  const { month, setMonth } = useAreaParams();
  const totals = useChildTotals(null, month);
  const { items, error, retryRequest } = totals;

  const header = (
    <Card className="mx-4 mb-3">
      <AreaFigureRow figures={items && sumFigures(items)} />
      <View className="-mt-2 px-3 pb-3">
        <JapanMap totals={items ?? []} />
      </View>
    </Card>
  );

  return (
    <Page>
      <PageHeader title={t('areas.mapTitle')}>
        <MonthSelect month={month} onSelect={setMonth} />
      </PageHeader>
      {items && <LoadErrorBanner error={error} onRetry={retryRequest} className="mx-4 mb-3" />}
      <AreaTotalList
        totals={{ ...totals, items: items && [...items, ...listInactivePrefectures(items)] }}
        header={items || !error ? header : undefined}
        emptyView={null}
        onSelect={(areaCode) =>
          router.navigate({ pathname: '/map/[areaCode]', params: { areaCode, month } })
        }
      />
    </Page>
  );
}

function sumFigures(totals: AreaFigures[]): AreaFigures {
  return totals.reduce(
    (sum, { minutes, postCount }) => ({
      minutes: sum.minutes + minutes,
      postCount: sum.postCount + postCount,
    }),
    ZERO_FIGURES,
  );
}

function listInactivePrefectures(totals: AreaTotal[]): Pick<AreaTotal, 'areaCode' | 'minutes'>[] {
  return PREFECTURES.filter(({ code }) => !totals.some(({ areaCode }) => areaCode === code)).map(
    ({ code }) => ({ areaCode: code, minutes: 0 }),
  );
}
