import { onlineManager } from '@tanstack/react-query';
import { z } from 'zod';
import type { Account } from '@/shared/account/account';
import { waitForChanges } from '@/shared/outcomes/submitChange';
import { getNow } from '@/shared/time/clock';
import { eventCache } from '../services/eventRepository';
import { buildEmptyEventForm, eventFormValuesSchema, type EventFormValues } from './eventForm';

const draftSchema = z.object({
  values: eventFormValuesSchema,
  /** The id with which these values were submitted. The app can be killed before the response. */
  submittedId: z.string().nullable(),
});

export type EventDraft = z.infer<typeof draftSchema>;

const recoverySchema = z.object({
  values: z.record(z.string(), z.unknown()).transform(recoverValues),
  submittedId: z.uuid().nullable().catch(null),
});

export const SAVED_EVENT_DRAFT = {
  name: 'eventDraft',
  version: 1,
  schema: draftSchema,
  recoverySchema,
};

/** Gives each missing or unreadable field the value that it has in an empty form. */
function recoverValues(values: Record<string, unknown>): EventFormValues {
  const { shape } = eventFormValuesSchema.extend({ date: z.iso.date(), time: z.iso.time() });
  const readableEntries = Object.entries(shape)
    .filter(([name, schema]) => schema.safeParse(values[name]).success)
    .map(([name]) => [name, values[name]] as const);
  return { ...buildEmptyEventForm(getNow()), ...Object.fromEntries(readableEntries) };
}

/** Resolves to `null` without a draft, or if the draft has been published. */
export async function loadEventDraft(account: Account): Promise<EventDraft | null> {
  const draft = await account.storage.read(SAVED_EVENT_DRAFT);
  if (!draft?.submittedId || !onlineManager.isOnline()) return draft;
  await waitForChanges(account);
  const [event] = await eventCache.refetchValues(account, [draft.submittedId]);
  return event ? null : draft;
}

/** Keeps a draft that the member has typed since submitting `eventId`, whose response can be late. */
export async function removePublishedDraft({ storage }: Account, eventId: string): Promise<void> {
  const draft = await storage.read(SAVED_EVENT_DRAFT);
  if (draft?.submittedId === eventId) await storage.remove(SAVED_EVENT_DRAFT);
}

export async function listEventDraftFiles({ storage }: Account): Promise<string[]> {
  const fileName = (await storage.read(SAVED_EVENT_DRAFT))?.values.cover?.fileName;
  return fileName ? [fileName] : [];
}
