import { z } from 'zod';
import { buildSingleLineTextSchema } from '@/domain/text/userText';
import type { StorageEntry } from '@/shared/storage/deviceStorage';

export const MAX_IDENTITY_LENGTH = 60;

const fieldSchema = buildSingleLineTextSchema({
  minLength: 0,
  maxLength: MAX_IDENTITY_LENGTH,
  tooLong: 'reportIdentityTooLong',
});

export const reportIdentityFormSchema = z.object({
  fullName: fieldSchema,
  affiliation: fieldSchema,
});
export type ReportIdentity = z.infer<typeof reportIdentityFormSchema>;

export const EMPTY_IDENTITY: ReportIdentity = { fullName: '', affiliation: '' };

/** The member's real name and school or employer. No request ever carries them. */
export const SAVED_IDENTITY: StorageEntry<ReportIdentity> = {
  name: 'reportIdentity',
  version: 1,
  schema: z.object({ fullName: z.string(), affiliation: z.string() }),
};
