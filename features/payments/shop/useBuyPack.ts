import { useMutation } from '@tanstack/react-query';
import { ApiError } from '@/domain/api/errors';
import { useAccount } from '@/shared/account/account';
import { showToast } from '@/shared/components/ui/toastStore';
import { translateError } from '@/shared/i18n/errorMessages';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { Billing } from '@/shared/services/billing/billing';
import { buyPack } from './purchaseFlow';
import { shopKeys } from './queryKeys';

interface PackPurchase {
  /** The product that is being bought, if any. */
  busyProductId: string | null;
  startPurchase: (productId: string) => void;
}

/** Buys the pack with a given product id, and reports the outcome in a toast. */
export function useBuyPack(billing: Billing): PackPurchase {
  const { t } = useTranslation();
  const { firebase, queryClient } = useAccount();

  const { mutate, isPending, variables } = useMutation({
    mutationKey: shopKeys.purchase,
    mutationFn: (productId: string) => buyPack(firebase, billing, productId),
    onSuccess: ({ status, creditedPoints }) =>
      showToast(
        t(`shop.outcomes.${status}`, { count: creditedPoints }),
        status === 'credited' ? 'success' : 'info',
      ),
    onError: (error) =>
      showToast(error instanceof ApiError ? translateError(error) : t('shop.failed'), 'error'),
    // It stays pending until the recovery has listed what is unfinished.
    onSettled: () => queryClient.invalidateQueries({ queryKey: shopKeys.recovery }),
  });

  function startPurchase(productId: string): void {
    // A second tap can precede the render that disables the packs.
    if (queryClient.isMutating({ mutationKey: shopKeys.purchase }) === 0) mutate(productId);
  }

  return { busyProductId: isPending ? variables : null, startPurchase };
}
