import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '@/shared/account/account';
import { useCurrentUser } from '@/shared/account/currentUser';
import { RankBadge } from '@/shared/components/ui/RankBadge';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { formatNumber } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { MAX_BAR_FONT_SCALE } from '@/shared/theme/tokens';
import { AWARD_ANIMATION_DURATION_MS, AwardAnimation } from './AwardAnimation';
import { CountAnimation } from './CountAnimation';
import { RanksSheet } from './RanksSheet';
import { getAwardStore } from './showPointsToast';

/** The signed-in user's rank and total, in the timeline's header. It opens RanksSheet. */
export function PointsPill(): ReactNode {
  const { t } = useTranslation();
  const { rank, totalPoints } = useCurrentUser();
  const { award } = useStore(getAwardStore(useAccount()));
  const [displayedPoints, setDisplayedPoints] = useState(totalPoints);
  const sheet = useOverlay();

  return (
    <View>
      <Touchable
        aria-label={t('ranks.summary', { rank, count: totalPoints })}
        onPress={sheet.open}
        className="min-h-11 justify-center"
      >
        <View className="min-h-9 flex-row items-center gap-1.5 rounded-full border border-border bg-surface pl-2 pr-3">
          <RankBadge rank={rank} size={24} />
          <Typography variant="strong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {formatNumber(displayedPoints)}
          </Typography>
        </View>
      </Touchable>
      {award && award.pointsAwarded > 0 && (
        <AwardAnimation key={award.postId} points={award.pointsAwarded} />
      )}
      {displayedPoints !== totalPoints && (
        <CountAnimation
          initialCount={displayedPoints}
          target={totalPoints}
          delayMs={AWARD_ANIMATION_DURATION_MS}
          onChange={setDisplayedPoints}
        />
      )}
      <RanksSheet {...sheet.props} />
    </View>
  );
}
