import type { Comment } from '@/domain/comments/comment';
import { useAccount } from '@/shared/account/account';
import { useLiveQuery } from '@/shared/query/useLiveQuery';
import { buildCommentQuery } from '../services/commentRepository';

/** Returns `undefined` while loading, and `null` without a readable comment. */
export function useLiveComment(commentId: string | null): Comment | null | undefined {
  const { data: comment } = useLiveQuery(buildCommentQuery(useAccount(), commentId ?? ''), {
    isEnabled: commentId !== null,
  });
  return commentId === null || comment?.status === 'deleted' ? null : comment;
}
