import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createProfileContract, type ProfileInput } from '@/domain/users/profile';
import { callFunction } from '@/shared/firebase/callFunction';
import { useServices } from '@/shared/services/appServices';

export function useCreateProfile(): UseMutationResult<null, Error, ProfileInput> {
  const { firebase } = useServices();
  return useMutation({
    mutationFn: (input) => callFunction(firebase, createProfileContract, input),
  });
}
