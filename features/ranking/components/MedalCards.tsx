import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TROPHY } from '@/domain/illustrations/trophy';
import { countGraphemes } from '@/domain/text/userText';
import { ProfileLink } from '@/features/users/components/ProfileLink';
import { IllustrationImage } from '@/shared/components/illustrations/IllustrationImage';
import { Avatar } from '@/shared/components/ui/Avatar';
import { RankBadge } from '@/shared/components/ui/RankBadge';
import { Typography } from '@/shared/components/ui/Typography';
import { formatNumber, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { MEDAL_COLORS, type Medal } from '@/shared/theme/medalColors';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { useRankedUser } from '../hooks/useRankedUser';
import { formatPosition } from '../services/formatPosition';
import type { RankingEntry } from '../services/rankingEntries';

const MAX_LARGE_NAME_LENGTH = 7;

export function GoldCard({ entry }: { entry: RankingEntry }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { user, prefectureName } = useRankedUser(entry);
  const color = MEDAL_COLORS.gold.text;
  const isLongName = countGraphemes(user.displayName) > MAX_LARGE_NAME_LENGTH;

  return (
    <MedalCard entry={entry} medal="gold" className="flex-row items-center gap-3 p-3.5">
      <BadgedAvatar entry={entry} size={isNarrow ? 56 : 76} />
      <View className="flex-1">
        <Typography variant="label" color={color}>
          {joinDetails(formatPosition(entry.position), prefectureName)}
        </Typography>
        <Typography variant={isLongName ? 'heading' : 'subtitle'} color={color}>
          {user.displayName}
        </Typography>
        <View className="flex-row flex-wrap items-baseline gap-x-1">
          <Typography variant={isNarrow ? 'subtitle' : 'title'} color={color}>
            {formatNumber(entry.points)}
          </Typography>
          <Typography variant="label" color={color}>
            {t('ranking.pointUnit', { count: entry.points })}
          </Typography>
        </View>
      </View>
      <IllustrationImage illustration={TROPHY} width={isNarrow ? 52 : 72} />
    </MedalCard>
  );
}

interface RunnerUpProps {
  entry: RankingEntry;
  medal: Medal;
}

export function RunnerUpCard({ entry, medal }: RunnerUpProps): ReactNode {
  const { user, prefectureName } = useRankedUser(entry);
  const color = MEDAL_COLORS[medal].text;

  return (
    <MedalCard entry={entry} medal={medal} className="grow gap-2 p-3">
      <View className="flex-row items-center gap-2">
        <BadgedAvatar entry={entry} size={48} />
        <View className="flex-1">
          <Typography variant="label" color={color}>
            {formatPosition(entry.position)}
          </Typography>
          <Typography variant="heading" color={color} numberOfLines={1} adjustsFontSizeToFit>
            {formatNumber(entry.points)}
          </Typography>
        </View>
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Typography variant="strong" color={color} className="max-w-full">
          {user.displayName}
        </Typography>
        {prefectureName !== null && (
          <Typography variant="caption" color={color}>
            {prefectureName}
          </Typography>
        )}
      </View>
    </MedalCard>
  );
}

/** A RunnerUpCard for a narrow layout, where it takes a whole row. */
export function RunnerUpRow({ entry, medal }: RunnerUpProps): ReactNode {
  const { user, prefectureName } = useRankedUser(entry);
  const color = MEDAL_COLORS[medal].text;

  return (
    <MedalCard entry={entry} medal={medal} className="flex-row items-center gap-2.5 px-3.5 py-2.5">
      <BadgedAvatar entry={entry} size={42} />
      <View className="flex-1">
        <Typography variant="label" color={color}>
          {joinDetails(formatPosition(entry.position), prefectureName)}
        </Typography>
        <Typography variant="strong" color={color}>
          {user.displayName}
        </Typography>
      </View>
      <Typography variant="heading" color={color}>
        {formatNumber(entry.points)}
      </Typography>
    </MedalCard>
  );
}

/** The rank badge has a white disc, because a gold badge is illegible on a gold card. */
function BadgedAvatar({ entry, size }: { entry: RankingEntry; size: number }): ReactNode {
  const { user } = useRankedUser(entry);
  return (
    <View className="mr-1.5 rounded-full bg-on-media p-[3px]">
      <Avatar user={user} size={size} />
      {user.rank && (
        <View className="absolute -bottom-1 -right-2 rounded-full bg-on-media p-[3px]">
          <RankBadge rank={user.rank} size={Math.max(20, Math.round(size * 0.36))} />
        </View>
      )}
    </View>
  );
}

interface MedalCardProps extends RunnerUpProps, PropsWithChildren {
  className: string;
}

/** The gradient and link that the three cards share. */
function MedalCard({ entry, medal, className, children }: MedalCardProps): ReactNode {
  const { t } = useTranslation();
  const { isMasked, accessibilityLabel } = useRankedUser(entry);

  return (
    <ProfileLink
      userId={entry.userId}
      disabled={isMasked}
      aria-label={`${t(`ranking.medals.${medal}`)}, ${accessibilityLabel}`}
      className={`overflow-hidden rounded-card ${className}`}
    >
      <LinearGradient
        colors={MEDAL_COLORS[medal].gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute -bottom-10 -top-10 right-[26%] w-[12%] rotate-[30deg] bg-white/20" />
      {children}
    </ProfileLink>
  );
}
