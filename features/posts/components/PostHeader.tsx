import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Post } from '@/domain/posts/post';
import { getActivityPoints } from '@/domain/posts/reconciliation';
import { ProfileLink } from '@/features/users/components/ProfileLink';
import { useUserSummary } from '@/features/users/hooks/useUser';
import { CategoryTag } from '@/shared/components/CategoryTag';
import { Avatar } from '@/shared/components/ui/Avatar';
import { DetailLine } from '@/shared/components/ui/DetailLine';
import { UserName } from '@/shared/components/ui/UserName';
import { formatAge, formatDay } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { useNow } from '@/shared/time/useNow';

interface PostHeaderProps {
  post: Post;
  /** Shows the activity's date in place of the post's age, and the category's full name. */
  isExpanded?: boolean;
}

/** The author, age and category. In a narrow layout, PostMetadata shows the category instead. */
export function PostHeader({ post, isExpanded }: PostHeaderProps): ReactNode {
  const { t } = useTranslation();
  const author = useUserSummary(post.authorId);
  const now = useNow();
  const isNarrow = useIsNarrow();
  const hasPoints = getActivityPoints(post) > 0;
  const details = [
    isExpanded ? formatDay(post.activityDate, now) : formatAge(post.createdAt, now),
    hasPoints && t('units.pointsEarnedShort', { count: post.pointsAwarded }),
    post.editedAt !== null && t('posts.edited'),
  ];

  return (
    <View className="flex-row flex-wrap items-center gap-2.5 px-3.5 py-3">
      <ProfileLink
        userId={post.authorId}
        className={`flex-1 flex-row items-center gap-2.5 ${isExpanded ? 'min-w-44' : 'min-w-0'}`}
      >
        <Avatar user={author} />
        <View className="flex-1">
          <UserName user={author} />
          <DetailLine details={details} />
        </View>
      </ProfileLink>
      {!isNarrow && (
        <CategoryTag category={post.category} nameLength={isExpanded ? 'full' : 'short'} />
      )}
    </View>
  );
}
