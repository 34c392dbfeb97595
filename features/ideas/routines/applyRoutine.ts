import { routineContentSchema, type Routine } from '@/domain/habits/routines';
import type { PostFormValues } from '@/features/composer/form/postForm';

/** Returns `values` with the routine's fields. The photos and the date stay. */
export function applyRoutine(values: PostFormValues, routine: Routine): PostFormValues {
  return { ...values, ...routineContentSchema.parse(routine), minutes: String(routine.minutes) };
}
