import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/shared/account/account';
import { showToast } from '@/shared/components/ui/toastStore';
import { useServices } from '@/shared/services/appServices';
import type { Billing } from '@/shared/services/billing/billing';
import { recoverPurchases, type RecoveryResult } from './purchaseFlow';
import { shopKeys } from './queryKeys';

/** Recovers unfinished purchases on mount, on reconnection and on each return to the foreground. */
export function usePurchaseRecovery(): UseQueryResult<RecoveryResult> {
  const { t } = useTranslation();
  const account = useAccount();
  const { billing } = useServices();

  async function runRecovery(storeBilling: Billing): Promise<RecoveryResult> {
    const result = await recoverPurchases(account.firebase, storeBilling);
    if (result.creditedPoints > 0)
      showToast(t('shop.outcomes.credited', { count: result.creditedPoints }));
    return result;
  }

  return useQuery({
    queryKey: shopKeys.recovery,
    queryFn: billing ? () => runRecovery(billing) : skipToken,
    staleTime: 0,
  });
}
