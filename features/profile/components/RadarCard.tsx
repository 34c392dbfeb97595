import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LikeHistogram } from '@/domain/users/likeHistogram';
import { calculateRadarScores } from '@/domain/users/radar';
import type { Statistics } from '@/domain/users/statistics';
import { useAccount } from '@/shared/account/account';
import { Card } from '@/shared/components/ui/Card';
import { IconButton } from '@/shared/components/ui/IconButton';
import { LoadErrorBanner } from '@/shared/components/ui/LoadErrorBanner';
import { Skeleton } from '@/shared/components/ui/Skeleton';
import { Typography } from '@/shared/components/ui/Typography';
import { useNow } from '@/shared/time/useNow';
import { fetchLikeHistogram } from '../services/profileRepository';
import { RadarChart } from './RadarChart';
import { RadarSheet } from './RadarSheet';
import { RadarSkeletonBlock } from './StatisticsSkeleton';

export function RadarCard({ statistics }: { statistics: Statistics }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { data: histogram, error, refetch } = useLikeHistogram();
  const scores = histogram && calculateRadarScores(statistics, histogram, now);

  function renderChart(): ReactNode {
    if (scores) return <RadarChart scores={scores} />;
    return error ? (
      <View className="pt-3">
        <LoadErrorBanner error={error} onRetry={() => void refetch()} />
      </View>
    ) : (
      <Skeleton>
        <RadarSkeletonBlock />
      </Skeleton>
    );
  }

  return (
    <Card className="px-3.5 py-3">
      <Typography role="heading" variant="heading">
        {t('radar.title')}
      </Typography>
      {renderChart()}
      <IconButton
        icon="information-circle-outline"
        label={t('radar.explanationTitle')}
        color="text-muted"
        className="absolute right-0.5 top-0.5"
        onPress={() => setIsSheetVisible(true)}
      />
      <RadarSheet
        scores={scores}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Card>
  );
}

const STALE_TIME_MS = 60 * 60_000;

function useLikeHistogram(): UseQueryResult<LikeHistogram> {
  const { firebase } = useAccount();
  return useQuery({
    queryKey: ['likeHistogram'],
    queryFn: () => fetchLikeHistogram(firebase),
    staleTime: STALE_TIME_MS,
  });
}
