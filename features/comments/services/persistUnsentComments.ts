import { z } from 'zod';
import { ApiError } from '@/domain/api/errors';
import { commentSchema } from '@/domain/comments/comment';
import type { Account } from '@/shared/account/account';
import { getCommentDraftStore } from './commentDrafts';
import { getPendingCommentStore } from './pendingComments';

const replyTargetSchema = commentSchema.nullable();

const unsentCommentsSchema = z.object({
  drafts: z.record(z.string(), z.object({ text: z.string(), replyTarget: replyTargetSchema })),
  submissions: z.array(z.object({ comment: commentSchema, replyTarget: replyTargetSchema })),
});
type UnsentComments = z.infer<typeof unsentCommentsSchema>;

const SAVED_COMMENTS = { name: 'unsentComments', version: 1, schema: unsentCommentsSchema };

/** Restores the typed and the unconfirmed comments, then saves each change. Returns a stop function. */
export function persistUnsentComments(account: Account): () => void {
  let isStopped = false;
  let unsubscribeFunctions: (() => void)[] = [];

  function saveComments(): void {
    void account.storage.write(SAVED_COMMENTS, getUnsentComments(account));
  }

  void account.storage.read(SAVED_COMMENTS).then((savedComments) => {
    if (isStopped) return;
    if (savedComments) restoreComments(account, savedComments);
    unsubscribeFunctions = [
      getCommentDraftStore(account).subscribe(saveComments),
      getPendingCommentStore(account).subscribe(saveComments),
    ];
  });

  return () => {
    isStopped = true;
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}

function getUnsentComments(account: Account): UnsentComments {
  const drafts = Object.entries(getCommentDraftStore(account).getState());
  const { entries } = getPendingCommentStore(account).getState();
  return {
    drafts: Object.fromEntries(drafts.filter(([, { text }]) => text !== '')),
    submissions: entries
      .filter(({ state }) => state !== 'sent')
      .map(({ comment, replyTarget }) => ({ comment, replyTarget })),
  };
}

/** A submission returns as failed. It keeps its id, so a retry cannot publish it twice. */
function restoreComments(account: Account, { drafts, submissions }: UnsentComments): void {
  const error = new ApiError('unreachable', 'createComment was not confirmed before a restart');
  getCommentDraftStore(account).setState(drafts);
  getPendingCommentStore(account).setState({
    entries: submissions.map((submission) => ({ ...submission, state: 'failed', error })),
  });
}
