import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ALL_TIME_PERIOD } from '@/domain/points/scores';
import { getJstMonth } from '@/domain/time/calendar';
import { Page } from '@/shared/components/ui/Page';
import { SegmentedControl } from '@/shared/components/ui/SegmentedControl';
import { TabHeader } from '@/shared/components/ui/TabHeader';
import { useNow } from '@/shared/time/useNow';
import { AreaSelect } from '../components/AreaSelect';
import { OwnPositionBar } from '../components/OwnPositionBar';
import { RankingList } from '../components/RankingList';
import { useRanking } from '../hooks/useRanking';

const TABS = ['allTime', 'thisMonth'] as const;

export function RankingScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [tab, setTab] = useState<(typeof TABS)[number]>('allTime');
  const [prefecture, setPrefecture] = useState<string | null>(null);
  const period = tab === 'allTime' ? ALL_TIME_PERIOD : getJstMonth(now);
  const { entries, ownPosition } = useRanking({ period, prefecture });

  return (
    <Page>
      <TabHeader title={t('shell.tabs.ranking')}>
        <AreaSelect prefecture={prefecture} onSelect={setPrefecture} />
      </TabHeader>
      <View className="px-4 pb-3">
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`ranking.${value}`) }))}
          selectedValue={tab}
          onSelect={setTab}
        />
      </View>
      <RankingList key={`${period}/${prefecture}`} entries={entries} />
      {entries.items && (
        <OwnPositionBar
          result={ownPosition}
          prefecture={prefecture}
          onSelectPrefecture={setPrefecture}
        />
      )}
    </Page>
  );
}
