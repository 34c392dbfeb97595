import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { OwnStatistics } from '@/domain/users/ownStatistics';
import { ActivityTileGrid, TILES_PER_ROW } from '@/features/posts/components/ActivityTileGrid';
import type { PostFeed } from '@/features/posts/feed/usePostFeed';
import { buildLivePostQuery } from '@/features/posts/services/postRepository';
import { PostActivityButton } from '@/features/progress/points/PostActivityButton';
import { useAccount } from '@/shared/account/account';
import { EmptyCard } from '@/shared/components/ui/EmptyCard';
import { LoadErrorBanner } from '@/shared/components/ui/LoadErrorBanner';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Skeleton, SkeletonBlock } from '@/shared/components/ui/Skeleton';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsScreenActive } from '@/shared/navigation/useIsScreenActive';
import { useIsOnline } from '@/shared/network/connectivity';
import { useListeners } from '@/shared/query/useLiveQuery';

interface RecentActivitiesProps {
  userId: string;
  posts: PostFeed;
  /** Present on the member's own profile. */
  ownStatistics: OwnStatistics | undefined;
}

/** The latest public posts as tiles, kept current while the screen is active. */
export function RecentActivities(props: RecentActivitiesProps): ReactNode {
  const { userId, posts, ownStatistics } = props;
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const latestPosts = posts.items?.slice(0, TILES_PER_ROW) ?? [];
  const hasMore = latestPosts.length > 0 || Boolean(ownStatistics?.postCount);
  const morePath = ownStatistics ? '/history' : `/activities/${userId}`;
  useListeners(
    useIsScreenActive() ? latestPosts.map(({ id }) => buildLivePostQuery(account, id)) : [],
  );

  function renderPlaceholder(): ReactNode {
    if (posts.items) return <NoActivitiesCard ownStatistics={ownStatistics} />;
    if (posts.error || !isOnline) {
      return <LoadErrorBanner error={posts.error} onRetry={posts.retryRequest} />;
    }
    return (
      <Skeleton className="flex-row gap-1.5">
        {Array.from({ length: TILES_PER_ROW }, (_, index) => (
          <SkeletonBlock key={index} className="aspect-square flex-1 rounded-button" />
        ))}
      </Skeleton>
    );
  }

  return (
    <View className="-mt-2">
      <SectionHeading
        title={t('profile.recentActivities')}
        link={hasMore ? { label: t('profile.seeAll'), path: morePath } : undefined}
      />
      {latestPosts.length === 0 ? renderPlaceholder() : <ActivityTileGrid posts={latestPosts} />}
    </View>
  );
}

/** Replaces the tiles of a profile without a public post. `ownStatistics` marks the member's own. */
function NoActivitiesCard({ ownStatistics }: { ownStatistics?: OwnStatistics }): ReactNode {
  const { t } = useTranslation();
  const hasPrivatePosts = Boolean(ownStatistics?.postCount);
  const ownMessage = t(hasPrivatePosts ? 'profile.onlyPrivateMessage' : 'profile.noOwnActivities');

  return (
    <EmptyCard
      scene="environment"
      title={t(hasPrivatePosts ? 'profile.onlyPrivateTitle' : 'profile.noActivitiesTitle')}
      message={ownStatistics ? ownMessage : t('profile.noMemberActivities')}
    >
      {ownStatistics?.postCount === 0 && (
        <View className="mb-2 self-stretch">
          <PostActivityButton />
        </View>
      )}
    </EmptyCard>
  );
}
