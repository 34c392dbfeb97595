import { z } from 'zod';
import { idSchema, instantSchema, type CollectionDefinition } from '../documents';
import { reportTargetSchema, type Report, type ReportTarget } from '../safety/report';

const decisionSchema = z.enum(['dismiss', 'hide', 'suspend']);
export type Decision = z.infer<typeof decisionSchema>;

/** One item of the Moderation queue: a target, its current reports and the decision on them. */
const moderationCaseSchema = reportTargetSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  /** Oldest first. At most three, because the third hides the target. */
  reportIds: z.array(z.string()),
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

export const MODERATION_CASES: CollectionDefinition<ModerationCase> = {
  path: 'moderationCases',
  schema: moderationCaseSchema,
};

export function getCaseId({ targetType, targetId }: ReportTarget): string {
  return `${targetType}_${targetId}`;
}

/** Adds `report` to its target's open case. A missing or resolved case starts afresh. */
export function addReportToCase(
  current: ModerationCase | undefined,
  report: Report,
): ModerationCase {
  const openCase = current?.status === 'open' ? current : undefined;
  return {
    id: getCaseId(report),
    targetType: report.targetType,
    targetId: report.targetId,
    ownerId: report.ownerId,
    reportIds: [...(openCase?.reportIds ?? []), report.id],
    status: 'open',
    decision: null,
    moderatorId: null,
    revision: (current?.revision ?? 0) + 1,
    openedAt: openCase?.openedAt ?? report.createdAt,
    updatedAt: report.createdAt,
  };
}

// Longer than idSchema allows, because a target's own id can have the maximum length.
const caseIdSchema = z
  .string()
  .pipe(z.templateLiteral([reportTargetSchema.shape.targetType, '_', idSchema]));

export const setCaseDecisionContract = {
  name: 'setCaseDecision',
  // A `decision` of `null` undoes the current one and reopens the case.
  input: z.object({ caseId: caseIdSchema, revision: z.int(), decision: decisionSchema.nullable() }),
  output: z.object({ isOwnerSuspended: z.boolean() }),
};
