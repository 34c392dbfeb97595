import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { listRoutines, type Routine, type RoutineContent } from '@/domain/habits/routines';
import { useSettings } from '@/features/users/hooks/useSettings';
import { useAccount } from '@/shared/account/account';
import { showErrorToast } from '@/shared/components/ui/toastStore';
import type { LiveResult } from '@/shared/query/useLiveQuery';
import { moveRoutine, removeRoutine, saveRoutine } from './routineRepository';

/** Returns the account's routines in the user's order. */
export function useRoutines(): LiveResult<Routine[]> {
  const { data: settings, error, retry } = useSettings();
  return { data: settings && listRoutines(settings.routines), error, retry };
}

export function useSaveRoutine(
  routine: Pick<Routine, 'id' | 'sortIndex' | 'lastPostedDate'>,
): UseMutationResult<void, Error, RoutineContent> {
  const account = useAccount();
  return useMutation({ mutationFn: (content) => saveRoutine(account, { ...routine, ...content }) });
}

export function useRemoveRoutine(id: string): UseMutationResult<void, Error, void> {
  const account = useAccount();
  return useMutation({ mutationFn: () => removeRoutine(account, id) });
}

/** A failed move is reported in a toast. */
export function useMoveRoutine(routines: Routine[]): (fromIndex: number, toIndex: number) => void {
  const account = useAccount();
  return (fromIndex, toIndex) =>
    void moveRoutine(account, routines, fromIndex, toIndex).catch(showErrorToast);
}
