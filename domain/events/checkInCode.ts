import { z } from 'zod';
import { codeSchema } from '../auth/emailCode';
import { defineCollection } from '../documents';

export const MAX_WRONG_CODE_COUNT = 5;

export const checkInCodeSchema = z.object({ hostId: z.string(), code: z.string() });
export type CheckInCode = z.infer<typeof checkInCodeSchema>;

/** The document id is the event's. Only the host reads it. */
export const CHECK_IN_CODES = defineCollection('checkInCodes', checkInCodeSchema);

/** Returns the content of the check-in QR code: an app link, so that any camera app opens it. */
export function buildCheckInLink(eventId: string, code: string): string {
  return `ichizen://event/${eventId}?code=${code}`;
}

/** Returns the code in a scanned `link`, or `null` if it is not a check-in link of `eventId`. */
export function parseCheckInLink(link: string, eventId: string): string | null {
  const prefix = buildCheckInLink(eventId, '');
  if (!link.startsWith(prefix)) return null;
  return codeSchema.safeParse(link.slice(prefix.length)).data ?? null;
}
