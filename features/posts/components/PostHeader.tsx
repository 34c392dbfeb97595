import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Post } from '@/domain/posts/post';
import { ProfileLink } from '@/features/users/components/ProfileLink';
import { useUserSummary } from '@/features/users/hooks/useUserSummary';
import { Avatar } from '@/shared/components/ui/Avatar';
import { Typography } from '@/shared/components/ui/Typography';
import { UserName } from '@/shared/components/ui/UserName';
import { formatAge, joinDetails } from '@/shared/i18n/format';
import { useNow } from '@/shared/time/useNow';
import { CategoryTag } from './CategoryTag';

interface PostHeaderProps {
  post: Post;
  /** Shows the category's full name, on a line of its own if it is long. */
  isExpanded?: boolean;
}

export function PostHeader({ post, isExpanded }: PostHeaderProps): ReactNode {
  const { t } = useTranslation();
  const author = useUserSummary(post.authorId);
  const now = useNow();
  const hasPoints = post.pointsAwarded > 0 && post.hiddenReason !== 'moderator';
  const details = joinDetails(
    formatAge(post.createdAt, now),
    hasPoints && t('units.pointsEarnedShort', { count: post.pointsAwarded }),
    post.editedAt !== null && t('posts.edited'),
  );

  return (
    <View className="flex-row flex-wrap items-center gap-2.5 px-3.5 py-3">
      <ProfileLink
        userId={post.authorId}
        className={`flex-1 flex-row items-center gap-2.5 ${isExpanded ? 'min-w-44' : 'min-w-0'}`}
      >
        <Avatar user={author} />
        <View className="flex-1">
          <UserName user={author} />
          <Typography variant="caption" color="text-muted">
            {details}
          </Typography>
        </View>
      </ProfileLink>
      <View className={isExpanded ? 'max-w-full' : 'max-w-[45%]'}>
        <CategoryTag category={post.category} nameLength={isExpanded ? 'full' : 'short'} />
      </View>
    </View>
  );
}
