import type { User } from '../users/user';
import type { ModerationCase } from './moderationCase';
import type { Visibility } from './visibilitySchema';

const AUTO_HIDE_REPORT_COUNT = 3;

type CaseHiddenReason = 'reports' | 'moderator' | null;

export function isUserHidden(user: Pick<User, 'status' | 'isUnderReview'>): boolean {
  return user.status !== 'active' || user.isUnderReview;
}

export function isActiveModerator(user: Pick<User, 'role' | 'status'>): boolean {
  return user.role === 'moderator' && user.status === 'active';
}

/** Returns why the case hides its own target. A suspension hides it through its owner instead. */
export function getCaseHiddenReason(moderationCase: ModerationCase): CaseHiddenReason {
  const { decision, reportIds, orphanedReportIds, repeatedReportIds } = moderationCase;
  if (decision === 'hide') return 'moderator';
  const reportCount = reportIds.length - new Set([...orphanedReportIds, ...repeatedReportIds]).size;
  return decision === null && reportCount >= AUTO_HIDE_REPORT_COUNT ? 'reports' : null;
}

/** `caseReason` takes precedence, so that restoring `author` leaves such content hidden. */
export function resolveVisibility(author: User, caseReason: CaseHiddenReason = null): Visibility {
  const hiddenReason = caseReason ?? (isUserHidden(author) ? 'author' : null);
  return { status: hiddenReason ? 'hidden' : 'visible', hiddenReason };
}
