import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/shared/services/appServices';
import type { PushPermission } from '@/shared/services/push/pushService';
import { pushKeys } from './queryKeys';

/** Reads the permission again on each return to the app, since the system settings can change it. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useServices();
  return useQuery({
    queryKey: pushKeys.permission,
    queryFn: () => push.getPermission(),
    staleTime: 0,
  }).data;
}
