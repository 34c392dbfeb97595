import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Post } from '@/domain/posts/post';
import { Banner } from '@/shared/components/ui/Banner';
import { InlineError } from '@/shared/components/ui/InlineError';
import { showToast } from '@/shared/components/ui/toastStore';
import { UnknownOutcomeNotice } from '@/shared/components/ui/UnknownOutcomeNotice';
import { convertToFormValues, usePostForm } from '../form/postForm';
import { PostForm } from '../form/PostForm';
import { UploadProgress } from '../outbox/UploadProgress';
import { EditorExit } from './EditorExit';
import { PointsDifference } from './PointsDifference';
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
