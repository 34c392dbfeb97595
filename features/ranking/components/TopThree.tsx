import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/shared/components/ui/Icon';
import { Skeleton, SkeletonBlock } from '@/shared/components/ui/Skeleton';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { formatPosition } from '../services/formatPosition';
import type { RankingEntry } from '../services/rankingEntries';
import { GoldCard, RunnerUpCard, RunnerUpRow } from './MedalCards';

export function TopThree({
  entries: [gold, silver, bronze],
}: {
  entries: RankingEntry[];
}): ReactNode {
  const isNarrow = useIsNarrow();
  const RunnerUp = isNarrow ? RunnerUpRow : RunnerUpCard;
  const cellClass = isNarrow ? 'w-full' : 'flex-1';
  if (!gold) return null;

  return (
    <View className="gap-3 px-4 pb-3">
      <GoldCard entry={gold} />
      <View className="flex-row flex-wrap gap-3">
        <View className={cellClass}>
          {silver ? <RunnerUp entry={silver} medal="silver" /> : <PlaceholderCard position={2} />}
        </View>
        <View className={cellClass}>
          {bronze ? <RunnerUp entry={bronze} medal="bronze" /> : <PlaceholderCard position={3} />}
        </View>
      </View>
    </View>
  );
}

function PlaceholderCard({ position }: { position: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      className="grow flex-row items-center gap-2 rounded-card border-2 border-dashed border-border p-2.5"
    >
      <View className="h-12 w-12 items-center justify-center rounded-full bg-surface-muted">
        <Icon name="medal-outline" size={24} color="text-muted" />
      </View>
      <View className="flex-1">
        <Typography variant="label">{formatPosition(position)}</Typography>
        <Typography variant="caption">{t('ranking.vacant')}</Typography>
      </View>
    </View>
  );
}

export function TopThreeSkeleton(): ReactNode {
  const sizeClasses = useIsNarrow() ? 'h-[66px] w-full' : 'h-[107px] flex-1';

  return (
    <Skeleton className="gap-3 px-4 pb-3">
      <SkeletonBlock className="h-[110px] rounded-card" />
      <View className="flex-row flex-wrap gap-3">
        <SkeletonBlock className={`rounded-card ${sizeClasses}`} />
        <SkeletonBlock className={`rounded-card ${sizeClasses}`} />
      </View>
    </Skeleton>
  );
}
