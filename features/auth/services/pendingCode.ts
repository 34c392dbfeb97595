import { addMinutes } from 'date-fns/addMinutes';
import { subSeconds } from 'date-fns/subSeconds';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { ApiError } from '@/domain/api/errors';
import {
  CODE_LIFETIME_MINUTES,
  RESEND_INTERVAL_SECONDS,
  type CodeRequest,
} from '@/domain/auth/emailCode';
import { instantSchema } from '@/domain/documents';
import { reportError } from '@/shared/errors/reportError';
import { getAppLanguage } from '@/shared/i18n/i18n';
import type { DeviceStorage } from '@/shared/storage/deviceStorage';
import { getNow } from '@/shared/time/clock';

/** An address that awaits its code. It is saved, since the system may end the app meanwhile. */
const pendingCodeSchema = z.object({
  email: z.string(),
  sentAt: instantSchema,
  /** Lets this device submit the code again, until it has a session. */
  requestId: z.string().default(() => randomUUID()),
});
export type PendingCode = z.infer<typeof pendingCodeSchema>;

const PENDING_CODE = { name: 'pending-code', version: 1, schema: pendingCodeSchema };

/** What differs between a code for signing in and one for linking. */
export interface CodeChannel {
  storage: DeviceStorage;
  requestCode: (request: CodeRequest) => Promise<unknown>;
}

export async function sendCode(
  { storage, requestCode }: CodeChannel,
  email: string,
): Promise<PendingCode> {
  let ageSeconds = 0;
  try {
    await requestCode({ email, language: getAppLanguage() });
  } catch (error) {
    // After a lost response, or a return to the address step, the previous code is still valid.
    if (!(error instanceof ApiError && error.code === 'code-already-sent')) throw error;
    ageSeconds = RESEND_INTERVAL_SECONDS - Number(error.values.seconds);
  }
  const pendingCode = {
    email,
    requestId: randomUUID(),
    sentAt: subSeconds(getNow(), ageSeconds),
  };
  storage.writeInBackground(PENDING_CODE, pendingCode);
  return pendingCode;
}

/** Resolves to `null`, and removes the address, once the code has expired. */
export async function loadPendingCode(storage: DeviceStorage): Promise<PendingCode | null> {
  const pendingCode = await storage.read(PENDING_CODE);
  if (!pendingCode || addMinutes(pendingCode.sentAt, CODE_LIFETIME_MINUTES) > getNow())
    return pendingCode;
  await clearPendingCode(storage);
  return null;
}

export function clearPendingCode(storage: DeviceStorage): Promise<void> {
  return storage
    .remove(PENDING_CODE)
    .catch((error: unknown) => reportError(error, 'clearPendingCode'));
}
