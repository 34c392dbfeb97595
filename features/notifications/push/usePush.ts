import { useQuery } from '@tanstack/react-query';
import { onIdTokenChanged } from 'firebase/auth';
import { useEffect } from 'react';
import { useAccount } from '@/shared/account/account';
import { useServices } from '@/shared/services/appServices';
import { openNotification } from '../services/openNotification';
import { pushKeys } from './queryKeys';
import { usePushPermission } from './usePushPermission';

/** Keeps this device registered once permission is granted, and opens each push that is tapped. */
export function usePush(): void {
  const { push } = useServices();
  const account = useAccount();

  // A query runs again on focus and reconnection, which covers a failure and a rotated token.
  useQuery({
    queryKey: pushKeys.registration,
    queryFn: async () => {
      await push.register(await push.getToken());
      return null;
    },
    enabled: usePushPermission() === 'granted',
  });

  // Linking an address revokes the session that registered the device, and starts another.
  useEffect(
    () =>
      onIdTokenChanged(account.firebase.auth, (authUser) => {
        if (authUser?.uid !== account.uid) return;
        void account.queryClient.invalidateQueries({ queryKey: pushKeys.registration });
      }),
    [account],
  );

  useEffect(
    () =>
      push.onReceive((payload) => {
        if (payload.userId === account.uid)
          openNotification(account, payload.notificationId, payload);
      }),
    [account, push],
  );
}
