import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { deleteCommentContract } from '@/domain/comments/comment';
import { useAccount } from '@/shared/account/account';
import { submitChange } from '@/shared/outcomes/submitChange';
import { removePendingComment } from '../services/pendingComments';

export function useDeleteComment(): UseMutationResult<null, Error, string> {
  const account = useAccount();
  return useMutation({
    mutationFn: (commentId) => submitChange(account, deleteCommentContract, { commentId }),
    onSuccess: (_, commentId) => removePendingComment(account, commentId),
  });
}
