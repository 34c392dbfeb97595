import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useIsImportingPhotos } from '@/features/photos/hooks/usePhotoSources';
import { openTimelineTop } from '@/features/posts/feed/timelineView';
import { useDefaultAudience } from '@/features/users/hooks/useSettings';
import { useAccount } from '@/shared/account/account';
import { Banner } from '@/shared/components/ui/Banner';
import { InlineError } from '@/shared/components/ui/InlineError';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { UnsavedChangesGuard } from '@/shared/navigation/UnsavedChangesGuard';
import { getNow } from '@/shared/time/clock';
import {
  buildEmptyPostForm,
  usePostForm,
  type PostFormApi,
  type PostFormValues,
} from '../form/postForm';
import { PostForm } from '../form/PostForm';
import { DraftBanner } from './DraftBanner';
import { PointsPreview } from './PointsPreview';
import type { PostPrefill } from './prefill';
import { useDraft } from './useDraft';

export interface NewPostFormProps {
  draftValues?: PostFormValues;
  /** Takes precedence over `draftValues`, which then stay saved for the next empty form. */
  prefill?: PostPrefill;
  HeaderAction?: ComponentType<{ form: PostFormApi }>;
}

export function NewPostForm({ draftValues, prefill, HeaderAction }: NewPostFormProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const defaultAudience = useDefaultAudience();
  const restoredValues = prefill ? undefined : draftValues;
  const hasOtherDraft = draftValues !== restoredValues;
  const form = usePostForm(
    restoredValues ?? { ...buildEmptyPostForm(getNow(), defaultAudience), ...prefill },
    null,
  );
  const [postId] = useState(randomUUID);
  const submission = useDraft(form, postId, !hasOtherDraft);
  const { isDirty } = form.formState;
  const isImportingPhotos = useIsImportingPhotos();

  // An effect, because the guard must have rendered as inactive before the screen closes.
  useEffect(() => {
    if (submission.isSuccess) openTimelineTop(account);
  }, [account, submission.isSuccess]);

  return (
    <>
      <PageHeader title={t('composer.title')} exit="close">
        {HeaderAction && <HeaderAction form={form} />}
      </PageHeader>
      <PostForm
        form={form}
        composedAt={null}
        status={submission.isError && <InlineError message={t('errors.storage-failed')} />}
        summary={<PointsPreview control={form.control} postId={postId} />}
        submitLabel={t('composer.submit')}
        isSubmitting={submission.isPending || submission.isSuccess}
        onSubmit={submission.mutate}
      >
        {hasOtherDraft && (
          <Banner icon="document-text" tone="secondary" message={t('composer.draftKept')} />
        )}
        {restoredValues && (
          <DraftBanner
            control={form.control}
            onClear={() => form.reset(buildEmptyPostForm(getNow(), defaultAudience))}
          />
        )}
      </PostForm>
      <UnsavedChangesGuard
        hasChanges={hasOtherDraft && (isDirty || isImportingPhotos) && !submission.isSuccess}
        isImportingPhotos={isImportingPhotos}
      />
    </>
  );
}
