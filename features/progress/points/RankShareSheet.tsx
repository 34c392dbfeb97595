import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getRankForPoints } from '@/domain/points/ranks';
import { useCurrentUser } from '@/shared/account/currentUser';
import { CardText } from '@/shared/components/shareCard/CardText';
import { ShareCardSheet, type ShareSheetProps } from '@/shared/components/shareCard/ShareCardSheet';
import { RankBadge } from '@/shared/components/ui/RankBadge';
import { joinDetails } from '@/shared/i18n/format';

export function RankShareSheet(sheetProps: ShareSheetProps): ReactNode {
  const { t } = useTranslation();
  const { totalPoints } = useCurrentUser();
  const rank = getRankForPoints(totalPoints);

  return (
    <ShareCardSheet {...sheetProps} title={t('shareCards.rankTitle')}>
      <View className="flex-1 items-center justify-center gap-0.5">
        <View className="mb-2.5 rounded-full bg-white/15 p-3.5">
          <View className="rounded-full bg-white p-5">
            <RankBadge rank={rank} size={116} />
          </View>
        </View>
        <CardText variant="title">{t(`ranks.titles.${rank}`)}</CardText>
        <CardText variant="strong">
          {joinDetails(
            t('ranks.label', { rank }),
            t('shareCards.totalPoints', { count: totalPoints }),
          )}
        </CardText>
      </View>
    </ShareCardSheet>
  );
}
