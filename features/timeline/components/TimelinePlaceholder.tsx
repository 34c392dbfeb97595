import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Category } from '@/domain/posts/categories';
import { PostCardSkeleton } from '@/features/posts/components/PostCardSkeleton';
import { PostActivityButton } from '@/features/progress/points/PostActivityButton';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { ErrorView } from '@/shared/components/ui/ErrorView';
import { Skeleton } from '@/shared/components/ui/Skeleton';
import { useIsOnline } from '@/shared/network/connectivity';
import { CATEGORY_STYLES } from '@/shared/theme/categoryStyles';
import type { Timeline } from '../services/timelineStore';

interface TimelinePlaceholderProps {
  timeline: Timeline;
  category: Category | null;
  hasQueuedPosts: boolean;
}

/** What the timeline shows while it has no published cards: empty, failed, offline or loading. */
export function TimelinePlaceholder({
  timeline,
  category,
  hasQueuedPosts,
}: TimelinePlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (timeline.posts) {
    if (hasQueuedPosts) return null;
    return (
      <View className="pt-10">
        <EmptyView
          icons={[category ? CATEGORY_STYLES[category].icon : 'heart', 'sparkles', 'camera']}
          title={t('timeline.emptyTitle')}
          message={t('timeline.emptyMessage')}
        >
          <PostActivityButton />
        </EmptyView>
      </View>
    );
  }
  if (timeline.error || !isOnline) {
    return <ErrorView error={timeline.error} onRetry={timeline.refreshPosts} />;
  }
  return (
    <Skeleton className="gap-3 px-4">
      <PostCardSkeleton />
      <PostCardSkeleton />
    </Skeleton>
  );
}
