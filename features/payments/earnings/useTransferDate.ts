import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getTransferDateContract } from '@/domain/money/payout';
import { getJstDate } from '@/domain/time/calendar';
import { useAccount } from '@/shared/account/account';
import { callFunction } from '@/shared/firebase/callFunction';
import { useNow } from '@/shared/time/useNow';

/** Returns the date on which a payout requested today is transferred, which is a server setting. */
export function useTransferDate(isEnabled: boolean): UseQueryResult<string> {
  const { firebase } = useAccount();

  return useQuery({
    queryKey: ['transferDate', getJstDate(useNow())],
    queryFn: async () => (await callFunction(firebase, getTransferDateContract, null)).transferDate,
    enabled: isEnabled,
  });
}
