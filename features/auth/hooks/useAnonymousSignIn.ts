import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { signInAnonymously } from 'firebase/auth';
import { assertOnline } from '@/shared/network/connectivity';
import { useServices } from '@/shared/services/appServices';
import { signInStorage } from '../services/deviceData';
import { clearPendingCode } from '../services/pendingCode';

export function useAnonymousSignIn(): UseMutationResult<void, Error, void> {
  const { firebase } = useServices();
  return useMutation({
    mutationFn: async () => {
      assertOnline();
      await signInAnonymously(firebase.auth);
      await clearPendingCode(signInStorage);
    },
  });
}
