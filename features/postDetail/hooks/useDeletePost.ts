import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { deletePostContract } from '@/domain/posts/deletion';
import { postCache } from '@/features/posts/services/postRepository';
import { useAccount } from '@/shared/account/account';
import { callFunction } from '@/shared/firebase/callFunction';

export function useDeletePost(postId: string): UseMutationResult<null, Error, void> {
  const account = useAccount();
  return useMutation({
    mutationFn: () => callFunction(account.firebase, deletePostContract, { postId }),
    onSuccess: () => postCache.setValue(account, postId, null),
  });
}
