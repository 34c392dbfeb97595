import { EVENTS } from '@/domain/events/event';
import { MODERATION_CASES } from '@/domain/moderation/moderationCase';
import { getCaseHiddenReason, resolveVisibility } from '@/domain/moderation/visibility';
import { USERS, type User } from '@/domain/users/user';
import type { Transaction } from 'firebase-admin/firestore';
import { saveComments } from '../comments/saveComments';
import { addVisibilityJob } from '../events/eventJobs';
import { savePost } from '../posts/savePost';
import { getCollection } from '../runtime/database';
import { saveChanges } from '../runtime/saveChanges';
import type { ServerServices } from '../runtime/services';
import { notifyOwner, type CaseChange } from './notifyOwner';

/**
 * Derives the state of the target and its owner from the changed case, and returns the updated
 * owner. Reports, decisions and undoing all go through here, so none needs an inverse. It reads, so
 * it must precede the transaction's other writes.
 */
export async function applyCase(
  services: ServerServices,
  transaction: Transaction,
  change: CaseChange,
): Promise<User> {
  const { target, after } = change;
  const caseReason = getCaseHiddenReason(after);
  const status = await resolveOwnerStatus(services, transaction, change);
  const owner: User = {
    ...target.owner,
    status,
    ...(after.targetType === 'user' && {
      isUnderReview: caseReason !== null,
      isHiddenByModerator: caseReason === 'moderator',
    }),
  };

  const { post, comment, event } = target;
  const visibility = resolveVisibility(owner, caseReason);
  if (comment) await saveComments(services, transaction, [comment], () => visibility);
  saveChanges(transaction, getCollection(services, USERS).doc(owner.id), {
    before: target.owner,
    after: owner,
  });
  if (post && post.status !== 'deleted' && post.hiddenReason !== visibility.hiddenReason) {
    savePost(services, transaction, {
      author: owner,
      before: post,
      after: { ...post, ...visibility },
    });
  }
  if (event && event.hiddenReason !== visibility.hiddenReason) {
    transaction.update(getCollection(services, EVENTS).doc(event.id), visibility);
    addVisibilityJob(services, transaction, event.id, owner);
  }

  notifyOwner(services, transaction, change, owner);
  return owner;
}

/** A user stays suspended while any of their cases has that decision. */
async function resolveOwnerStatus(
  services: ServerServices,
  transaction: Transaction,
  { target, before, after }: CaseChange,
): Promise<User['status']> {
  if (after.decision === 'suspend') return 'suspended';
  if (before?.decision !== 'suspend') return target.owner.status;

  const suspendingCases = await transaction.get(
    getCollection(services, MODERATION_CASES)
      .where('ownerId', '==', after.ownerId)
      .where('decision', '==', 'suspend'),
  );
  return suspendingCases.docs.some(({ id }) => id !== after.id) ? 'suspended' : 'active';
}
