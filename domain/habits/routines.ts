import { z } from 'zod';
import { placeSchema } from '../places/place';
import { audienceSchema } from '../posts/audience';
import { categorySchema } from '../posts/categories';

/** firestore.rules enforces the same limit. */
export const MAX_ROUTINE_COUNT = 5;

export const routineContentSchema = z.object({
  category: categorySchema,
  text: z.string(),
  minutes: z.int(),
  // The rules check only its keys, and the server must be able to parse any stored settings.
  place: placeSchema.nullable().catch(null),
  audience: audienceSchema,
});
export type RoutineContent = z.infer<typeof routineContentSchema>;

const savedRoutineSchema = routineContentSchema.extend({
  sortIndex: z.int(),
  /** The latest `activityDate` that it was published for, from any device. */
  lastPostedDate: z.string().nullable(),
});
export type SavedRoutine = z.infer<typeof savedRoutineSchema>;

/** Keyed by id, so that two devices can change different routines without a conflict. */
export const savedRoutinesSchema = z.record(z.string(), savedRoutineSchema);

export interface Routine extends SavedRoutine {
  id: string;
}

export function listRoutines(savedRoutines: Record<string, SavedRoutine>): Routine[] {
  return Object.entries(savedRoutines)
    .map(([id, routine]) => ({ ...routine, id }))
    .sort((first, second) => first.sortIndex - second.sortIndex || (first.id < second.id ? -1 : 1));
}

type Deed = Pick<RoutineContent, 'category' | 'text'>;

/** A post counts for a routine whatever its minutes, place and audience, and however it was made. */
export function isSameDeed(first: Deed, second: Deed): boolean {
  return first.category === second.category && first.text === second.text;
}

/** Returns every routine's new `sortIndex`, by id, after a move from `fromIndex` to `toIndex`. */
export function reorderRoutines(
  routines: Routine[],
  fromIndex: number,
  toIndex: number,
): Record<string, Pick<SavedRoutine, 'sortIndex'>> {
  const ids = routines.map(({ id }) => id);
  ids.splice(toIndex, 0, ...ids.splice(fromIndex, 1));
  return Object.fromEntries(ids.map((id, sortIndex) => [id, { sortIndex }]));
}

/** Returns the `sortIndex` that puts a new routine after the sorted `routines`. */
export function getNextSortIndex(routines: Routine[]): number {
  return (routines.at(-1)?.sortIndex ?? -1) + 1;
}
