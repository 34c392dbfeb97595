import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { deletePostContract } from '@/domain/posts/deletion';
import { postCache } from '@/features/posts/services/postRepository';
import { useAccount } from '@/shared/account/account';
import { i18n } from '@/shared/i18n/i18n';
import { submitChange } from '@/shared/outcomes/submitChange';

export function useDeletePost(postId: string): UseMutationResult<null, Error, void> {
  const account = useAccount();
  return useMutation({
    mutationFn: () =>
      submitChange(account, deletePostContract, { postId }, i18n.t('posts.deleted')),
    onSuccess: () => postCache.setValue(account, postId, null),
  });
}
