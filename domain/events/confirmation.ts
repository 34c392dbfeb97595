import { z } from 'zod';
import { defineCollection } from '../documents';
import { placeSchema } from '../places/place';
import { categorySchema } from '../posts/categories';

/**
 * Time that a host has confirmed for a checked-in participant. Only the participant reads it. It
 * copies what a report needs, so that it outlives the event and the host's account.
 */
export const confirmationSchema = z.object({
  userId: z.string(),
  eventId: z.string(),
  /** Empty while the event is hidden. */
  eventTitle: z.string(),
  /** Empty while the host is hidden or suspended. */
  hostName: z.string(),
  groupName: z.string().nullable(),
  category: categorySchema,
  place: placeSchema,
  activityDate: z.string(),
  minutes: z.int(),
});
export type Confirmation = z.infer<typeof confirmationSchema>;

export const CONFIRMATIONS = defineCollection('confirmations', confirmationSchema);

/** What a post shows of its confirmation. */
export const confirmedMarkSchema = confirmationSchema.pick({ eventTitle: true, hostName: true });
type ConfirmedMark = z.infer<typeof confirmedMarkSchema>;

type Activity = Pick<Confirmation, 'activityDate' | 'category' | 'minutes'>;

/** A post is marked while it has the event's date and category, and at most the confirmed minutes. */
export function deriveConfirmedMark(
  post: Activity,
  confirmation: Confirmation | undefined,
): ConfirmedMark | null {
  if (!confirmation) return null;
  const { activityDate, category, minutes, eventTitle, hostName } = confirmation;
  const isCovered =
    post.activityDate === activityDate && post.category === category && post.minutes <= minutes;
  return isCovered ? { eventTitle, hostName } : null;
}
