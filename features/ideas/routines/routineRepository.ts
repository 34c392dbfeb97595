import { deleteField } from 'firebase/firestore';
import { reorderRoutines, routineContentSchema, type Routine } from '@/domain/habits/routines';
import { saveSettings } from '@/features/users/services/settingsRepository';
import type { Account } from '@/shared/account/account';

// Each write merges only its own fields, so that it keeps another device's changes.

export function saveRoutine(account: Account, routine: Routine): Promise<void> {
  const { id, sortIndex, lastPostedDate } = routine;
  const content = routineContentSchema.parse(routine);
  return saveSettings(account, { routines: { [id]: { ...content, sortIndex, lastPostedDate } } });
}

export function removeRoutine(account: Account, id: string): Promise<void> {
  return saveSettings(account, { routines: { [id]: deleteField() } });
}

export function moveRoutine(
  account: Account,
  routines: Routine[],
  fromIndex: number,
  toIndex: number,
): Promise<void> {
  return saveSettings(account, { routines: reorderRoutines(routines, fromIndex, toIndex) });
}

export function saveLastPostedDate(
  account: Account,
  id: string,
  lastPostedDate: string,
): Promise<void> {
  return saveSettings(account, { routines: { [id]: { lastPostedDate } } });
}
