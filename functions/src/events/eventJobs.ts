import { defineCollection, instantSchema } from '@/domain/documents';
import { isUserHidden } from '@/domain/moderation/visibility';
import type { User } from '@/domain/users/user';
import { addDays } from 'date-fns/addDays';
import { z } from 'zod';
import { getCollection, type Writer } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

// A finished job stays this long, because its id is an idempotency key.
const RETENTION_DAYS = 30;

const changeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['changed', 'cancelled', 'reminder']) }),
  z.object({ kind: z.literal('announcement'), text: z.string() }),
  z.object({ kind: z.enum(['finished', 'visibility']), hostName: z.string() }),
]);

/** Delivers one change of an event to each participant. */
const eventJobSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  change: changeSchema,
  /** The cursor: participants are processed in the order of their user ids. */
  lastUserId: z.string(),
  isDone: z.boolean(),
  createdAt: instantSchema,
  expiresAt: instantSchema,
});
export type EventJob = z.infer<typeof eventJobSchema>;

export const EVENT_JOBS = defineCollection('eventJobs', eventJobSchema);

/** Adds a job in the same commit as its change. `id` defaults to a random one. */
export function addEventJob(
  services: ServerServices,
  writer: Writer,
  job: Pick<EventJob, 'eventId' | 'change'> & { id?: string },
): void {
  const jobs = getCollection(services, EVENT_JOBS);
  const id = job.id ?? jobs.doc().id;
  const createdAt = services.getNow();
  const expiresAt = addDays(createdAt, RETENTION_DAYS);
  writer.create(jobs.doc(id), { ...job, id, lastUserId: '', isDone: false, createdAt, expiresAt });
}

/** Adds the job that hides or restores the copies of an event's text and of its host's name. */
export function addVisibilityJob(
  services: ServerServices,
  writer: Writer,
  eventId: string,
  host: User,
): void {
  const change = { kind: 'visibility', hostName: getVisibleName(host) } as const;
  addEventJob(services, writer, { eventId, change });
}

export function getVisibleName(host: User): string {
  return isUserHidden(host) ? '' : host.displayName;
}
