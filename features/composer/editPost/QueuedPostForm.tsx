import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/shared/account/account';
import { InlineError } from '@/shared/components/ui/InlineError';
import { convertToFormValues, usePostForm } from '../form/postForm';
import { PostForm } from '../form/PostForm';
import { reviseQueuedPost } from '../outbox/outboxActions';
import { getOutbox } from '../outbox/outboxStore';
import { needsNewDate, type LocalContent, type QueuedPost } from '../outbox/queuedPost';
import { usePausedUpload } from '../outbox/usePausedUpload';
import { EditorExit } from './EditorExit';

export function QueuedPostForm({ post }: { post: QueuedPost }): ReactNode {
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
