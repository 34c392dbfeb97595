import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { getPrefectureCode } from '@/domain/areas/areaCode';
import { getPrefectureName } from '@/domain/places/prefectures';
import { useUserSummary } from '@/features/users/hooks/useUser';
import { BrandBackdrop } from '@/shared/components/brand/BrandBackdrop';
import { Avatar } from '@/shared/components/ui/Avatar';
import { Button } from '@/shared/components/ui/Button';
import { Icon } from '@/shared/components/ui/Icon';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { Skeleton } from '@/shared/components/ui/Skeleton';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { formatTotalTime } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { AreaSummary } from '../hooks/useAreaSummary';
import { formatMonth } from '../services/areaFormat';

interface AreaSummaryProps {
  areaCode: string;
  month: string;
  summary: AreaSummary;
}

/** An area's month and its prefecture's top heroes. `children` is the first row. */
export function AreaSummaryCard({
  children,
  ...props
}: PropsWithChildren<AreaSummaryProps>): ReactNode {
  return (
    <View className="overflow-hidden rounded-card px-4 py-1.5">
      <BrandBackdrop />
      {children ?? <View className="h-2" />}
      <MonthTotal {...props} />
      <HeroesLink {...props} />
    </View>
  );
}

function MonthTotal({ month, summary }: AreaSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { data, error } = summary.total;

  if (data) {
    return (
      <View accessible className="min-h-11 flex-row flex-wrap items-baseline gap-x-2">
        <Typography variant="display" color="on-media">
          {formatTotalTime(data.minutes)}
        </Typography>
        <Typography variant="caption" color="on-media">
          {t('areas.monthTotal', { month: formatMonth(month), count: data.postCount })}
        </Typography>
      </View>
    );
  }
  return error ? (
    <Button
      isCompact
      variant="onMedia"
      icon="refresh"
      label={t('areas.reloadTotal')}
      onPress={summary.refreshSummary}
      className="self-start"
    />
  ) : (
    <Skeleton className="h-11 justify-center">
      <View className="h-8 w-3/5 rounded-input bg-white/20" />
    </Skeleton>
  );
}

function HeroesLink({ areaCode, month, summary }: AreaSummaryProps): ReactNode {
  const { t, i18n } = useTranslation();
  const prefecture = getPrefectureCode(areaCode);
  const label = t('areas.heroes', { area: getPrefectureName(prefecture, i18n.language) });

  function openRanking(): void {
    if (router.canDismiss()) router.dismissAll();
    router.navigate({ pathname: '/ranking', params: { prefecture, month } });
  }

  return (
    <Touchable
      aria-label={label}
      onPress={openRanking}
      className="min-h-11 flex-row items-center gap-2"
    >
      {summary.heroIds.length > 0 ? (
        <View className="flex-row pl-2">
          {summary.heroIds.map((userId) => (
            <HeroAvatar key={userId} userId={userId} />
          ))}
        </View>
      ) : (
        <Icon name="podium" color="on-media" />
      )}
      <PhraseText variant="label" color="on-media" className="flex-1">
        {label}
      </PhraseText>
      <Icon name="chevron-forward" size={18} color="on-media" />
    </Touchable>
  );
}

function HeroAvatar({ userId }: { userId: string }): ReactNode {
  return (
    <View className="-ml-2 rounded-full border-2 border-white">
      <Avatar user={useUserSummary(userId)} size={27} />
    </View>
  );
}
