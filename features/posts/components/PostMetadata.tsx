import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatPlaceName } from '@/domain/places/place';
import type { Post } from '@/domain/posts/post';
import { getJstDate } from '@/domain/time/calendar';
import { CategoryTag } from '@/shared/components/CategoryTag';
import { Icon, type IconName } from '@/shared/components/ui/Icon';
import { Typography } from '@/shared/components/ui/Typography';
import { formatDay, formatDuration } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { PostEventLine } from './PostEventLine';

interface PostMetadataProps {
  post: Post;
  /** Omits the date, which the expanded header shows. */
  isExpanded?: boolean;
}

export function PostMetadata({ post, isExpanded }: PostMetadataProps): ReactNode {
  const { i18n } = useTranslation();
  const isNarrow = useIsNarrow();
  const isDateShown = !isExpanded && post.activityDate !== getJstDate(post.createdAt);
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
      {isNarrow && (
        <CategoryTag category={post.category} nameLength={isExpanded ? 'full' : 'short'} />
      )}
      {/* The place and the duration wrap below the category together. */}
      <View className="max-w-full flex-row flex-wrap gap-x-3 gap-y-1">
        {post.place && (
          <MetadataItem icon="location" text={formatPlaceName(post.place, i18n.language)} />
        )}
        <MetadataItem icon="time" text={formatDuration(post.minutes)} />
      </View>
      {isDateShown && (
        <MetadataItem icon="calendar" text={formatDay(post.activityDate, post.createdAt)} />
      )}
      <PostEventLine post={post} isLink={isExpanded} />
    </View>
  );
}

function MetadataItem({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} size={14} color="text-muted" />
      <Typography variant="caption" className="shrink">
        {text}
      </Typography>
    </View>
  );
}
