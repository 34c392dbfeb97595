import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getPrefectureName } from '@/domain/places/prefectures';
import { ALL_TIME_PERIOD } from '@/domain/points/scores';
import { getJstMonth, shiftMonth } from '@/domain/time/calendar';
import { useCurrentUser } from '@/shared/account/currentUser';
import { PrefectureSheet } from '@/shared/components/PrefectureSheet';
import { Page } from '@/shared/components/ui/Page';
import { PeriodStepper } from '@/shared/components/ui/PeriodStepper';
import { SegmentedControl } from '@/shared/components/ui/SegmentedControl';
import { SelectButton } from '@/shared/components/ui/SelectButton';
import { TabHeader } from '@/shared/components/ui/TabHeader';
import { Tag } from '@/shared/components/ui/Tag';
import { Typography } from '@/shared/components/ui/Typography';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { formatDate } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/time/useNow';
import { OwnPositionBar } from '../components/OwnPositionBar';
import { RankingList } from '../components/RankingList';
import { useRanking } from '../hooks/useRanking';
import { useRankingView, type RankingView } from '../hooks/useRankingView';

export function RankingScreen(): ReactNode {
  const { view, setView } = useRankingView();
  return <Page>{view && <Ranking view={view} onChange={setView} />}</Page>;
}

interface RankingProps {
  view: RankingView;
  onChange: (view: RankingView) => void;
}

function Ranking({ view, onChange }: RankingProps): ReactNode {
  const { t } = useTranslation();
  const currentMonth = getJstMonth(useNow());
  const { tab, prefecture } = view;
  const month = view.month && view.month < currentMonth ? view.month : currentMonth;
  const isFinal = month < currentMonth;
  const period = tab === 'allTime' ? ALL_TIME_PERIOD : month;
  const { entries, ownPosition } = useRanking({ period, prefecture });

  function selectPrefecture(code: string | null): void {
    onChange({ ...view, prefecture: code });
  }

  return (
    <>
      <TabHeader title={t('shell.tabs.ranking')}>
        <AreaSelect prefecture={prefecture} onSelect={selectPrefecture} />
      </TabHeader>
      <View className={`gap-1.5 px-4 ${tab === 'allTime' ? 'pb-3' : 'pb-1.5'}`}>
        <SegmentedControl
          options={[
            { value: 'allTime', label: t('ranking.allTime') },
            { value: 'monthly', label: t(isFinal ? 'ranking.pastMonths' : 'ranking.thisMonth') },
          ]}
          selectedValue={tab}
          onSelect={(selectedTab) => onChange({ tab: selectedTab, prefecture })}
        />
        {tab === 'monthly' && (
          <MonthStepper
            month={month}
            isFinal={isFinal}
            onSelect={(selectedMonth) => onChange({ ...view, month: selectedMonth })}
          />
        )}
      </View>
      <RankingList key={`${period}/${prefecture}`} entries={entries} isFinal={isFinal} />
      {entries.items && (
        <OwnPositionBar
          result={ownPosition}
          isFinal={isFinal}
          prefecture={prefecture}
          onSelectPrefecture={selectPrefecture}
        />
      )}
    </>
  );
}

interface MonthStepperProps {
  /** `YYYY-MM`. */
  month: string;
  isFinal: boolean;
  onSelect: (month: string) => void;
}

function MonthStepper({ month, isFinal, onSelect }: MonthStepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PeriodStepper
      unit="month"
      hasPrevious
      hasNext={isFinal}
      onStep={(offset) => onSelect(shiftMonth(month, offset))}
    >
      <Typography role="heading" variant="strong">
        {formatDate(`${month}-01`, { year: 'numeric', month: 'long' })}
      </Typography>
      {isFinal && <Tag tone="points" label={t('ranking.finalStandings')} />}
    </PeriodStepper>
  );
}

interface AreaSelectProps {
  /** `null` means nationwide. */
  prefecture: string | null;
  onSelect: (prefecture: string | null) => void;
}

/** Offers nationwide, then the user's own prefecture, then the others. */
function AreaSelect({ prefecture, onSelect }: AreaSelectProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { prefecture: homePrefecture } = useCurrentUser();
  const sheet = useOverlay();
  const nationwide = t('ranking.nationwide');

  return (
    <>
      <SelectButton
        icon="location"
        fieldName={t('ranking.area')}
        value={prefecture === null ? nationwide : getPrefectureName(prefecture, i18n.language)}
        onPress={sheet.open}
      />
      <PrefectureSheet
        {...sheet.props}
        title={t('ranking.area')}
        nullLabel={nationwide}
        pinnedCode={homePrefecture}
        selectedValue={prefecture}
        onSelect={onSelect}
      />
    </>
  );
}
