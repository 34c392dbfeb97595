import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { getNextRank, RANK_THRESHOLDS, type Rank } from '@/domain/points/ranks';
import type { User } from '@/domain/users/user';
import { useStatistics } from '@/features/users/hooks/useStatistics';
import { useCurrentUser } from '@/shared/account/currentUser';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { RankBadge } from '@/shared/components/ui/RankBadge';
import { Typography } from '@/shared/components/ui/Typography';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { MOTION_DURATION_MS } from '@/shared/theme/tokens';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { RankShareSheet } from '../points/RankShareSheet';
import { CelebrationPage } from './CelebrationPage';

export function RankUpScreen(): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  // A snapshot, so that an unlike at the threshold does not change the rank on screen.
  const [user] = useState(useCurrentUser());
  const shareCard = useOverlay();
  if (user.rank === 'C') return <Redirect href="/profile" />;

  return (
    <>
      <CelebrationPage
        action={{ label: t('shareCards.share'), icon: 'share-outline', onPress: shareCard.open }}
      >
        <RankEmblem rank={user.rank} />
        <Typography variant="strong" color="highlight" className="mt-3 uppercase tracking-[3px]">
          {t('celebrations.rankUp')}
        </Typography>
        <Typography
          role="heading"
          variant={isNarrow ? 'title' : 'display'}
          color="on-media"
          className="text-center"
        >
          {t(`ranks.titles.${user.rank}`)}
        </Typography>
        <RankUpSummary user={user} />
      </CelebrationPage>
      <RankShareSheet {...shareCard.props} />
    </>
  );
}

function RankEmblem({ rank }: { rank: Rank }): ReactNode {
  const { width, height } = useWindowDimensions();
  const diameter = Math.min(width * 0.78, height * 0.36);
  return (
    <View
      className="items-center justify-center rounded-full bg-white/5"
      style={{ width: diameter, height: diameter }}
    >
      <View className="h-3/4 w-3/4 items-center justify-center rounded-full bg-white/5">
        <Animated.View entering={ZoomIn.delay(MOTION_DURATION_MS).duration(MOTION_DURATION_MS)}>
          <RankBadge rank={rank} size={diameter * 0.55} />
        </Animated.View>
      </View>
    </View>
  );
}

function RankUpSummary({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const { data: statistics } = useStatistics(user.id);
  const hourCount = Math.floor((statistics?.minutes ?? 0) / 60);
  const nextRank = getNextRank(user.rank);

  return (
    <View>
      <PhraseText color="on-media" className="text-center">
        {hourCount > 0
          ? t('celebrations.pointsAndHours', { points: user.totalPoints, count: hourCount })
          : t('celebrations.points', { points: user.totalPoints })}
      </PhraseText>
      <PhraseText color="on-media" className="text-center">
        {nextRank
          ? t('celebrations.nextRank', { rank: nextRank, points: RANK_THRESHOLDS[nextRank] })
          : t('celebrations.topRank')}
      </PhraseText>
    </View>
  );
}
