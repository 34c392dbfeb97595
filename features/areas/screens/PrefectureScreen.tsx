import { useQuery } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getPrefectureCode } from '@/domain/areas/areaCode';
import { getPrefectureName } from '@/domain/places/prefectures';
import { PostActivityButton } from '@/features/progress/points/PostActivityButton';
import { useAccount } from '@/shared/account/account';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { Page } from '@/shared/components/ui/Page';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SectionLabel } from '@/shared/components/ui/SectionLabel';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { AreaFigureRow } from '../components/AreaFigureRow';
import { AreaTotalList } from '../components/AreaTotalList';
import { MonthSelect } from '../components/MonthSelect';
import { PrefectureMap } from '../components/PrefectureMap';
import { useAreaParams } from '../hooks/useAreaParams';
import { useChildTotals } from '../hooks/useChildTotals';
import { buildAreaTotalQuery } from '../services/areaRepository';

export function PrefectureScreen(): ReactNode {
  const { i18n } = useTranslation();
  const { areaCode, month, setMonth } = useAreaParams();
  if (!areaCode) return <Redirect href="/map" />;

  const prefectureCode = getPrefectureCode(areaCode);
  return (
    <Page>
      <PageHeader title={getPrefectureName(prefectureCode, i18n.language)}>
        <MonthSelect month={month} onSelect={setMonth} />
      </PageHeader>
      <MunicipalityList prefectureCode={prefectureCode} month={month} />
    </Page>
  );
}

function MunicipalityList(props: { prefectureCode: string; month: string }): ReactNode {
  const { prefectureCode, month } = props;
  const { t, i18n } = useTranslation();
  const total = useQuery(buildAreaTotalQuery(useAccount(), prefectureCode, month));
  const totals = useChildTotals(prefectureCode, month);
  const area = getPrefectureName(prefectureCode, i18n.language);

  function openFeed(areaCode: string): void {
    router.navigate({ pathname: '/area/[areaCode]', params: { areaCode, month } });
  }

  function refreshItems(): void {
    totals.refreshItems();
    void total.refetch();
  }

  const header = (
    <View className="gap-4 px-4 pb-2">
      <RowGroup>
        <PrefectureMap prefectureCode={prefectureCode} />
        {!total.isLoadingError && <AreaFigureRow figures={total.data} />}
        <LinkRow
          icon="newspaper"
          label={t('areas.allActivities', { area })}
          onPress={() => openFeed(prefectureCode)}
        />
      </RowGroup>
      {Boolean(totals.items?.length) && (
        <View className="gap-0.5">
          <SectionLabel>{t('areas.byTown')}</SectionLabel>
          <PhraseText variant="caption">{t('areas.byTownNote')}</PhraseText>
        </View>
      )}
    </View>
  );

  return (
    <AreaTotalList
      totals={{
        ...totals,
        refreshItems,
        retryRequest: total.error ? refreshItems : totals.retryRequest,
      }}
      header={header}
      emptyView={
        <EmptyView scene="signpost" title={t('areas.noTownsTitle')} message={t('areas.byTownNote')}>
          <PostActivityButton />
        </EmptyView>
      }
      onSelect={openFeed}
    />
  );
}
