import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PostDetailPlaceholder } from '@/features/posts/components/PostDetailPlaceholder';
import { useLivePost } from '@/features/posts/hooks/useLivePost';
import { useAccount } from '@/shared/account/account';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { useUnsentPosts } from '../outbox/useUnsentPosts';
import { PublishedPostForm } from './PublishedPostForm';
import { QueuedPostForm } from './QueuedPostForm';

/** Edits the user's own post, whether it is published or waits in the outbox. */
export function EditPostScreen(): ReactNode {
  const { t } = useTranslation();
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const queuedPost = useUnsentPosts().find((post) => post.id === postId);

  return (
    <Page>
      <PageHeader title={t('posts.edit')} exit="close" />
      {queuedPost ? <QueuedPostForm post={queuedPost} /> : <PublishedPostEditor postId={postId} />}
    </Page>
  );
}

function PublishedPostEditor({ postId }: { postId: string }): ReactNode {
  const { uid } = useAccount();
  const { data: post, error, retry } = useLivePost(postId);

  if (post?.authorId === uid) return <PublishedPostForm post={post} />;
  return (
    <PageBody>
      <PostDetailPlaceholder isUnavailable={post !== undefined} error={error} onRetry={retry} />
    </PageBody>
  );
}
