import { z } from 'zod';
import { defineCollection, instantSchema } from '../documents';

const logEntrySchema = z.object({
  caseId: z.string(),
  reportIds: z.array(z.string()),
  ownerId: z.string(),
  moderatorId: z.string(),
  action: z.enum(['dismiss', 'hide', 'suspend', 'undo']),
  createdAt: instantSchema,
  /** Set when a suspended owner deletes their account. */
  expiresAt: instantSchema.optional(),
});

export const MODERATION_LOG = defineCollection('moderationLog', logEntrySchema);
