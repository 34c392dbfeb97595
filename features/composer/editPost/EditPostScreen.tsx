import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PostDetailPlaceholder } from '@/features/posts/components/PostDetailPlaceholder';
import { useLivePost } from '@/features/posts/hooks/useLivePost';
import { useAccount } from '@/shared/account/account';
import { InlineError } from '@/shared/components/ui/InlineError';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { convertToFormValues, usePostForm } from '../form/postForm';
import { PostForm } from '../form/PostForm';
import { reviseQueuedPost } from '../outbox/outboxActions';
import { getOutbox } from '../outbox/outboxStore';
import { needsNewDate, type LocalContent, type QueuedPost } from '../outbox/queuedPost';
import { usePausedUpload } from '../outbox/usePausedUpload';
import { useUnsentPosts } from '../outbox/useUnsentPosts';
import { EditorExit } from './EditorExit';
import { PostFormSkeleton } from './PostFormSkeleton';
import { PublishedPostForm } from './PublishedPostForm';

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
      <PostDetailPlaceholder
        isUnavailable={post !== undefined}
        error={error}
        onRetry={retry}
        skeleton={<PostFormSkeleton />}
      />
    </PageBody>
  );
}

function QueuedPostForm({ post }: { post: QueuedPost }): ReactNode {
  const { t } = useTranslation();
  const outbox = getOutbox(useAccount());
  const composedAt = needsNewDate(post) ? null : new Date(post.composedAt);
  const form = usePostForm(convertToFormValues(post.content), composedAt);
  const submission = useMutation({
    mutationFn: (content: LocalContent) => reviseQueuedPost(outbox, post.id, content),
  });
  usePausedUpload(post.id);

  return (
    <>
      <PostForm
        form={form}
        composedAt={composedAt}
        status={submission.isError && <InlineError message={t('errors.storage-failed')} />}
        submitLabel={t('composer.save')}
        isSubmitting={submission.isPending || submission.isSuccess}
        onSubmit={submission.mutate}
      />
      <EditorExit control={form.control} isSaved={submission.isSuccess} />
    </>
  );
}
