import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { getActivityDateRange, isDateInRange } from '@/domain/posts/activityDate';
import { calculateCreditDifference, isFirstPublication } from '@/domain/posts/editing';
import type { Post } from '@/domain/posts/post';
import { Banner } from '@/shared/components/ui/Banner';
import { InlineError } from '@/shared/components/ui/InlineError';
import { showToast } from '@/shared/components/ui/toastStore';
import { UnknownOutcomeNotice } from '@/shared/components/ui/UnknownOutcomeNotice';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/time/useNow';
import { PointsSummary } from '../form/PointsSummary';
import {
  convertToFormValues,
  typedMinutesSchema,
  usePostForm,
  type PostFieldProps,
} from '../form/postForm';
import { PostForm } from '../form/PostForm';
import { PointsPreview } from '../newPost/PointsPreview';
import { UploadProgress } from '../outbox/UploadProgress';
import { EditorExit } from './EditorExit';
import { useEditPost } from './useEditPost';

export function PublishedPostForm({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const publishedPhotos = post.photoUrls.map((url) => ({ fileName: null, url }));
  const form = usePostForm(
    convertToFormValues({ ...post, photos: publishedPhotos }),
    post.composedAt,
  );
  const { control } = form;
  const addedPhotos = useWatch({ control, name: 'photos' }).filter((photo) => photo.fileName);
  const submission = useEditPost(post, (photos) => form.setValue('photos', photos));

  return (
    <>
      <PostForm
        form={form}
        composedAt={post.composedAt}
        status={
          submission.isPending ? (
            <>
              <UploadProgress photos={addedPhotos} />
              <UnknownOutcomeNotice />
            </>
          ) : (
            <InlineError error={submission.error} />
          )
        }
        summary={<PointsDifference control={control} post={post} />}
        submitLabel={t('composer.save')}
        isSubmitting={submission.isPending || submission.isSuccess}
        onSubmit={(content) =>
          submission.mutate(content, { onSuccess: () => showToast(t('composer.saved')) })
        }
      >
        {post.status === 'hidden' && (
          <Banner icon="eye-off" tone="danger" message={t('errors.post-hidden')} />
        )}
      </PostForm>
      <EditorExit control={control} isSaved={submission.isSuccess} />
    </>
  );
}

/** How saving the edit will change the author's points, if it will. */
function PointsDifference({ control, post }: PostFieldProps & { post: Post }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [typedMinutes, audience, activityDate] = useWatch({
    control,
    name: ['minutes', 'audience', 'activityDate'],
  });

  if (isFirstPublication(post, { audience })) {
    return isDateInRange(activityDate, getActivityDateRange(now)) ? (
      <PointsPreview control={control} postId={post.id} />
    ) : (
      <PointsSummary title={t('privacy.noPoints')} caption={t('privacy.tooOldForPoints')} />
    );
  }

  const minutes = typedMinutesSchema.safeParse(typedMinutes).data ?? post.minutes;
  const difference = calculateCreditDifference(post, { minutes, audience });
  if (difference === 0) return null;

  const before = post.pointsAwarded;
  return (
    <PointsSummary
      title={t(difference > 0 ? 'units.pointsEarned' : 'composer.pointsLost', {
        count: Math.abs(difference),
      })}
      caption={
        audience === post.audience
          ? t('composer.pointsChange', { before, after: before + difference })
          : t(audience === 'private' ? 'privacy.reactionsHidden' : 'privacy.reactionsRestored')
      }
    />
  );
}
