import { useMutation, useQuery } from '@tanstack/react-query';
import { pushKeys } from '@/features/notifications/push/queryKeys';
import { useAccount } from '@/shared/account/account';
import { showErrorToast } from '@/shared/components/ui/toastStore';
import { useServices } from '@/shared/services/appServices';
import type { PushPermission } from '@/shared/services/push/pushService';

interface ReminderPermission {
  permission: PushPermission | undefined;
  isRequesting: boolean;
  /** Shows the system's dialog. */
  requestPermission: () => void;
}

/** Reads the permission again on each return to the app, since the system settings can change it. */
export function useReminderPermission(): ReminderPermission {
  const { reminders } = useServices();
  const { queryClient } = useAccount();
  const { data: permission } = useQuery({
    queryKey: [...pushKeys.permission, 'reminders'],
    queryFn: () => reminders.getPermission(),
    staleTime: 0,
  });
  const request = useMutation({
    mutationFn: () => reminders.requestPermission(),
    // The system has one permission for reminders and push.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: pushKeys.permission }),
    onError: showErrorToast,
  });
  return { permission, isRequesting: request.isPending, requestPermission: request.mutate };
}
