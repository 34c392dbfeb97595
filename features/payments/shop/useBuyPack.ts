import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/domain/api/errors';
import type { PurchaseOutcome } from '@/domain/money/purchase';
import { useAccount } from '@/shared/account/account';
import { showToast } from '@/shared/components/ui/toastStore';
import { translateError } from '@/shared/i18n/errorMessages';
import type { Billing } from '@/shared/services/billing/billing';
import { buyPack } from './purchaseFlow';
import { shopKeys } from './queryKeys';

/** Buys the pack with a given product id, and reports the outcome in a toast. */
export function useBuyPack(billing: Billing): UseMutationResult<PurchaseOutcome, Error, string> {
  const { t } = useTranslation();
  const { firebase, queryClient } = useAccount();

  return useMutation({
    mutationFn: (productId) => buyPack(firebase, billing, productId),
    onSuccess: ({ status, creditedPoints }) =>
      showToast(
        t(`shop.outcomes.${status}`, { count: creditedPoints }),
        status === 'credited' ? 'success' : 'info',
      ),
    onError: (error) =>
      showToast(error instanceof ApiError ? translateError(error) : t('shop.failed'), 'error'),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: shopKeys.recovery }),
  });
}
