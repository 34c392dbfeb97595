import { useStore } from 'zustand';
import { useAccount } from '@/shared/account/account';
import { getPendingCommentStore, type PendingComment } from '../services/pendingComments';

export function usePendingComment(commentId: string): PendingComment | undefined {
  return useStore(getPendingCommentStore(useAccount()), ({ entries }) =>
    entries.find(({ comment }) => comment.id === commentId),
  );
}
