import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPrefectureName } from '@/domain/places/prefectures';
import { countGraphemes } from '@/domain/text/userText';
import type { Statistics } from '@/domain/users/statistics';
import { calculateCurrentStreak } from '@/domain/users/streak';
import type { User } from '@/domain/users/user';
import { RankProgress } from '@/features/progress/points/RankProgress';
import { Avatar } from '@/shared/components/ui/Avatar';
import { Icon } from '@/shared/components/ui/Icon';
import { Typography } from '@/shared/components/ui/Typography';
import { useNow } from '@/shared/time/useNow';

const MAX_LARGE_NAME_LENGTH = 7;

interface ProfileHeaderProps extends PropsWithChildren {
  user: User;
  statistics: Statistics | undefined;
}

/** The content of the coloured header. `children` are its trailing buttons. */
export function ProfileHeader({ user, statistics, children }: ProfileHeaderProps): ReactNode {
  const { i18n } = useTranslation();
  const isLongName = countGraphemes(user.displayName) > MAX_LARGE_NAME_LENGTH;

  return (
    <View className="gap-3.5 px-4 pb-11 pt-2.5">
      <View className="flex-row items-start gap-3">
        <View className="rounded-[30px] bg-on-media p-[3px]">
          <Avatar user={user} size={82} borderRadius={27} />
        </View>
        <View className="min-h-[88px] flex-1 items-start justify-center gap-1">
          <Typography role="heading" variant={isLongName ? 'subtitle' : 'title'} color="on-media">
            {user.displayName}
          </Typography>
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
        <View className="gap-2">{children}</View>
      </View>
      <View className="rounded-card bg-black/20">
        <RankProgress totalPoints={user.totalPoints} />
      </View>
    </View>
  );
}

function StreakTag({ statistics }: { statistics: Statistics }): ReactNode {
  const { t } = useTranslation();
  const weekCount = calculateCurrentStreak(statistics, useNow());
  if (weekCount === 0) return null;

  return (
    <View className="flex-row items-center gap-1 rounded-full bg-black/20 px-2 py-1">
      <Icon name="flame" size={14} color="highlight" />
      <Typography variant="small" color="on-media" className="shrink">
        {t('profile.streak', { count: weekCount })}
      </Typography>
    </View>
  );
}
