import type { ModerationCase } from '@/domain/moderation/moderationCase';
import { getCaseHiddenReason, isUserHidden } from '@/domain/moderation/visibility';
import type { User } from '@/domain/users/user';
import { addNotification } from '../notifications/addNotification';
import type { Writer } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import type { TargetDocuments } from './readTarget';

const NOTICES = { reports: 'under-review', moderator: 'hidden' } as const;

export interface CaseChange {
  /** As read in this transaction, before the change. */
  target: TargetDocuments;
  /** Absent for a target's first report. */
  before?: ModerationCase;
  after: ModerationCase;
}

/** Tells `owner`, who is the updated user, what changed. A notice names no reporter or moderator. */
export function notifyOwner(
  services: ServerServices,
  writer: Writer,
  { target, before, after }: CaseChange,
  owner: User,
): void {
  const recipient = { type: 'moderation', userId: owner.id } as const;

  if (owner.status !== target.owner.status) {
    const activeNotice = owner.isUnderReview ? 'under-review' : 'restored';
    addNotification(services, writer, {
      ...recipient,
      targetType: 'user',
      targetId: owner.id,
      notice: owner.status === 'suspended' ? 'suspended' : activeNotice,
      postId: null,
    });
    return;
  }

  const reason = getCaseHiddenReason(after);
  const isUnchanged = reason === (before ? getCaseHiddenReason(before) : null);
  const isDeleted = (target.post ?? target.comment)?.status === 'deleted';
  const isStillHidden = reason === null && isUserHidden(owner);
  if (isUnchanged || isDeleted || isStillHidden) return;

  addNotification(services, writer, {
    ...recipient,
    targetType: after.targetType,
    targetId: after.targetId,
    notice: reason ? NOTICES[reason] : 'restored',
    postId: target.post?.id ?? target.comment?.postId ?? null,
  });
}
