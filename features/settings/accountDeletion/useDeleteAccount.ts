import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '@/shared/account/account';
import { requestAccountDeletion } from './requestAccountDeletion';

/** The profile listener reports the deletion and signs out, on this device and on every other. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const account = useAccount();
  return useMutation({
    mutationFn: () => requestAccountDeletion(account, { isUnlinkedOnly: false }),
  });
}
