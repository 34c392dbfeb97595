import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { deleteAccountContract } from '@/domain/users/deletion';
import { useAccount } from '@/shared/account/account';
import { showToast } from '@/shared/components/ui/toastStore';
import { callFunction } from '@/shared/firebase/callFunction';

/** The profile listener sees the deletion and signs out, on this device and on every other. */
export function useDeleteAccount(): UseMutationResult<null, Error, void> {
  const { t } = useTranslation();
  const { firebase } = useAccount();
  return useMutation({
    mutationFn: () => callFunction(firebase, deleteAccountContract, null),
    onSuccess: () => showToast(t('accountDeletion.done')),
  });
}
