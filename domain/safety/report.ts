import { z } from 'zod';
import { defineCollection, idSchema, instantSchema } from '../documents';
import { postSchema } from '../posts/post';
import { buildTextSchema } from '../text/userText';
import { userSchema } from '../users/user';

export const REPORT_REASONS = ['spam', 'abuse', 'fake', 'other'] as const;
export const MAX_REPORT_NOTE_LENGTH = 300;

const reportReasonSchema = z.enum(REPORT_REASONS, 'reportReasonRequired');

export const reportTargetSchema = z.object({
  targetType: z.enum(['post', 'comment', 'event', 'user']),
  targetId: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

/** What the reporter saw. Parsing a post, comment or user with its `type` keeps only these fields. */
export const contentSnapshotSchema = z.discriminatedUnion('type', [
  postSchema
    .pick({ category: true, text: true, photoUrls: true, placeName: true, minutes: true })
    .extend({ type: z.enum(['post', 'event']) }),
  z.object({ type: z.literal('comment'), postId: z.string(), text: z.string() }),
  userSchema
    .pick({ displayName: true, bio: true, avatarUrl: true })
    .extend({ type: z.literal('user') }),
]);

export function listSnapshotPhotoUrls(snapshot: Report['snapshot']): string[] {
  if ('photoUrls' in snapshot) return snapshot.photoUrls;
  return snapshot.type === 'user' && snapshot.avatarUrl !== null ? [snapshot.avatarUrl] : [];
}

const reportSchema = reportTargetSchema.extend({
  id: z.string(),
  /** `null` once the reporter's account is deleted. */
  reporterId: z.string().nullable(),
  /** The author of the post or comment, or the reported user. */
  ownerId: z.string(),
  reason: reportReasonSchema,
  note: z.string().nullable(),
  snapshot: contentSnapshotSchema,
  status: z.enum(['open', 'actioned', 'dismissed']),
  createdAt: instantSchema,
});
export type Report = z.infer<typeof reportSchema>;

export const REPORTS = defineCollection('reports', reportSchema);

/** What the reporter fills in. */
export const reportFormSchema = z.object({
  reason: reportReasonSchema,
  note: buildTextSchema({
    minLength: 0,
    maxLength: MAX_REPORT_NOTE_LENGTH,
    tooLong: 'reportNoteTooLong',
  }),
});
export type ReportForm = z.infer<typeof reportFormSchema>;

export const createReportContract = {
  name: 'createReport',
  // A repeated `id` is a retry, which succeeds without a second report.
  input: reportTargetSchema.extend({ ...reportFormSchema.shape, id: idSchema.optional() }),
  output: z.null(),
};
