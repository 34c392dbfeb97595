import { listRoutines, type Routine } from '@/domain/habits/routines';
import { useSettings } from '@/features/users/hooks/useSettings';
import type { LiveResult } from '@/shared/query/useLiveQuery';

/** Returns the account's routines in the user's order. */
export function useRoutines(): LiveResult<Routine[]> {
  const { data: settings, error, retry } = useSettings();
  return { data: settings && listRoutines(settings.routines), error, retry };
}
