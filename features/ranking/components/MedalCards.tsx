import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProfileLink } from '@/features/users/components/ProfileLink';
import { Avatar } from '@/shared/components/ui/Avatar';
import { Icon } from '@/shared/components/ui/Icon';
import { RankBadge } from '@/shared/components/ui/RankBadge';
import { Typography } from '@/shared/components/ui/Typography';
import { UserName } from '@/shared/components/ui/UserName';
import { formatNumber, joinDetails } from '@/shared/i18n/format';
import { MEDAL_COLORS, type Medal } from '@/shared/theme/medalColors';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { useRankedUser } from '../hooks/useRankedUser';
import { formatPosition } from '../services/formatPosition';
import type { RankingEntry } from '../services/rankingEntries';

export function GoldCard({ entry }: { entry: RankingEntry }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { user, prefectureName } = useRankedUser(entry);
  const color = MEDAL_COLORS.gold.text;

  return (
    <MedalCard entry={entry} medal="gold" avatarSize={isNarrow ? 60 : 80} className="gap-3.5 p-4">
      <View className="flex-1">
        <Typography variant="label" color={color}>
          {joinDetails(formatPosition(entry.position), prefectureName)}
        </Typography>
        <UserName user={user} variant="subtitle" color={color} />
        <Typography variant="title" color={color} numberOfLines={1} adjustsFontSizeToFit>
          {formatNumber(entry.points)}{' '}
          <Typography variant="label" color={color}>
            {t('ranking.pointUnit', { count: entry.points })}
          </Typography>
        </Typography>
      </View>
      <Icon name="trophy" size={isNarrow ? 30 : 50} color={color} />
    </MedalCard>
  );
}

interface RunnerUpProps {
  entry: RankingEntry;
  medal: Medal;
}

export function RunnerUpCard({ entry, medal }: RunnerUpProps): ReactNode {
  const { user } = useRankedUser(entry);
  const color = MEDAL_COLORS[medal].text;

  return (
    <MedalCard entry={entry} medal={medal} avatarSize={46} className="grow gap-2 px-2.5 py-3.5">
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <Typography variant="label" color={color}>
            {formatPosition(entry.position)}
          </Typography>
          {user.rank && <RankBadge rank={user.rank} />}
        </View>
        <Typography variant="strong" color={color} numberOfLines={1}>
          {user.displayName}
        </Typography>
        <Typography variant="heading" color={color} numberOfLines={1} adjustsFontSizeToFit>
          {formatNumber(entry.points)}
        </Typography>
      </View>
    </MedalCard>
  );
}

/** A RunnerUpCard for a narrow layout, where it takes a whole row. */
export function RunnerUpRow({ entry, medal }: RunnerUpProps): ReactNode {
  const { user, prefectureName } = useRankedUser(entry);
  const color = MEDAL_COLORS[medal].text;

  return (
    <MedalCard entry={entry} medal={medal} avatarSize={40} className="gap-2.5 px-4 py-2.5">
      <View className="flex-1">
        <Typography variant="label" color={color}>
          {joinDetails(formatPosition(entry.position), prefectureName)}
        </Typography>
        <UserName user={user} color={color} />
      </View>
      <Typography variant="heading" color={color}>
        {formatNumber(entry.points)}
      </Typography>
    </MedalCard>
  );
}

interface MedalCardProps extends PropsWithChildren {
  entry: RankingEntry;
  medal: Medal;
  avatarSize: number;
  className: string;
}

/** The gradient, link and avatar that the three cards share. */
function MedalCard({ entry, medal, avatarSize, className, children }: MedalCardProps): ReactNode {
  const { t } = useTranslation();
  const { user, isMasked, accessibilityLabel } = useRankedUser(entry);

  return (
    <ProfileLink
      userId={entry.userId}
      disabled={isMasked}
      aria-label={`${t(`ranking.medals.${medal}`)}, ${accessibilityLabel}`}
      className={`flex-row items-center overflow-hidden rounded-card ${className}`}
    >
      <LinearGradient
        colors={MEDAL_COLORS[medal].gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute -bottom-10 -top-10 right-[26%] w-[12%] rotate-[30deg] bg-white/30" />
      <View className="rounded-full bg-on-media p-[3px]">
        <Avatar user={user} size={avatarSize} />
      </View>
      {children}
    </ProfileLink>
  );
}
