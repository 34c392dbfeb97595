import type { ReactNode } from 'react';
import { View } from 'react-native';
import { WELCOME } from '@/domain/illustrations/welcome';
import { getRankForPoints } from '@/domain/points/ranks';
import { useCurrentUser } from '@/shared/account/currentUser';
import { IllustrationImage } from '@/shared/components/illustrations/IllustrationImage';
import { CardText } from '@/shared/components/shareCard/CardText';
import { ShareCardSheet } from '@/shared/components/shareCard/ShareCardSheet';
import { RankBadge } from '@/shared/components/ui/RankBadge';
import type { VisibilityProps } from '@/shared/components/ui/useOverlay';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';

const PICTURE_WIDTH = 256;

export function RankShareSheet(sheetProps: VisibilityProps): ReactNode {
  const { t } = useTranslation();
  const { totalPoints } = useCurrentUser();
  const rank = getRankForPoints(totalPoints);

  return (
    <ShareCardSheet {...sheetProps} title={t('shareCards.rankTitle')}>
      <View className="flex-1 overflow-hidden rounded-button bg-white">
        <View className="flex-1 overflow-hidden">
          <View className="absolute -bottom-4">
            <IllustrationImage illustration={WELCOME} width={PICTURE_WIDTH} />
          </View>
        </View>
        <View className="flex-row items-center gap-2.5 px-3 py-2.5">
          <RankBadge rank={rank} size={60} />
          <View className="flex-1">
            <CardText variant="heading" color="text" numberOfLines={2}>
              {t(`ranks.titles.${rank}`)}
            </CardText>
            <CardText variant="small" color="primary" numberOfLines={2}>
              {joinDetails(t('ranks.label', { rank }), t('ranking.points', { count: totalPoints }))}
            </CardText>
          </View>
        </View>
      </View>
    </ShareCardSheet>
  );
}
