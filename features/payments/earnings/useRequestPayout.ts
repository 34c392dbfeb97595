import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { requestPayoutContract } from '@/domain/money/payout';
import { useAccount } from '@/shared/account/account';
import { callFunction } from '@/shared/firebase/callFunction';

export function useRequestPayout(
  request: { id: string; points: number },
  callbacks: Pick<UseMutationOptions<{ yenAmount: number }>, 'onSuccess' | 'onError'>,
): UseMutationResult<{ yenAmount: number }, Error, void> {
  const { firebase } = useAccount();
  return useMutation({
    ...callbacks,
    mutationFn: () => callFunction(firebase, requestPayoutContract, request),
  });
}
