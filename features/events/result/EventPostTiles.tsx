import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ActivityTile } from '@/features/posts/components/ActivityTile';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useAccount } from '@/shared/account/account';
import { LoadErrorBanner } from '@/shared/components/ui/LoadErrorBanner';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Skeleton, SkeletonBlock } from '@/shared/components/ui/Skeleton';
import { useIsScreenActive } from '@/shared/navigation/useIsScreenActive';
import { useLiveQuery } from '@/shared/query/useLiveQuery';
import { buildLatestEventPostsQuery } from './resultRepository';

const COLUMN_COUNT = 3;
const MAX_TILE_COUNT = 6;
// Two gutters of 16 and two gaps of 6.
const ROW_SPACING = 44;

/** The latest public posts about an event. */
export function EventPostTiles({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const blockedIds = useBlockedUserIds();
  const { data, error, retry } = useLiveQuery(
    buildLatestEventPostsQuery(useAccount(), eventId, MAX_TILE_COUNT),
    { isEnabled: useIsScreenActive() },
  );
  const posts = data?.filter(({ authorId }) => !blockedIds.has(authorId));
  const tileSize = Math.floor((useWindowDimensions().width - ROW_SPACING) / COLUMN_COUNT);
  const link = { label: t('eventResult.seeAll'), path: `/event-posts/${eventId}` };

  function renderTiles(): ReactNode {
    if (!posts && error) return <LoadErrorBanner error={error} onRetry={retry} />;
    if (!posts)
      return (
        <Skeleton>
          <SkeletonBlock className="h-28 rounded-button" />
        </Skeleton>
      );
    if (posts.length === 0)
      return <PhraseText color="text-muted">{t('eventResult.noPostsMessage')}</PhraseText>;
    return (
      <View className="flex-row flex-wrap gap-1.5">
        {posts.slice(0, MAX_TILE_COUNT).map((post) => (
          <ActivityTile key={post.id} post={post} size={tileSize} />
        ))}
      </View>
    );
  }

  return (
    <View className="-mt-1 mb-1">
      <SectionHeading title={t('eventResult.posts')} link={data?.length ? link : undefined} />
      {renderTiles()}
    </View>
  );
}
