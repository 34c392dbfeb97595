import { z } from 'zod';
import { defineCollection, instantSchema } from '../documents';

/** One member's relation to one event. The host has one too. */
export const participationSchema = z.object({
  eventId: z.string(),
  userId: z.string(),
  hostId: z.string(),
  /** The document outlives `going`, so that `wrongCodes` and a removal persist. */
  status: z.enum(['going', 'not-going', 'removed']),
  /** A copy of the event's end, which splits My events into upcoming and past. */
  endsAt: instantSchema,
  joinedAt: instantSchema,
  checkIn: z.object({ method: z.enum(['code', 'host']), checkedInAt: instantSchema }).nullable(),
  /** Distinct, so that a repeated request uses one attempt. */
  wrongCodes: z.array(z.string()).default([]),
});
export type Participation = z.infer<typeof participationSchema>;

export const PARTICIPATIONS = defineCollection('participations', participationSchema);

/** Also the id of the member's confirmation. */
export function getParticipationId(eventId: string, userId: string): string {
  return `${userId}_${eventId}`;
}
