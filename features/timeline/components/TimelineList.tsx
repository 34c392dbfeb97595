import { useIsRestoring } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Category } from '@/domain/posts/categories';
import { getOutbox } from '@/features/composer/outbox/outboxStore';
import { QueuedPostCard } from '@/features/composer/outbox/QueuedPostCard';
import { TodayCard } from '@/features/ideas/today/TodayCard';
import { HiddenProfileBanner } from '@/features/moderation/components/HiddenProfileBanner';
import { PushPrompt } from '@/features/notifications/push/PushPrompt';
import { TipButton } from '@/features/payments/tips/TipButton';
import { PostFeedList } from '@/features/posts/feed/PostFeedList';
import { usePostFeed } from '@/features/posts/feed/usePostFeed';
import { PostActivityButton } from '@/features/progress/points/PostActivityButton';
import { useAccount } from '@/shared/account/account';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { selectTimelineCards } from '../services/timelineCards';

/** The nationwide feed, below the account's queued posts. */
export function TimelineList({ category }: { category: Category | null }): ReactNode {
  const { t } = useTranslation();
  const isRestoring = useIsRestoring();
  const feed = usePostFeed({ scope: 'japan', category });
  const outbox = useStore(
    getOutbox(useAccount()),
    useShallow(({ posts, pausedId }) => ({ posts, pausedId })),
  );
  const cards = selectTimelineCards(feed.items ?? [], outbox);
  const queuedPosts = cards.queuedPosts.filter(
    ({ content }) => !category || content.category === category,
  );

  const header = (
    <View className="pt-3">
      <HiddenProfileBanner className="mx-4 mb-3" />
      {!category && <TodayCard />}
      {/* Its queries are paused while restoring. */}
      {!isRestoring && <PushPrompt />}
      {queuedPosts.map((post) => (
        <View key={post.id} className="px-4 pb-3">
          <QueuedPostCard post={post} />
        </View>
      ))}
    </View>
  );

  const emptyView = queuedPosts.length === 0 && (
    <View className="pt-4">
      <EmptyView
        scene={category ?? 'helping'}
        title={t('timeline.emptyTitle')}
        message={t('timeline.emptyMessage')}
      >
        <PostActivityButton />
      </EmptyView>
    </View>
  );

  return (
    <PostFeedList
      testID="timeline-list"
      feed={{ ...feed, items: feed.items && cards.publishedPosts }}
      header={header}
      emptyView={emptyView}
      TipButton={TipButton}
    />
  );
}
