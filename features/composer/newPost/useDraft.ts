import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '@/shared/account/account';
import { showToast } from '@/shared/components/ui/toastStore';
import { i18n } from '@/shared/i18n/i18n';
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
      await saveLastActivity(account, content);
      await enqueuePost(getOutbox(account), postId, content);
      await account.storage.remove(SAVED_DRAFT);
    },
  });
  const isSubmitted = submission.isPending || submission.isSuccess;

  useEffect(() => {
    function saveValues(): void {
      saveDraft(account, { postId, values: getValues() }).catch(() =>
        showToast(i18n.t('composer.storageFailed'), 'error'),
      );
    }

    if (isSubmitted) return undefined;
    saveValues();
    return subscribe({ formState: { values: true }, callback: saveValues });
  }, [account, postId, getValues, subscribe, isSubmitted]);

  return submission;
}
