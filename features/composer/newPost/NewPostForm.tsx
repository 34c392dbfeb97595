import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openTimelineTop } from '@/features/posts/feed/timelineView';
import { useAccount } from '@/shared/account/account';
import { InlineError } from '@/shared/components/ui/InlineError';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { buildEmptyPostForm, type PostFormValues } from '../form/postForm';
import { PostForm } from '../form/PostForm';
import { usePostForm } from '../form/usePostForm';
import { DraftBanner } from './DraftBanner';
import { PointsPreview } from './PointsPreview';
import { RepeatButton } from './RepeatButton';
import { useDraft } from './useDraft';
import { useLastActivity } from './useLastActivity';

export function NewPostForm({ draftValues }: { draftValues?: PostFormValues }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const lastActivity = useLastActivity();
  const form = usePostForm(draftValues ?? buildEmptyPostForm(new Date()), null);
  const [postId] = useState(randomUUID);
  const submission = useDraft(form, postId);

  return (
    <>
      <PageHeader title={t('composer.title')} exit="close">
        {lastActivity && <RepeatButton form={form} activity={lastActivity} />}
      </PageHeader>
      <PostForm
        form={form}
        composedAt={null}
        status={submission.isError && <InlineError message={t('errors.storage-failed')} />}
        summary={<PointsPreview control={form.control} postId={postId} />}
        submitLabel={t('composer.submit')}
        isSubmitting={submission.isPending || submission.isSuccess}
        onSubmit={(content) =>
          submission.mutate(content, { onSuccess: () => openTimelineTop(account) })
        }
      >
        {draftValues && (
          <DraftBanner
            control={form.control}
            onClear={() => form.reset(buildEmptyPostForm(new Date()))}
          />
        )}
      </PostForm>
    </>
  );
}
