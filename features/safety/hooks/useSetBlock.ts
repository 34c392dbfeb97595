import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { buildBlock } from '@/domain/safety/block';
import { useAccount } from '@/shared/account/account';
import { showErrorToast, showToast } from '@/shared/components/ui/toastStore';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { writeBlock } from '../services/blockRepository';

interface BlockChange {
  userId: string;
  isBlocked: boolean;
}

/** Blocks or unblocks a user, and reports the outcome in a toast. */
export function useSetBlock(): UseMutationResult<void, Error, BlockChange> {
  const { t } = useTranslation();
  const account = useAccount();
  return useMutation({
    mutationFn: ({ userId, isBlocked }) =>
      writeBlock(account, buildBlock(account.uid, userId), isBlocked),
    onSuccess: (_, { isBlocked }) =>
      showToast(t(isBlocked ? 'safety.blocked' : 'safety.unblocked')),
    onError: (error) => showErrorToast(error),
  });
}
