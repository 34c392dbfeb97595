import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '@/shared/account/account';
import { useCurrentUser } from '@/shared/account/currentUser';
import { RankBadge } from '@/shared/components/ui/RankBadge';
import { Typography } from '@/shared/components/ui/Typography';
import { formatNumber } from '@/shared/i18n/format';
import { useAnimatedCount } from '../hooks/useAnimatedCount';
import { getAwardStore } from '../services/announcePoints';
import { AWARD_ANIMATION_DURATION_MS, AwardAnimation } from './AwardAnimation';

/** The signed-in user's rank and total, in the timeline's header. */
export function PointsPill(): ReactNode {
  const { t } = useTranslation();
  const { rank, totalPoints } = useCurrentUser();
  const { award } = useStore(getAwardStore(useAccount()));
  const displayedPoints = useAnimatedCount(totalPoints, AWARD_ANIMATION_DURATION_MS);

  return (
    <View>
      <View
        accessible
        aria-label={t('ranks.summary', { rank, count: totalPoints })}
        className="min-h-9 flex-row items-center gap-1.5 rounded-full border border-border bg-surface pl-2 pr-3"
      >
        <RankBadge rank={rank} size={24} />
        <Typography variant="strong">{formatNumber(displayedPoints)}</Typography>
      </View>
      {award && <AwardAnimation key={award.postId} points={award.pointsAwarded} />}
    </View>
  );
}
