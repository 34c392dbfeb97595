import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '@/shared/account/account';
import { showErrorToast } from '@/shared/components/ui/toastStore';
import { markAllNotificationsRead } from '../services/notificationRepository';

export function useMarkAllRead(): UseMutationResult<void, unknown, void> {
  const account = useAccount();
  return useMutation({
    mutationFn: () => markAllNotificationsRead(account),
    onError: showErrorToast,
  });
}
