import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { OwnStatistics } from '@/domain/users/ownStatistics';
import type { User } from '@/domain/users/user';
import { getFeedKey } from '@/features/posts/feed/feedRepository';
import { usePostFeed, type PostFeed } from '@/features/posts/feed/usePostFeed';
import { useStatistics } from '@/features/users/hooks/useStatistics';
import { useAccount } from '@/shared/account/account';
import { BrandBackdrop } from '@/shared/components/brand/BrandBackdrop';
import { LightStatusBar } from '@/shared/components/ui/LightStatusBar';
import { useRefreshControl } from '@/shared/components/ui/useRefreshControl';
import { useIsOnline } from '@/shared/network/connectivity';
import { HEADER_GRADIENT } from '@/shared/theme/tokens';
import { PROFILE_BAR_HEIGHT, ProfileBar } from './ProfileBar';
import { ProfileHeader } from './ProfileHeader';
import { RecentActivities } from './RecentActivities';
import { StatisticsCards } from './StatisticsCards';

// From this offset, the header's own name is under the bar.
const SCROLLED_OFFSET = 24;

interface ProfileViewProps extends PropsWithChildren {
  user: User;
  /** Replaces the public hours, post count and streak with those that include private posts. */
  ownStatistics?: OwnStatistics;
  /** Adds a back button. */
  isStacked: boolean;
  /** A HeaderButton. */
  headerActions?: ReactNode;
  /** Shown above the statistics. */
  banner?: ReactNode;
}

/** A profile's header, statistics and recent activities, followed by `children`. */
export function ProfileView(props: ProfileViewProps): ReactNode {
  const { user, ownStatistics, isStacked, headerActions, banner, children } = props;
  const insets = useSafeAreaInsets();
  const statistics = useStatistics(user.id);
  const posts = useRecentPosts(user.id, statistics.data?.postCount);
  const refreshControl = useRefreshControl(posts.isRefreshing, posts.refreshItems);
  const [isScrolled, setIsScrolled] = useState(false);
  // The statistics' offline banner then covers both sections.
  const isUnavailableOffline = !useIsOnline() && !statistics.data && !posts.items;

  return (
    <View className="flex-1 bg-canvas">
      <LightStatusBar />
      <ProfileBar title={user.displayName} hasBackButton={isStacked} isScrolled={isScrolled}>
        {headerActions}
      </ProfileBar>
      <ScrollView
        testID="profile-list"
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SCROLLED_OFFSET)}
      >
        {/* Continues the header's colour while iOS bounces past the top. */}
        <View
          className="absolute inset-x-0 -top-[600px] h-[600px]"
          style={{ backgroundColor: HEADER_GRADIENT[0] }}
        />
        <View style={{ paddingTop: insets.top + (isStacked ? PROFILE_BAR_HEIGHT : 8) }}>
          <BrandBackdrop />
          <ProfileHeader
            user={user}
            statistics={ownStatistics ?? statistics.data}
            isBesideButton={!isStacked}
          />
        </View>
        <View
          className="-mt-7 gap-3 rounded-t-sheet bg-canvas px-4 pt-4"
          style={{ paddingBottom: (isStacked ? insets.bottom : 0) + 24 }}
        >
          {banner}
          <StatisticsCards statistics={statistics} ownStatistics={ownStatistics} />
          {!isUnavailableOffline && (
            <RecentActivities userId={user.id} posts={posts} ownStatistics={ownStatistics} />
          )}
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

/** `postCount` is the author's live total. A change refetches the feed, so the two never disagree. */
function useRecentPosts(authorId: string, postCount: number | undefined): PostFeed {
  const { queryClient } = useAccount();
  const previousCountRef = useRef(postCount);

  useEffect(() => {
    if (previousCountRef.current !== undefined && previousCountRef.current !== postCount) {
      void queryClient.invalidateQueries({ queryKey: getFeedKey({ scope: 'author', authorId }) });
    }
    previousCountRef.current = postCount;
  }, [queryClient, authorId, postCount]);

  return usePostFeed({ scope: 'author', authorId });
}
