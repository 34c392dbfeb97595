import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { LoadingView } from '@/shared/components/ui/LoadingView';
import { Skeleton } from '@/shared/components/ui/Skeleton';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { PostCardSkeleton } from './PostCardSkeleton';

interface PostDetailPlaceholderProps {
  isUnavailable: boolean;
  error: unknown;
  onRetry: () => void;
  skeleton?: ReactNode;
}

/** What a post's screen shows without a post: unavailable, failed, offline or loading. */
export function PostDetailPlaceholder({
  isUnavailable,
  error,
  onRetry,
  skeleton = <PostCardSkeleton />,
}: PostDetailPlaceholderProps): ReactNode {
  const { t } = useTranslation();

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
  return <LoadingView error={error} onRetry={onRetry} skeleton={<Skeleton>{skeleton}</Skeleton>} />;
}
