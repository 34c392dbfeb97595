import { createStore } from 'zustand';
import type { Comment } from '@/domain/comments/comment';
import { defineAccountValue, type Account } from '@/shared/account/account';

export interface CommentDraft {
  text: string;
  replyTarget: Comment | null;
}

export const EMPTY_COMMENT_DRAFT: CommentDraft = { text: '', replyTarget: null };

/** What the comment field holds, by post id. It outlives the screen, so going back loses no text. */
export const getCommentDraftStore = defineAccountValue(() =>
  createStore<Record<string, CommentDraft>>(() => ({})),
);

export function updateCommentDraft(
  account: Account,
  postId: string,
  changes: Partial<CommentDraft>,
): void {
  getCommentDraftStore(account).setState((drafts) => ({
    [postId]: { ...EMPTY_COMMENT_DRAFT, ...drafts[postId], ...changes },
  }));
}
