import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { ErrorView } from '@/shared/components/ui/ErrorView';
import { Skeleton } from '@/shared/components/ui/Skeleton';
import { useIsOnline } from '@/shared/network/connectivity';
import { PostCardSkeleton } from './PostCardSkeleton';

interface PostDetailPlaceholderProps {
  isUnavailable: boolean;
  error: unknown;
  onRetry: () => void;
}

/** What Post Detail shows without a post: unavailable, failed, offline or loading. */
export function PostDetailPlaceholder({
  isUnavailable,
  error,
  onRetry,
}: PostDetailPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isUnavailable) {
    return (
      <EmptyView
        scene="box"
        title={t('posts.unavailableTitle')}
        message={t('posts.unavailableMessage')}
      >
        <Button
          label={t('posts.unavailableAction')}
          icon="home"
          onPress={() => router.dismissTo('/')}
        />
      </EmptyView>
    );
  }
  if (error || !isOnline) return <ErrorView error={error} onRetry={onRetry} />;
  return (
    <Skeleton>
      <PostCardSkeleton />
    </Skeleton>
  );
}
