import { useStore } from 'zustand';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useAccount } from '@/shared/account/account';
import {
  EMPTY_COMMENT_DRAFT,
  getCommentDraftStore,
  type CommentDraft,
} from '../services/commentDrafts';

/** Returns the draft for `postId`. A block removes its `replyTarget` and keeps its `text`. */
export function useCommentDraft(postId: string): CommentDraft {
  const blockedUserIds = useBlockedUserIds();
  const draft = useStore(
    getCommentDraftStore(useAccount()),
    (drafts) => drafts[postId] ?? EMPTY_COMMENT_DRAFT,
  );
  const isTargetBlocked = draft.replyTarget && blockedUserIds.has(draft.replyTarget.authorId);
  return isTargetBlocked ? { ...draft, replyTarget: null } : draft;
}
