import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityTileGrid, TILES_PER_ROW } from '@/features/posts/components/ActivityTileGrid';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useAccount } from '@/shared/account/account';
import { LoadErrorBanner } from '@/shared/components/ui/LoadErrorBanner';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Skeleton, SkeletonBlock } from '@/shared/components/ui/Skeleton';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsScreenActive } from '@/shared/navigation/useIsScreenActive';
import { useLiveQuery } from '@/shared/query/useLiveQuery';
import { buildLatestEventPostsQuery } from './resultRepository';

const MAX_TILE_COUNT = 2 * TILES_PER_ROW;

/** The latest public posts about an event. */
export function EventPostTiles({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const blockedIds = useBlockedUserIds();
  const { data, error, retry } = useLiveQuery(
    buildLatestEventPostsQuery(useAccount(), eventId, MAX_TILE_COUNT),
    { isEnabled: useIsScreenActive() },
  );
  const posts = data?.filter(({ authorId }) => !blockedIds.has(authorId));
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
    return <ActivityTileGrid posts={posts.slice(0, MAX_TILE_COUNT)} />;
  }

  return (
    <View className="-mt-1 mb-1">
      <SectionHeading title={t('eventResult.posts')} link={data?.length ? link : undefined} />
      {renderTiles()}
    </View>
  );
}
