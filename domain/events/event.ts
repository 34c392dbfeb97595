import { z } from 'zod';
import { defineCollection, instantSchema } from '../documents';
import { visibilitySchema } from '../moderation/visibilitySchema';
import { placeSchema } from '../places/place';
import { categorySchema } from '../posts/categories';

const eventResultSchema = z.object({
  /** The real duration. */
  minutes: z.int(),
  /** Checked-in members, the host included. */
  checkedInCount: z.int(),
  /** People without the app. */
  guestCount: z.int(),
  quantity: z.object({ amount: z.int(), unit: z.string() }).nullable(),
  /** A correction does not change it. */
  finishedAt: instantSchema,
});
export type EventResult = z.infer<typeof eventResultSchema>;

export const eventSchema = z.object({
  id: z.string(),
  hostId: z.string(),
  title: z.string(),
  category: categorySchema,
  description: z.string(),
  /** `label` is the meeting point. */
  place: placeSchema.extend({ label: z.string(), landmark: placeSchema.shape.landmark.unwrap() }),
  areaCodes: z.array(z.string()),
  startsAt: instantSchema,
  /** The JST date of `startsAt`. */
  date: z.string(),
  /** The planned duration. */
  minutes: z.int(),
  capacity: z.int().nullable(),
  groupName: z.string().nullable(),
  coverUrl: z.string().nullable(),
  /** Excludes the host, who does not count toward `capacity`. */
  participantCount: z.int(),
  /** The latest announcement. */
  announcement: z.string().nullable(),
  state: z.enum(['scheduled', 'cancelled', 'finished']),
  /** Present exactly when `state` is `finished`. */
  result: eventResultSchema.nullable(),
  ...visibilitySchema.shape,
  createdAt: instantSchema,
});
/** Not `Event`, which is a global type. */
export type GroupEvent = z.infer<typeof eventSchema>;

export const EVENTS = defineCollection('events', eventSchema);

/** Returns 延べ人数 and 延べ時間. */
export function calculateEventTotals(
  result: Pick<EventResult, 'minutes' | 'checkedInCount' | 'guestCount'>,
): {
  peopleCount: number;
  totalMinutes: number;
} {
  const peopleCount = result.checkedInCount + result.guestCount;
  return { peopleCount, totalMinutes: peopleCount * result.minutes };
}

/** Returns `null` without a capacity. Walk-ins can exceed the capacity, which leaves 0. */
export function countFreePlaces({ capacity, participantCount }: GroupEvent): number | null {
  return capacity === null ? null : Math.max(0, capacity - participantCount);
}
