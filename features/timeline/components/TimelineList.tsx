import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Category } from '@/domain/posts/categories';
import type { Post } from '@/domain/posts/post';
import { QueuedPostCard } from '@/features/composer/outbox/QueuedPostCard';
import { HiddenProfileBanner } from '@/features/moderation/components/HiddenProfileBanner';
import { PushPrompt } from '@/features/notifications/push/PushPrompt';
import { TipButton } from '@/features/payments/tips/TipButton';
import { PostCard } from '@/features/posts/components/PostCard';
import { NewActivitiesPill } from '@/features/posts/feed/NewActivitiesPill';
import { LoadErrorBanner } from '@/shared/components/ui/LoadErrorBanner';
import { PagingFooter } from '@/shared/components/ui/PagingFooter';
import { useRefreshControl } from '@/shared/components/ui/useRefreshControl';
import { VirtualList } from '@/shared/components/ui/VirtualList';
import { useIsOnline } from '@/shared/network/connectivity';
import { useScrollReset } from '../hooks/useScrollReset';
import { useTimeline } from '../hooks/useTimeline';
import { useTimelineCards } from '../hooks/useTimelineCards';
import { TimelinePlaceholder } from './TimelinePlaceholder';

const SCROLLED_OFFSET = 40;

interface TimelineListProps {
  category: Category | null;
  /** Each change scrolls to the top. */
  resetCount: number;
}

export function TimelineList({ category, resetCount }: TimelineListProps): ReactNode {
  const { t } = useTranslation();
  const timeline = useTimeline(category);
  const { queuedPosts, publishedPosts } = useTimelineCards(timeline.posts, category);
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(
    timeline.isRefreshing && isOnline,
    timeline.refreshPosts,
  );
  const listRef = useRef<FlashListRef<Post>>(null);
  useScrollReset(listRef, resetCount);

  const header = (
    <View>
      <HiddenProfileBanner className="mx-4 mb-3" />
      <PushPrompt />
      {queuedPosts.map((post) => (
        <View key={post.id} className="px-4 pb-3">
          <QueuedPostCard post={post} />
        </View>
      ))}
    </View>
  );

  const footer = (
    <PagingFooter
      isLoading={timeline.isLoadingNextPage}
      error={timeline.nextPageError}
      onRetry={() => void timeline.loadNextPage()}
      endMessage={timeline.hasNextPage ? undefined : t('timeline.endOfList')}
    />
  );

  return (
    <View className="flex-1">
      {timeline.posts && (
        <LoadErrorBanner
          error={timeline.error}
          onRetry={timeline.refreshPosts}
          offlineMessage={t('timeline.offlineMessage')}
          className="mx-4 mb-3"
        />
      )}
      <VirtualList
        ref={listRef}
        testID="timeline-list"
        data={publishedPosts}
        keyExtractor={(post) => post.id}
        renderItem={renderPost}
        // The store decides when new posts appear, so the list must not compensate for them.
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={({ nativeEvent }) =>
          timeline.setIsScrolled(nativeEvent.contentOffset.y > SCROLLED_OFFSET)
        }
        onEndReached={() => void timeline.loadNextPage()}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <TimelinePlaceholder
            timeline={timeline}
            category={category}
            hasQueuedPosts={queuedPosts.length > 0}
          />
        }
        ListFooterComponent={publishedPosts.length > 0 ? footer : null}
      />
      {timeline.pendingPage && (
        <NewActivitiesPill onPress={() => listRef.current?.scrollToTop({ animated: true })} />
      )}
    </View>
  );
}

function renderPost({ item: post }: { item: Post }): ReactElement {
  return (
    <View className="px-4 pb-3">
      <PostCard postId={post.id} TipButton={TipButton} />
    </View>
  );
}
