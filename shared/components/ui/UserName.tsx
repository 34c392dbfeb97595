import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import type { User } from '@/domain/users/user';
import { RankBadge } from './RankBadge';
import { SkeletonBlock } from './Skeleton';
import { Typography } from './Typography';

interface UserNameProps extends Pick<ComponentProps<typeof Typography>, 'variant' | 'color'> {
  user: Pick<User, 'displayName'> & Partial<Pick<User, 'rank'>>;
}

/** A display name on one line, followed by the rank badge. An empty name is still loading. */
export function UserName({ user, variant = 'strong', color }: UserNameProps): ReactNode {
  if (!user.displayName) return <SkeletonBlock className="my-1 h-[13px] w-20 rounded-full" />;

  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Typography variant={variant} color={color} numberOfLines={1} className="shrink">
        {user.displayName}
      </Typography>
      {user.rank && <RankBadge rank={user.rank} />}
    </View>
  );
}
