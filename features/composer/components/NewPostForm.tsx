import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openTimelineTop } from '@/features/timeline/services/timelineView';
import { useAccount } from '@/shared/account/account';
import { InlineError } from '@/shared/components/ui/InlineError';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { useDraft } from '../hooks/useDraft';
import { useLastActivity } from '../hooks/useLastActivity';
import { usePostForm } from '../hooks/usePostForm';
import { buildEmptyPostForm, type PostFormValues } from '../services/postForm';
import { DraftBanner } from './DraftBanner';
import { PointsPreview } from './PointsPreview';
import { PostForm } from './PostForm';
import { RepeatButton } from './RepeatButton';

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
        status={submission.isError && <InlineError message={t('composer.storageFailed')} />}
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
