import { min } from 'date-fns/min';
import { z } from 'zod';
import { defineCollection, idSchema, instantSchema } from '../documents';
import { reportTargetSchema, type ReportTarget } from '../safety/report';

const decisionSchema = z.enum(['dismiss', 'hide', 'suspend']);
export type Decision = z.infer<typeof decisionSchema>;

/** One item of the Moderation queue: a target, its current reports and the decision on them. */
const moderationCaseSchema = reportTargetSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  reportIds: z.array(z.string()),
  /** The reports whose reporter is deleted. They do not count toward hiding the target. */
  orphanedReportIds: z.array(z.string()).default([]),
  /** The reports on content that a recent dismissal covers. They do not count either. */
  repeatedReportIds: z.array(z.string()).default([]),
  status: z.enum(['open', 'resolved']),
  /** `null` while the case is open, as is `moderatorId`. */
  decision: decisionSchema.nullable(),
  moderatorId: z.string().nullable(),
  /** Counts changes, so that a decision applies only to the state that the moderator saw. */
  revision: z.int(),
  openedAt: instantSchema,
  updatedAt: instantSchema,
});
export type ModerationCase = z.infer<typeof moderationCaseSchema>;

export const MODERATION_CASES = defineCollection('moderationCases', moderationCaseSchema);

const ARCHIVED_ID_PREFIX = 'archived';

/** Returns the id of the target's current case, which alone determines its visibility. */
export function getCaseId({ targetType, targetId }: ReportTarget): string {
  return `${targetType}_${targetId}`;
}

/** Returns the copy that keeps a dismissal undoable after other reports have replaced its case. */
export function buildArchivedCase(dismissedCase: ModerationCase): ModerationCase {
  return { ...dismissedCase, id: `${ARCHIVED_ID_PREFIX}_${dismissedCase.reportIds[0]}` };
}

export function isArchivedCase(moderationCase: ModerationCase): boolean {
  return moderationCase.id !== getCaseId(moderationCase);
}

type AddedReports = ReportTarget &
  Pick<
    ModerationCase,
    'ownerId' | 'reportIds' | 'orphanedReportIds' | 'repeatedReportIds' | 'openedAt'
  >;

/** Adds reports to their target's `current` case. A missing or dismissed case starts again. */
export function addReportsToCase(
  current: ModerationCase | undefined,
  reports: AddedReports,
  now: Date,
): ModerationCase {
  const revision = (current?.revision ?? 0) + 1;
  if (!current || current.decision === 'dismiss') {
    const openState = { status: 'open', decision: null, moderatorId: null } as const;
    return { ...reports, ...openState, id: getCaseId(reports), revision, updatedAt: now };
  }
  return {
    ...current,
    reportIds: [...current.reportIds, ...reports.reportIds],
    orphanedReportIds: [...current.orphanedReportIds, ...reports.orphanedReportIds],
    repeatedReportIds: [...current.repeatedReportIds, ...reports.repeatedReportIds],
    revision,
    openedAt: min([current.openedAt, reports.openedAt]),
    // The queue shows this as the time of the decision.
    updatedAt: current.decision ? current.updatedAt : now,
  };
}

const caseIdPrefixSchema = reportTargetSchema.shape.targetType.or(z.literal(ARCHIVED_ID_PREFIX));
// Longer than idSchema allows, because a target's own id can have the maximum length.
const caseIdSchema = z.string().pipe(z.templateLiteral([caseIdPrefixSchema, '_', idSchema]));

export const setCaseDecisionContract = {
  name: 'setCaseDecision',
  // A `decision` of `null` undoes the current one and reopens the case.
  input: z.object({
    caseId: caseIdSchema,
    revision: z.int(),
    decision: decisionSchema.nullable(),
    /** Becomes the id of the log entry, by which a retry is recognised. */
    requestId: idSchema.optional(),
  }),
  output: z.object({ isOwnerSuspended: z.boolean() }),
};
