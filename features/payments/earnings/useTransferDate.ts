import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getJstDate } from '@/domain/time/calendar';
import { useAccount } from '@/shared/account/account';
import { useNow } from '@/shared/time/useNow';
import { fetchTransferDate } from '../wallet/walletRepository';

/** Returns the date on which a payout requested today is transferred, which is a server setting. */
export function useTransferDate(isEnabled: boolean): UseQueryResult<string> {
  const account = useAccount();

  return useQuery({
    queryKey: ['transferDate', getJstDate(useNow())],
    queryFn: () => fetchTransferDate(account),
    enabled: isEnabled,
  });
}
