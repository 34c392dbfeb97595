import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { sendTipContract } from '@/domain/money/tip';
import { useAccount } from '@/shared/account/account';
import { showErrorToast, showToast } from '@/shared/components/ui/toastStore';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { submitChange } from '@/shared/outcomes/submitChange';
import { useServices } from '@/shared/services/appServices';
import { buildIdempotencyKey } from './idempotencyKey';
import { getTipSheetStore, type TipTarget } from './tipSheetStore';

export interface TipIntent {
  amount: number;
  /** One per intended tip, so that confirming it twice sends it once. */
  nonce: string;
}

/** Sends a tip to `target`. If its sheet was closed meanwhile, a toast reports the result. */
export function useSendTip(
  target: TipTarget,
  recipientName: string,
): UseMutationResult<unknown, Error, TipIntent> {
  const { t } = useTranslation();
  const account = useAccount();
  const { secureStore } = useServices();

  function isSheetClosed(): boolean {
    const state = getTipSheetStore(account).getState();
    return !state.isOpen || state.target !== target;
  }

  function describeTip(amount: number): string {
    return t('tips.sent', { count: amount, name: recipientName });
  }

  return useMutation({
    // Two simultaneous first tips would each create a device secret.
    scope: { id: 'sendTip' },
    mutationFn: async ({ amount, nonce }) => {
      const id = await buildIdempotencyKey(secureStore, nonce);
      return submitChange(account, sendTipContract, { ...target, id, amount }, describeTip(amount));
    },
    onSuccess: (_result, { amount }) => {
      void notificationAsync(NotificationFeedbackType.Success);
      if (isSheetClosed()) showToast(describeTip(amount));
    },
    onError: (error) => {
      if (isSheetClosed()) showErrorToast(error);
    },
  });
}
