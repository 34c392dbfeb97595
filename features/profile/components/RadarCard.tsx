import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LikeHistogram } from '@/domain/users/likeHistogram';
import {
  calculateRadarScores,
  CONTINUITY_WEEK_COUNT,
  RADAR_AXES,
  type RadarScores,
} from '@/domain/users/radar';
import { WINDOW_DAY_COUNT, type Statistics } from '@/domain/users/statistics';
import { ExplanationRow } from '@/features/progress/points/ExplanationRow';
import { useAccount } from '@/shared/account/account';
import { Card } from '@/shared/components/ui/Card';
import { Footnote } from '@/shared/components/ui/Footnote';
import { IconButton } from '@/shared/components/ui/IconButton';
import { IconTile } from '@/shared/components/ui/IconTile';
import { LoadErrorBanner } from '@/shared/components/ui/LoadErrorBanner';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { Sheet } from '@/shared/components/ui/Sheet';
import { Skeleton } from '@/shared/components/ui/Skeleton';
import { useOverlay, type VisibilityProps } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/time/useNow';
import { fetchLikeHistogram } from '../services/profileRepository';
import { RadarChart } from './RadarChart';
import { RadarSkeletonBlock } from './StatisticsSkeleton';

const MAX_BEGINNER_POST_COUNT = 4;

const AXIS_TILES = {
  contribution: { icon: 'time', tone: 'success' },
  continuity: { icon: 'flame', tone: 'points' },
  popularity: { icon: 'heart', tone: 'primary' },
  speed: { icon: 'flash', tone: 'secondary' },
} as const;

export function RadarCard({ statistics }: { statistics: Statistics }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const sheet = useOverlay();
  const { data: histogram, error, refetch } = useLikeHistogram();
  const scores = histogram && calculateRadarScores(statistics, histogram, now);

  if (!scores && error) return <LoadErrorBanner error={error} onRetry={() => void refetch()} />;

  return (
    <Card>
      {scores ? (
        <RadarChart scores={scores} />
      ) : (
        <Skeleton>
          <RadarSkeletonBlock />
        </Skeleton>
      )}
      {statistics.postCount <= MAX_BEGINNER_POST_COUNT && (
        <View className="bg-primary-soft px-3.5 py-2">
          <PhraseText variant="label" color="primary" className="text-center">
            {t('radar.beginnerHint')}
          </PhraseText>
        </View>
      )}
      <IconButton
        icon="information-circle-outline"
        label={t('radar.explanationTitle')}
        color="text-muted"
        className="absolute right-0.5 top-0.5"
        onPress={sheet.open}
      />
      <RadarSheet scores={scores} {...sheet.props} />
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

interface RadarSheetProps extends VisibilityProps {
  scores: RadarScores | undefined;
}

function RadarSheet({ scores, ...sheetProps }: RadarSheetProps): ReactNode {
  const { t } = useTranslation();
  const windows = { dayCount: WINDOW_DAY_COUNT, weekCount: CONTINUITY_WEEK_COUNT };
  return (
    <Sheet {...sheetProps} title={t('radar.explanationTitle')}>
      <RowGroup>
        {RADAR_AXES.map((axis) => (
          <ExplanationRow
            key={axis}
            icon={<IconTile {...AXIS_TILES[axis]} size={36} />}
            title={t(`radar.axes.${axis}.name`)}
            description={t(`radar.axes.${axis}.description`, windows)}
            value={scores?.[axis]}
          />
        ))}
      </RowGroup>
      <Footnote>{t('radar.footnote')}</Footnote>
    </Sheet>
  );
}
