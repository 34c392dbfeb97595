import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '@/shared/account/account';
import { showErrorToast } from '@/shared/components/ui/toastStore';
import { reportError } from '@/shared/errors/reportError';
import type { PostFormApi } from '../form/postForm';
import { enqueuePost } from '../outbox/outboxActions';
import { getOutbox } from '../outbox/outboxStore';
import type { LocalContent } from '../outbox/queuedPost';
import { SAVED_DRAFT, saveDraft } from './draft';

/**
 * Saves the form as the draft on each change, if `isDraftOwner`. Returns the mutation that moves
 * the form's content into the outbox.
 */
export function useDraft(
  { getValues, subscribe }: PostFormApi,
  postId: string,
  isDraftOwner: boolean,
): UseMutationResult<void, Error, LocalContent> {
  const account = useAccount();
  const submission = useMutation({
    mutationFn: async (content: LocalContent) => {
      // A restored draft has an earlier `postId`, and cleanUpDraftData matches drafts by it.
      if (isDraftOwner) await saveDraft(account, { postId, values: getValues() });
      await enqueuePost(getOutbox(account), postId, content);
      if (!isDraftOwner) return;
      // The post is queued either way, and cleanUpDraftData removes the draft at the next start.
      await account.storage
        .remove(SAVED_DRAFT)
        .catch((error: unknown) => reportError(error, 'useDraft'));
    },
  });
  const isSubmitted = submission.isPending || submission.isSuccess;

  useEffect(() => {
    function saveValues(): void {
      saveDraft(account, { postId, values: getValues() }).catch(showErrorToast);
    }

    if (isSubmitted || !isDraftOwner) return undefined;
    return subscribe({ formState: { values: true }, callback: saveValues });
  }, [account, postId, getValues, subscribe, isSubmitted, isDraftOwner]);

  return submission;
}
