import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/shared/account/account';
import { showToast } from '@/shared/components/ui/toastStore';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';
import type { Billing } from '@/shared/services/billing/billing';
import { hasUnconfirmedPurchase, recoverPurchases, type RecoveryResult } from './purchaseFlow';
import { shopKeys } from './queryKeys';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Recovers unfinished purchases on mount, on reconnection, on each return to the foreground, and
 * at growing intervals while one is unconfirmed.
 */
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
    refetchInterval: ({ state }) =>
      hasUnconfirmedPurchase(state.data) &&
      Math.min(FIRST_RETRY_DELAY_MS * state.dataUpdateCount, MAX_RETRY_DELAY_MS),
  });
}
