import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { deletePostContract } from '@/domain/posts/deletion';
import type { Post } from '@/domain/posts/post';
import { postCache } from '@/features/posts/services/postRepository';
import { useAccount } from '@/shared/account/account';
import { i18n } from '@/shared/i18n/i18n';
import { submitChange } from '@/shared/outcomes/submitChange';
import { useServices } from '@/shared/services/appServices';

export function useDeletePost({
  id: postId,
  photoUrls,
}: Post): UseMutationResult<null, Error, void> {
  const account = useAccount();
  const { mediaStore } = useServices();
  return useMutation({
    mutationFn: () =>
      submitChange(account, deletePostContract, { postId }, i18n.t('posts.deleted')),
    onSuccess: () => {
      postCache.setValue(account, postId, null);
      void mediaStore.removeCopies(photoUrls);
    },
  });
}
