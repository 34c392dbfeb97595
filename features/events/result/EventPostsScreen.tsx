import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TipButton } from '@/features/payments/tips/TipButton';
import { PostFeedList } from '@/features/posts/feed/PostFeedList';
import { usePostFeed } from '@/features/posts/feed/usePostFeed';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Page } from '@/shared/components/ui/Page';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function EventPostsScreen(): ReactNode {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return (
    <Page>
      <PageHeader title={t('eventResult.posts')} />
      <PostFeedList
        testID="event-posts"
        feed={usePostFeed({ scope: 'event', eventId })}
        header={null}
        emptyView={
          <EmptyView
            scene="postbox"
            title={t('eventResult.noPostsTitle')}
            message={t('eventResult.noPostsMessage')}
          />
        }
        TipButton={TipButton}
      />
    </Page>
  );
}
