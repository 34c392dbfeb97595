import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '@/shared/account/account';
import { useCurrentUser } from '@/shared/account/currentUser';
import { useServices } from '@/shared/services/appServices';
import { signOut, switchAccount } from './signOut';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const account = useAccount();
  const user = useCurrentUser();
  return useMutation({ mutationFn: () => signOut(services, account, user) });
}

export function useSwitchAccount(target: {
  email: string;
  customToken: string;
}): UseMutationResult<void, Error, void> {
  const services = useServices();
  const account = useAccount();
  const user = useCurrentUser();
  return useMutation({ mutationFn: () => switchAccount(services, account, user, target) });
}
