import { useStore } from 'zustand';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useAccount } from '@/shared/account/account';
import {
  EMPTY_COMMENT_DRAFT,
  getCommentDraftStore,
  type CommentDraft,
} from '../services/commentDrafts';
import { useLiveComment } from './useLiveComment';

/** Returns the draft for `postId`. It keeps its `text` when its `replyTarget` is removed or blocked. */
export function useCommentDraft(postId: string): CommentDraft & { isTargetRemoved: boolean } {
  const blockedUserIds = useBlockedUserIds();
  const draft = useStore(
    getCommentDraftStore(useAccount()),
    (drafts) => drafts[postId] ?? EMPTY_COMMENT_DRAFT,
  );
  const { text, replyTarget } = draft;
  const liveTarget = useLiveComment(replyTarget?.id ?? null);
  const isTargetRemoved =
    replyTarget !== null && (liveTarget === null || blockedUserIds.has(replyTarget.authorId));
  return { text, replyTarget: isTargetRemoved ? null : replyTarget, isTargetRemoved };
}
