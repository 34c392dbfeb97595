import { useEffect } from 'react';
import { ApiError } from '@/domain/api/errors';
import { useAccount, type Account } from '@/shared/account/account';
import { showErrorToast } from '@/shared/components/ui/toastStore';
import { getCommentDraftStore } from '../services/commentDrafts';
import { getPendingCommentStore } from '../services/pendingComments';
import { SAVED_COMMENTS, type UnsentComments } from '../services/savedComments';

/** Keeps the account's unsent comments on the device for as long as it is mounted. */
export function useCommentPersistence(): void {
  const account = useAccount();
  useEffect(() => persistUnsentComments(account), [account]);
}

/** Restores the typed and the unconfirmed comments, then saves each change. Returns a stop function. */
function persistUnsentComments(account: Account): () => void {
  let isStopped = false;
  let unsubscribeFunctions: (() => void)[] = [];

  function saveComments(): void {
    account.storage.write(SAVED_COMMENTS, getUnsentComments(account)).catch(showErrorToast);
  }

  // The storage reports a failed read, and backs up the value before the next write.
  void account.storage
    .read(SAVED_COMMENTS)
    .catch(() => null)
    .then((savedComments) => {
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
  const error = new ApiError('outcome-unknown', 'createComment was not confirmed before a restart');
  getCommentDraftStore(account).setState(drafts);
  getPendingCommentStore(account).setState({
    entries: submissions.map((submission) => ({ ...submission, state: 'failed', error })),
  });
}
