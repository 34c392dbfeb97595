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
import { saveLastActivity } from './lastActivity';

/** Saves the form on each change. Returns the mutation that moves the draft into the outbox. */
export function useDraft(
  { getValues, subscribe }: PostFormApi,
  postId: string,
): UseMutationResult<void, Error, LocalContent> {
  const account = useAccount();
  const submission = useMutation({
    mutationFn: async (content: LocalContent) => {
      await enqueuePost(getOutbox(account), postId, content);
      saveLastActivity(account, content);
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

    if (isSubmitted) return undefined;
    saveValues();
    return subscribe({ formState: { values: true }, callback: saveValues });
  }, [account, postId, getValues, subscribe, isSubmitted]);

  return submission;
}
