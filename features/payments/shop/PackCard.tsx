import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { getGiftSymbol } from '@/domain/illustrations/gifts';
import { POINT_PACKS, type PointPack } from '@/domain/money/packs';
import { IllustrationImage } from '@/shared/components/illustrations/IllustrationImage';
import { Tag } from '@/shared/components/ui/Tag';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { CARD_SHADOW } from '@/shared/theme/tokens';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { useColor } from '@/shared/theme/useTheme';

interface PackCardProps {
  pack: PointPack;
  price: string;
  /** The product that is being bought, if any. */
  busyProductId: string | null;
  /** The store still holds an earlier purchase of this pack. */
  isUnfinished: boolean;
  onPress: () => void;
}

export function PackCard({
  pack,
  price,
  busyProductId,
  isUnfinished,
  onPress,
}: PackCardProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { productId, basePoints, bonusPoints } = pack;
  const isBestValue = pack === POINT_PACKS.at(-1);
  const isBusy = busyProductId === productId;
  const priceColor = useColor(isBestValue ? 'on-primary' : 'primary');
  const bonus = bonusPoints > 0 ? t('wallet.bonus', { count: bonusPoints }) : t('shop.noBonus');
  const borderClasses = isBestValue
    ? 'border-2 border-primary p-[13px]'
    : 'border border-border p-3.5';
  const isDisabled = busyProductId !== null || isUnfinished;
  const opacityClass = isDisabled && !isBusy ? 'opacity-40' : 'opacity-100';

  return (
    <Touchable
      aria-label={joinDetails(t('shop.buy', { count: basePoints, price }), bonus)}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <View
        className={`flex-row flex-wrap items-center justify-end gap-3 rounded-card bg-surface ${borderClasses} ${opacityClass}`}
        style={CARD_SHADOW}
      >
        {!isNarrow && (
          <View className="rounded-button bg-secondary-soft p-1.5">
            <IllustrationImage illustration={getGiftSymbol(POINT_PACKS.indexOf(pack))} width={40} />
          </View>
        )}
        <View className={`items-start gap-0.5 ${isNarrow ? 'max-w-full grow' : 'flex-1'}`}>
          <Typography variant="heading">{t('wallet.points', { count: basePoints })}</Typography>
          {bonusPoints > 0 ? (
            <Tag label={joinDetails(bonus, isBestValue && t('shop.bestValue'))} tone="success" />
          ) : (
            <Typography variant="caption">{bonus}</Typography>
          )}
        </View>
        <View
          className={`min-h-11 min-w-[76px] items-center justify-center rounded-input px-2.5 ${isBestValue ? 'bg-primary' : 'bg-primary-soft'}`}
        >
          {isBusy ? (
            <ActivityIndicator color={priceColor} />
          ) : (
            <Typography variant="strong" color={priceColor}>
              {price}
            </Typography>
          )}
        </View>
      </View>
    </Touchable>
  );
}
