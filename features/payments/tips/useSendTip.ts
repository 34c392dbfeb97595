import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/shared/account/account';
import { showErrorToast, showToast } from '@/shared/components/ui/toastStore';
import { useServices } from '@/shared/services/appServices';
import { submitTip } from './submitTip';
import { getTipSheetStore, type TipTarget } from './tipSheetStore';

/** Sends an amount to `target`. If its sheet was closed meanwhile, a toast reports the result. */
export function useSendTip(
  target: TipTarget,
  recipientName: string,
): UseMutationResult<{ isReplay: boolean }, Error, number> {
  const { t } = useTranslation();
  const account = useAccount();
  const { secureStore } = useServices();

  function isSheetClosed(): boolean {
    const state = getTipSheetStore(account).getState();
    return !state.isOpen || state.target !== target;
  }

  return useMutation({
    mutationFn: (amount) => submitTip(account, secureStore, { ...target, amount }),
    onSuccess: (_result, amount) => {
      void notificationAsync(NotificationFeedbackType.Success);
      if (isSheetClosed()) showToast(t('tips.sent', { count: amount, name: recipientName }));
    },
    onError: (error) => {
      if (isSheetClosed()) showErrorToast(error);
    },
  });
}
