import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { buildNewComment, createCommentContract, type Comment } from '@/domain/comments/comment';
import { defineAccountValue, type Account } from '@/shared/account/account';
import { callFunction } from '@/shared/firebase/callFunction';
import { confirmOutcome } from '@/shared/outcomes/confirmOutcome';
import { getNow } from '@/shared/time/clock';
import {
  EMPTY_COMMENT_DRAFT,
  getCommentDraftStore,
  updateCommentDraft,
  type CommentDraft,
} from './commentDrafts';

/** A submitted comment that no listener has delivered. A sent one is beyond the loaded pages. */
export interface PendingComment {
  comment: Comment;
  replyTarget: Comment | null;
  state: 'sending' | 'sent' | 'failed';
  error?: unknown;
}

export const getPendingCommentStore = defineAccountValue(() =>
  createStore<{ entries: PendingComment[] }>(() => ({ entries: [] })),
);

/** Moves `draft` into the thread immediately, starts sending it, and returns the comment's id. */
export function submitComment(account: Account, postId: string, draft: CommentDraft): string {
  const { text, replyTarget } = draft;
  const fields = { id: randomUUID(), postId, authorId: account.uid, text, createdAt: getNow() };
  const comment = buildNewComment(fields, replyTarget);
  const pending: PendingComment = { comment, replyTarget, state: 'sending' };

  getPendingCommentStore(account).setState(({ entries }) => ({ entries: [...entries, pending] }));
  updateCommentDraft(account, postId, EMPTY_COMMENT_DRAFT);
  void sendPendingComment(account, pending);
  return comment.id;
}

/** Never rejects: a failure is stored on the entry, and a retry reuses the comment's id. */
export async function sendPendingComment(
  account: Account,
  { comment, replyTarget }: PendingComment,
): Promise<void> {
  const { id, postId, text } = comment;
  const input = { id, postId, text, replyTargetId: replyTarget?.id ?? null };
  updatePendingComment(account, id, { state: 'sending' });
  try {
    const { sortKey } = await confirmOutcome(() =>
      callFunction(account.firebase, createCommentContract, input),
    );
    updatePendingComment(account, id, { state: 'sent', comment: { ...comment, sortKey } });
  } catch (error) {
    updatePendingComment(account, id, { state: 'failed', error });
  }
}

/** Moves a failed comment back into the comment field, before whatever was typed since. */
export function editPendingComment(
  account: Account,
  { comment, replyTarget }: PendingComment,
): void {
  const typedText = getCommentDraftStore(account).getState()[comment.postId]?.text;
  const text = typedText ? `${comment.text}\n${typedText}` : comment.text;
  updateCommentDraft(account, comment.postId, { text, replyTarget });
  removePendingComment(account, comment.id);
}

export function removePendingComment(account: Account, commentId: string): void {
  getPendingCommentStore(account).setState(({ entries }) => ({
    entries: entries.filter(({ comment }) => comment.id !== commentId),
  }));
}

/** No listener keeps a sent entry current, so it lasts only while its thread is open. */
export function removeSentComments(account: Account, postId: string): void {
  getPendingCommentStore(account).setState(({ entries }) => ({
    entries: entries.filter(({ comment, state }) => comment.postId !== postId || state !== 'sent'),
  }));
}

function updatePendingComment(
  account: Account,
  commentId: string,
  changes: Partial<PendingComment>,
): void {
  getPendingCommentStore(account).setState(({ entries }) => ({
    entries: entries.map((entry) =>
      entry.comment.id === commentId ? { ...entry, ...changes } : entry,
    ),
  }));
}
