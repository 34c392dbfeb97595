import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { z } from 'zod';
import { instantSchema } from '@/domain/documents';
import { signInStorage } from '@/features/auth/services/deviceData';

const LIFETIME_MINUTES = 60;

/** It is saved, because the system may end the app while the member reads the code's e-mail. */
const DEFERRED_LINK = {
  name: 'deferred-link',
  version: 1,
  schema: z.object({ href: z.string(), savedAt: instantSchema }).nullable(),
};

export function saveDeferredLink(href: string): void {
  signInStorage.writeInBackground(DEFERRED_LINK, { href, savedAt: new Date() });
}

export function clearDeferredLink(): void {
  signInStorage.writeInBackground(DEFERRED_LINK, null);
}

export async function readDeferredLink(): Promise<string | null> {
  const link = await signInStorage.read(DEFERRED_LINK);
  return link && differenceInMinutes(new Date(), link.savedAt) < LIFETIME_MINUTES
    ? link.href
    : null;
}
