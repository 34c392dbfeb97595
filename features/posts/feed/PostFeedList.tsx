import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect, useScrollToTop } from 'expo-router';
import { use, useCallback, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { Post } from '@/domain/posts/post';
import { useAccount } from '@/shared/account/account';
import { ErrorView } from '@/shared/components/ui/ErrorView';
import { Icon } from '@/shared/components/ui/Icon';
import { LoadErrorBanner } from '@/shared/components/ui/LoadErrorBanner';
import { PagingFooter } from '@/shared/components/ui/PagingFooter';
import { Skeleton } from '@/shared/components/ui/Skeleton';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useRefreshControl } from '@/shared/components/ui/useRefreshControl';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { IsPanelSelected } from '@/shared/navigation/TabPanel';
import { useIsOnline } from '@/shared/network/connectivity';
import { StartupList } from '@/shared/startup/StartupList';
import { FLOATING_SHADOW, MOTION_DURATION_MS } from '@/shared/theme/tokens';
import type { PostActionsProps } from '../components/PostActions';
import { PostCard } from '../components/PostCard';
import { PostCardSkeleton } from '../components/PostCardSkeleton';
import { getTimelineView } from './timelineView';
import type { PostFeed } from './usePostFeed';
import { usePostListeners } from './usePostListeners';

const EMPTY_REF = { current: null };

/** `null` is the header. FlashList compensates for a row that resizes above the viewport, but not for its own header. */
type FeedRow = Post | null;

interface PostFeedListProps extends Pick<PostActionsProps, 'TipButton'> {
  feed: PostFeed;
  /** Scrolls with the cards. */
  header: ReactNode;
  /** Also shown above a fallback feed that no post precedes. */
  emptyView: ReactNode;
  fallbackDivider?: ReactNode;
  testID: string;
}

/** A feed's cards, with its pill and its loading, empty, error and offline states. */
export function PostFeedList({
  feed,
  header,
  emptyView,
  fallbackDivider,
  TipButton,
  testID,
}: PostFeedListProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(feed.isRefreshing, feed.refreshItems);
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  const rows: FeedRow[] = [null, ...(feed.items ?? [])];
  const viewabilityProps = usePostListeners(rows.map((post) => post?.id ?? null));
  useScrollReset(listRef);

  function renderRow({ item: post }: { item: FeedRow }): ReactElement {
    // The header has a height even when empty, so that it anchors the list at the top.
    if (!post) return <View className="min-h-px">{header}</View>;
    return (
      <>
        {post.id === feed.firstFallbackId && (
          <>
            {post === feed.items?.[0] && emptyView}
            {fallbackDivider}
          </>
        )}
        <View className="px-4 pb-3">
          <PostCard post={post} TipButton={TipButton} />
        </View>
      </>
    );
  }

  function renderFooter(): ReactNode {
    if (feed.items?.length === 0) return emptyView;
    if (feed.items) {
      return (
        <PagingFooter
          isLoading={feed.isLoadingNextPage}
          error={feed.isNextPageError && feed.error}
          onRetry={feed.retryRequest}
          endMessage={feed.hasNextPage ? undefined : t('timeline.endOfList')}
        />
      );
    }
    if (feed.error || !isOnline)
      return <ErrorView error={feed.error} onRetry={feed.retryRequest} />;
    return (
      <Skeleton className="gap-3 px-4">
        <PostCardSkeleton />
        <PostCardSkeleton />
      </Skeleton>
    );
  }

  function showNewerPosts(): void {
    listRef.current?.scrollToTop({ animated: true });
    feed.showNewerPosts();
  }

  return (
    <View className="flex-1">
      {feed.items && (
        <LoadErrorBanner
          error={!feed.isNextPageError && feed.error}
          onRetry={feed.retryRequest}
          offlineMessage={t('timeline.offlineMessage')}
          className="mx-4 mt-3"
        />
      )}
      <StartupList
        {...viewabilityProps}
        ref={listRef}
        testID={testID}
        data={rows}
        // No post id contains a colon.
        keyExtractor={(post) => post?.id ?? ':header'}
        getItemType={(post) => (post ? 'post' : 'header')}
        renderItem={renderRow}
        onScroll={feed.onScroll}
        onEndReached={feed.loadNextPage}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        ListFooterComponent={<View>{renderFooter()}</View>}
      />
      {feed.hasNewerPost && <NewActivitiesPill onPress={showNewerPosts} />}
    </View>
  );
}

function NewActivitiesPill({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const label = t('timeline.newActivities');
  return (
    <Animated.View
      entering={FadeInUp.duration(MOTION_DURATION_MS)}
      style={{ position: 'absolute', top: 8, alignSelf: 'center' }}
    >
      <Touchable
        aria-label={label}
        onPress={onPress}
        className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-primary px-4"
        style={FLOATING_SHADOW}
      >
        <Icon name="arrow-up" size={17} color="on-primary" />
        <Typography variant="strong" color="on-primary">
          {label}
        </Typography>
      </Touchable>
    </Animated.View>
  );
}

/** Scrolls to the top on a press of the active tab, and on focus after openTimelineTop. */
function useScrollReset<Item>(listRef: RefObject<FlashListRef<Item> | null>): void {
  const resetCount = useStore(getTimelineView(useAccount()), (view) => view.resetCount);
  const handledCount = useRef(resetCount);
  useScrollToTop(use(IsPanelSelected) ? listRef : EMPTY_REF);

  useFocusEffect(
    useCallback(() => {
      if (handledCount.current !== resetCount) listRef.current?.scrollToTop({ animated: false });
      handledCount.current = resetCount;
    }, [listRef, resetCount]),
  );
}
