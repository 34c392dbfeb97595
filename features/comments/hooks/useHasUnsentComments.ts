import { useStore } from 'zustand';
import { useAccount } from '@/shared/account/account';
import { getCommentDraftStore } from '../services/commentDrafts';
import { getPendingCommentStore } from '../services/pendingComments';

/** Returns whether any comment field holds text, or any submitted comment is unconfirmed. */
export function useHasUnsentComments(): boolean {
  const account = useAccount();
  const hasTypedText = useStore(getCommentDraftStore(account), (drafts) =>
    Object.values(drafts).some(({ text }) => text.trim() !== ''),
  );
  const hasUnconfirmedComment = useStore(getPendingCommentStore(account), ({ entries }) =>
    entries.some(({ state }) => state !== 'sent'),
  );
  return hasTypedText || hasUnconfirmedComment;
}
