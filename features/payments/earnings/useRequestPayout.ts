import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isPayoutPending, requestPayoutContract, type Payout } from '@/domain/money/payout';
import { useAccount } from '@/shared/account/account';
import { showToast } from '@/shared/components/ui/toastStore';
import { i18n } from '@/shared/i18n/i18n';
import { submitChange } from '@/shared/outcomes/submitChange';

/** Reports the payout's status in a toast, and again once `latestPayout` shows how it ended. */
export function useRequestPayout(
  request: Pick<Payout, 'id' | 'points'>,
  latestPayout: Payout | null,
): UseMutationResult<Pick<Payout, 'status' | 'yenAmount'>, Error, void> {
  const account = useAccount();
  const mutation = useMutation({
    mutationFn: () =>
      submitChange(account, requestPayoutContract, request, i18n.t('earnings.requestArrived')),
  });
  const isFinished = latestPayout?.id === request.id && !isPayoutPending(latestPayout);
  const { status, yenAmount } = (mutation.data && isFinished ? latestPayout : mutation.data) ?? {};

  useEffect(() => {
    if (!status) return;
    const message = i18n.t(`earnings.payoutTitles.${status}`, { yen: yenAmount });
    showToast(message, status === 'failed' ? 'error' : 'success');
  }, [status, yenAmount]);

  return mutation;
}
