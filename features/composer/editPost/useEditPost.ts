import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { buildEditedPost, hasSameContent } from '@/domain/posts/editing';
import type { Post } from '@/domain/posts/post';
import { editPostContract } from '@/domain/posts/postInput';
import { reconcilePostPoints } from '@/domain/posts/reconciliation';
import { postCache } from '@/features/posts/services/postRepository';
import { useAccount } from '@/shared/account/account';
import { i18n } from '@/shared/i18n/i18n';
import { confirmOutcomeBriefly } from '@/shared/outcomes/confirmOutcome';
import { submitChange } from '@/shared/outcomes/submitChange';
import { useServices } from '@/shared/services/appServices';
import { createPhotoUploader, type LocalPhoto } from '@/shared/services/mediaStore/photoUploader';
import { getNow } from '@/shared/time/clock';
import { convertToPostContent, type LocalContent } from '../outbox/queuedPost';

/** `onPhotoUploaded` receives the photos after each upload, so that a retry can skip those. */
export function useEditPost(
  post: Post,
  onPhotoUploaded: (photos: LocalPhoto[]) => void,
): UseMutationResult<void, Error, LocalContent> {
  const account = useAccount();
  const { fileStore, mediaStore } = useServices();
  const [uploader] = useState(() =>
    createPhotoUploader((fileName) =>
      confirmOutcomeBriefly(() => mediaStore.upload(fileStore.resolveUri(fileName))),
    ),
  );

  return useMutation({
    mutationFn: async ({ photos, ...fields }) => {
      for (const photo of photos) {
        const url = await uploader.ensureUploaded(photo);
        photos = photos.map((other) => (other === photo ? { ...photo, url } : other));
        onPhotoUploaded(photos);
      }
      const content = convertToPostContent({ ...fields, photos });
      await submitChange(
        account,
        editPostContract,
        { ...content, postId: post.id },
        i18n.t('composer.saved'),
      );

      // A listener may have delivered the edited post before the response.
      const cachedPost = postCache.getValue(account, post.id);
      if (cachedPost?.revision === post.revision && !hasSameContent(cachedPost, content)) {
        const editedPost = buildEditedPost(cachedPost, content, getNow());
        postCache.setValue(account, post.id, reconcilePostPoints(editedPost));
      }
      if (content.audience === 'private') void mediaStore.saveCopies(content.photoUrls);
      void mediaStore.removeCopies(
        post.photoUrls.filter((url) => !content.photoUrls.includes(url)),
      );
    },
  });
}
