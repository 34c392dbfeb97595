import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getPrefectureName } from '@/domain/places/prefectures';
import { countGraphemes, measureText } from '@/domain/text/userText';
import { calculateCurrentStreak, MIN_SHOWN_STREAK, type WeeklyCounts } from '@/domain/users/streak';
import type { User } from '@/domain/users/user';
import { RankProgress } from '@/features/progress/points/RankProgress';
import { Avatar } from '@/shared/components/ui/Avatar';
import { Icon } from '@/shared/components/ui/Icon';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/time/useNow';

const MAX_LARGE_NAME_LENGTH = 7;

interface ProfileHeaderProps {
  user: User;
  statistics: WeeklyCounts | undefined;
  /** Keeps the name clear of the bar's trailing button. */
  isBesideButton: boolean;
}

/** The content of the coloured header. */
export function ProfileHeader({ user, statistics, isBesideButton }: ProfileHeaderProps): ReactNode {
  const { i18n } = useTranslation();
  const isLongName = countGraphemes(user.displayName) > MAX_LARGE_NAME_LENGTH;

  return (
    <View className="gap-3 px-4 pb-[42px]">
      <View className="flex-row items-center gap-3">
        <View className="rounded-[26px] bg-on-media p-[3px]">
          <Avatar user={user} size={68} borderRadius={23} />
        </View>
        <View className="flex-1 gap-1">
          <View className={`min-h-10 justify-end ${isBesideButton ? 'mr-12' : 'mr-0'}`}>
            <Typography role="heading" variant={isLongName ? 'subtitle' : 'title'} color="on-media">
              {user.displayName}
            </Typography>
          </View>
          <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
            {user.prefecture !== null && (
              <View className="flex-row items-center gap-1">
                <Icon name="location" size={14} color="on-media" />
                <Typography color="on-media" className="shrink">
                  {getPrefectureName(user.prefecture, i18n.language)}
                </Typography>
              </View>
            )}
            {statistics && <StreakTag statistics={statistics} />}
          </View>
        </View>
      </View>
      {measureText(user.bio) > 0 && (
        // One paragraph, so that line breaks cannot stretch the header.
        <Typography color="on-media">{user.bio.replace(/\s+/g, ' ')}</Typography>
      )}
      <View className="rounded-card bg-black/20">
        <RankProgress totalPoints={user.totalPoints} isCompact />
      </View>
    </View>
  );
}

function StreakTag({ statistics }: { statistics: WeeklyCounts }): ReactNode {
  const { t } = useTranslation();
  const weekCount = calculateCurrentStreak(statistics, useNow());
  if (weekCount < MIN_SHOWN_STREAK) return null;

  return (
    <View className="flex-row items-center gap-1 rounded-full bg-black/20 px-2 py-1">
      <Icon name="flame" size={14} color="highlight" />
      <Typography
        variant="small"
        color="on-media"
        className="shrink"
        aria-label={t('profile.streak', { count: weekCount })}
      >
        {t('ideas.streak', { count: weekCount })}
      </Typography>
    </View>
  );
}
